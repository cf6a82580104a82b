import { findText, signIn, tapTab } from "../appActions";
import { activateClient, createClient } from "../serverSetup";
import { overrideResponse, scrollToHeading } from "./coachingActions";
import { seededClient, test } from "./fixtures";

test("client's app", async ({ page, t, captureScreen }) => {
  await signIn(page, seededClient);
  await findText(page, t("home.openTasks")).waitFor();
  await captureScreen("client-home");
  await findText(page, t("home.openTasks")).evaluate((label) =>
    label.scrollIntoView({ block: "center" }),
  );
  await captureScreen("client-home-goals");
  await scrollToHeading(page, t("home.latestPlan"));
  await captureScreen("client-home-progress");
  await tapTab(page, t("overview.spendingTab"));
  await captureScreen("client-spending");
  await tapTab(page, t("tasks.title"));
  await captureScreen("client-tasks");
  await tapTab(page, t("goals.title"));
  await captureScreen("client-goals");
  await tapTab(page, t("banks.title"));
  await captureScreen("client-banks");
});

test("new client's app, on a server without integrations", async ({
  page,
  t,
  captureScreen,
  educator,
}) => {
  await overrideResponse(page, "**/me", { integrations: { openFinance: false, push: false } });
  await signIn(page, await activateClient(await createClient(educator)));
  await captureScreen("client-home-empty");
  await tapTab(page, t("banks.title"));
  await captureScreen("client-banks-unavailable");
  await tapTab(page, t("settings.title"));
  await captureScreen("client-settings");
});
