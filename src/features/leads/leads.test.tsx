import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { defineHandler, ErrorResponse } from "../../../dev/api/handler";
import { createLead } from "../../../dev/api/resources/leads";
import { fillField, pressButton, pressElement, renderApp } from "../../../test/renderApp";

async function renderLeads(leads = [createLead()]) {
  const phone = await renderApp({ leads });
  await pressElement("tab", "Leads");
  return phone;
}

async function moveLeadTo(stage: string) {
  await pressButton(/^Move to another stage/);
  await pressElement("radio", stage);
}

function findStageChip(label: string) {
  return screen.findByRole("radio", { name: label });
}

test("copies the capture page's link from the empty state", async () => {
  await renderLeads([]);
  await screen.findByText("No leads yet – share your capture page");

  await pressButton("Share capture page");

  expect(setStringAsync).toHaveBeenCalledWith("https://prumo.test/contact/marina");
});

test("shares the link with the chosen source", async () => {
  const { services } = await renderLeads();
  await pressButton("Share capture page");
  await pressElement("radio", "Instagram");

  await pressButton("Share link");

  expect(services.fileSharing.shareText).toHaveBeenCalledWith(
    "https://prumo.test/contact/marina?source=instagram",
  );
});

test("saves the capture page's headline", async () => {
  const { api } = await renderLeads();
  await pressButton("Share capture page");
  await pressButton("Edit the page's text");
  await fillField("Headline (optional)", "Out of debt");

  await pressButton("Save");

  expect(api.state.capturePage.headline).toBe("Out of debt");
});

test("adds a lead to New", async () => {
  await renderLeads([]);
  await pressButton("Add lead");
  await fillField("Name", "Larissa Viana");
  await fillField("E-mail", "larissa@example.com");

  await pressButton("Save");

  expect(await findStageChip("New 1")).toBeOnTheScreen();
});

test("shows a card's source and days in its stage", async () => {
  await renderLeads();

  expect(await screen.findByText("Capture page · 2 days here")).toBeOnTheScreen();
});

test("moves a lead without dragging", async () => {
  await renderLeads();

  await moveLeadTo("Proposal");

  expect(await findStageChip("Proposal 1")).toBeOnTheScreen();
});

test("undoes a move", async () => {
  await renderLeads();
  await moveLeadTo("Lost");

  await pressButton("Undo");

  expect(await findStageChip("New 1")).toBeOnTheScreen();
});

test("moves the card back when the server refuses", async () => {
  const { api } = await renderLeads();
  api.overrideHandler(
    defineHandler("patch", "/leads/{leadId}", () =>
      Promise.reject(new ErrorResponse(500, "internal_error")),
    ),
  );

  await moveLeadTo("Proposal");

  await screen.findByText(/Something went wrong/);
  expect(await findStageChip("New 1")).toBeOnTheScreen();
});

test("converts a lead to a client", async () => {
  await renderLeads([createLead({ stage: "proposal" })]);

  await pressButton("Convert to client");

  expect(await findStageChip("Won 1")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open client" })).toBeOnTheScreen();
});

test.each([
  ["Chat", {}, "https://wa.me/5511965432109"],
  ["Call", {}, "tel:+5511965432109"],
  ["E-mail", { phone: "" }, "mailto:joao@example.com"],
])("opens the link behind %s", async (label, fields, expectedUrl) => {
  await renderLeads([createLead(fields)]);

  await pressButton(label);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test.each([
  ["joao p", "João Prado"],
  ["96543-21", "João Prado"],
  ["Zélia", "No results"],
])("answers the search %j with %s", async (search, expectedText) => {
  await renderLeads([
    createLead(),
    createLead({ name: "Larissa Viana", email: "lv@example.com", phone: "" }),
  ]);
  await pressButton("Search leads");

  await fillField("Search leads", search);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText("Larissa Viana")).toBeNull();
});

test("deletes a lead after a confirmation", async () => {
  await renderLeads();
  await pressButton(/^João Prado/);
  await pressButton("Delete lead");
  await screen.findByText("Delete João Prado?");

  await pressButton("Delete lead");

  expect(await screen.findByText("No leads yet – share your capture page")).toBeOnTheScreen();
});

test("disables conversion offline", async () => {
  await renderLeads([createLead({ stage: "proposal" })]);
  await screen.findByText("João Prado");

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Convert to client" })).toBeDisabled();
});
