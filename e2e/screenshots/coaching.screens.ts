import { fillField, findText, signIn, tapButton, tapTab } from "../appActions";
import { createClient } from "../serverSetup";
import { openSection, overrideResponse, scrollToHeading } from "./coachingActions";
import { seededEducator, test } from "./fixtures";

test("limits", async ({ page, t, captureScreen }) => {
  await openSection(page, t, /Bruno Tavares/, "limits");
  await captureScreen("limits");
  await scrollToHeading(page, t("limits.suggestions"));
  await captureScreen("limits-suggestions");
  await tapButton(page, new RegExp(t("limits.average", { amount: ".*" })));
  await captureScreen("limits-form");
  await tapButton(page, new RegExp(`^${t("common.category")}:`));
  await captureScreen("limits-form-categories");
  await tapButton(page, t("common.close"));
  await tapButton(page, /^Transport/);
  await captureScreen("limits-menu");
  await tapButton(page, t("limits.edit"));
  await captureScreen("limits-edit");
});

test("debts", async ({ page, t, captureScreen }) => {
  await openSection(page, t, /Bruno Tavares/, "debts");
  await captureScreen("debts");
  await tapButton(page, /Empréstimo pessoal/);
  await captureScreen("debts-detail");
  await tapButton(page, t("debts.update"));
  await captureScreen("debts-entry");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("debts.edit"));
  await captureScreen("debts-form");
});

test("goals", async ({ page, t, captureScreen }) => {
  await openSection(page, t, /Bruno Tavares/, "goals");
  await tapButton(page, /Curso de logística/);
  await captureScreen("goals-detail");
  await tapButton(page, t("goals.edit"));
  await captureScreen("goals-form");
});

test("assets", async ({ page, t, captureScreen }) => {
  await openSection(page, t, /Gabriela/, "overview");
  await scrollToHeading(page, t("overview.netWorth"));
  await captureScreen("overview-net-worth");
  await tapButton(page, new RegExp(`^${t("assets.title")}`));
  await captureScreen("assets");
  await tapButton(page, /Reserva da família/);
  await captureScreen("assets-detail");
  await tapButton(page, t("assets.edit"));
  await captureScreen("assets-form");
});

test("tasks", async ({ page, t, captureScreen }) => {
  await openSection(page, t, /Bruno Tavares/, "tasks");
  await captureScreen("tasks");
  await tapButton(page, /Pedir ao banco/);
  await captureScreen("tasks-detail");
  await tapButton(page, t("tasks.edit"));
  await captureScreen("tasks-form");
});

test("notes", async ({ page, t, captureScreen }) => {
  await openSection(page, t, /Ana Ribeiro/, "notes");
  await captureScreen("notes");
  await tapButton(page, t("notes.edit"));
  await captureScreen("notes-form");
});

test("plans", async ({ page, t, captureScreen }) => {
  await openSection(page, t, /Bruno Tavares/, "plans");
  await captureScreen("plans");
  await tapButton(page, new RegExp(`${t("plans.status.ready")}$`));
  await captureScreen("plan");
  await scrollToHeading(page, t("plans.actions"));
  await captureScreen("plan-actions");
  await tapButton(page, t("plans.addAsTasks"));
  await captureScreen("plan-tasks");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("plans.edit"));
  await captureScreen("plan-edit");
  await tapButton(page, /^1 /);
  await captureScreen("plan-action-form");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("plans.edit"));
  await tapButton(page, t("plans.summary"));
  await captureScreen("plan-summary-form");
});

for (const status of ["generating", "failed"]) {
  test(`${status} plan`, async ({ page, t, captureScreen }) => {
    await overrideResponse(page, "**/plans/*", { status });
    await openSection(page, t, /Bruno Tavares/, "plans");
    await tapButton(page, new RegExp(`${t("plans.status.ready")}$`));
    await captureScreen(`plan-${status}`);
  });
}

test("banks", async ({ page, t, captureScreen }) => {
  await openSection(page, t, /Diego Sampaio/, "banks");
  await captureScreen("banks-reconnect");
  await tapButton(page, new RegExp(`^${t("common.optionsFor", { name: "" })}`));
  await captureScreen("banks-menu");
  await tapButton(page, t("banks.revoke.action"));
  await captureScreen("banks-revoke");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("banks.connect"));
  await fillField(page, t("banks.taxId"), "12345678900");
  await tapButton(page, t("banks.continue"));
  await captureScreen("banks-connect");
});

test("sections of a new client", async ({ page, t, captureScreen, educator }) => {
  await createClient(educator);
  await openSection(page, t, /Ana Teste/, "overview", educator);
  for (const section of ["limits", "debts", "goals", "tasks", "notes", "banks", "plans"]) {
    await tapTab(page, t(`${section}.title`));
    await findText(page, t(`${section}.emptyTitle`)).waitFor();
    await captureScreen(`${section}-empty`);
  }
  await tapButton(page, t("plans.generateForMonth"));
  await captureScreen("plans-form");
  await tapButton(page, t("plans.generate"));
  await captureScreen("plans-not-enough-data");
});

test("educator's Home", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await captureScreen("home");
  await tapButton(page, t("home.create"));
  await captureScreen("home-create");
  await tapButton(page, t("common.close"));
  await tapButton(page, new RegExp(`^${t("notifications.title")}`));
  await captureScreen("notifications");
  await tapButton(page, new RegExp(`^${t("common.optionsFor", { name: "" })}`));
  await captureScreen("notifications-menu");
});

test("new educator's Home", async ({ page, t, captureScreen, educator }) => {
  await signIn(page, educator);
  await captureScreen("home-first-steps");
  await tapButton(page, t("notifications.title"));
  await captureScreen("notifications-empty");
});

test("educator's Home, on a server without billing", async ({ page, t, captureScreen }) => {
  await overrideResponse(page, "**/me", { integrations: { billing: false } });
  await overrideResponse(page, "**/home", { salesCents: 0 });
  await signIn(page, seededEducator);
  await findText(page, t("home.openLeads")).waitFor();
  await captureScreen("home-billing-off");
});
