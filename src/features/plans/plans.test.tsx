import { screen } from "@testing-library/react-native";
import { setPreferences } from "@/shared/stores/preferencesStore";
import { defineHandler, ErrorResponse } from "../../../dev/api/handler";
import { createPlan, createPlanAction } from "../../../dev/api/resources/plans";
import {
  advanceTime,
  fillField,
  pressButton,
  pressElement,
  renderClientApp,
  renderClientDetail,
} from "../../../test/renderApp";

async function openPlan(fields = {}) {
  const phone = await renderClientDetail({ plans: [createPlan(fields)] }, "Plans");
  await pressButton(/September 2026/);
  return phone;
}

async function openPartForm(partName, fields = {}) {
  const phone = await openPlan(fields);
  await pressButton("Edit plan");
  await pressButton(partName);
  return phone;
}

function createActions(...titles) {
  return titles.map((title) => createPlanAction({ title }));
}

function listActionTitles(api) {
  return api.state.plans[0].actions.map((action) => action.title);
}

test("check 5: a new plan moves from generating to ready", async () => {
  const { api } = await renderClientDetail({}, "Plans");
  await pressButton("Generate plan for month");
  await pressButton("Generate plan");
  await screen.findByText("Generating the plan");

  api.state.plans[0].status = "ready";
  await advanceTime(1000);

  expect(await screen.findByText("Ana could free up each month")).toBeOnTheScreen();
});

test("check 6: a refused month shows Not enough data and what to do", async () => {
  const { api } = await renderClientDetail({}, "Plans");
  api.overrideHandler(
    defineHandler("post", "/clients/{clientId}/plans", () =>
      Promise.reject(new ErrorResponse(422, "not_enough_data")),
    ),
  );
  await pressButton("Generate plan for month");

  await pressButton("Generate plan");

  expect(await screen.findByText("Not enough data")).toBeOnTheScreen();
  expect(screen.getByText(/October 2026 has fewer. Import a statement/)).toBeOnTheScreen();
});

test("retries a failed plan", async () => {
  await openPlan({ status: "failed" });

  await pressButton("Try again");

  expect(await screen.findByText("Generating the plan")).toBeOnTheScreen();
});

test("opens the PDF by its link", async () => {
  const { services } = await openPlan();

  await pressButton("Open PDF");

  expect(services.webBrowser.openPage).toHaveBeenCalledWith(
    "https://prumo.test/api/v1/plan-files/token",
  );
});

test("shares the PDF from the list", async () => {
  const { services } = await renderClientDetail({ plans: [createPlan()] }, "Plans");

  await pressButton("Share PDF");

  expect(services.fileSharing.shareDownload.mock.calls[0][0]).toMatchObject({
    url: expect.stringMatching(/\/plans\/[\d-]+\/pdf$/),
    fileName: "action-plan-ana-ribeiro-2026-09.pdf",
  });
});

test.each([
  [true, 1],
  [false, 0],
])("with isWordedByModel %s, mentions AI %i times", async (isWordedByModel, expectedCount) => {
  await openPlan({ isWordedByModel });
  await screen.findByText("Actions");

  expect(screen.queryAllByText(/\bAI\b/)).toHaveLength(expectedCount);
});

test("hides every amount of the plan", async () => {
  setPreferences({ areAmountsHidden: true });

  await openPlan();

  expect(await screen.findByText("You kept R$ ••••, or 36% of your income.")).toBeOnTheScreen();
  expect(screen.queryAllByText(/R\$ \d/)).toEqual([]);
});

test("edits the summary", async () => {
  await openPartForm(/Summary/);

  await fillField("Summary", "A good month.");
  await pressButton("Save");

  expect(await screen.findByText("A good month.")).toBeOnTheScreen();
});

test("adds an action at the chosen position", async () => {
  const { api } = await openPartForm(/Add action/, {
    actions: createActions("First", "Second", "Third"),
  });

  await fillField("Title", "Call the bank");
  await pressElement("radio", "2");
  await pressButton("Save");

  expect(listActionTitles(api)).toEqual(["First", "Call the bank", "Second", "Third"]);
});

test("deletes an action after a confirmation", async () => {
  const { api } = await openPartForm(/Second/, {
    actions: createActions("First", "Second", "Third", "Fourth"),
  });
  await pressButton("Delete action");

  await pressButton("Delete action");

  expect(listActionTitles(api)).toEqual(["First", "Third", "Fourth"]);
});

test("offers no deletion among the last 3 actions", async () => {
  await openPartForm(/Pay off the overdraft/);

  expect(screen.getByText("Edit action")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete action" })).not.toBeOnTheScreen();
});

test("shows the server's error beside the action's field", async () => {
  const { api } = await openPartForm(/Pay off the overdraft/);
  const error = new ErrorResponse(422, "validation_failed", { "actions.0.title": "too_long" });
  api.overrideHandler(
    defineHandler("patch", "/clients/{clientId}/plans/{planId}", () => Promise.reject(error)),
  );

  await pressButton("Save");

  expect(await screen.findByText("This text is too long.")).toBeOnTheScreen();
});

test("adds the selected actions as tasks", async () => {
  const { api } = await openPlan();
  await pressButton("Add as tasks");
  await pressElement("checkbox", /Bring Food/);

  await pressButton("Add 2 tasks");

  expect(api.state.plans[0].actions.map((action) => action.isTask)).toEqual([true, false, true]);
});

test.each([
  [null, "Release to client", "Released"],
  ["2026-10-02T12:00:00Z", "Hide from client", "Ready"],
])("with releasedAt %s, %s makes the plan %s", async (releasedAt, buttonName, expectedBadge) => {
  await openPlan({ releasedAt });

  await pressButton(buttonName);

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

test("deletes a plan after a confirmation", async () => {
  await openPlan();
  await pressButton("Delete plan");

  await pressButton("Delete plan and PDF");

  expect(await screen.findByText("No plans yet")).toBeOnTheScreen();
});

test("lets a client only read, open and share a plan", async () => {
  await renderClientApp(
    { plans: [createPlan({ releasedAt: "2026-10-02T12:00:00Z" })] },
    "Spending",
    "Plans",
  );

  await pressButton(/September 2026/);

  expect(await screen.findByText("You could free up each month")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /Edit|Add as tasks|Hide from|Delete/ })).toEqual(
    [],
  );
});
