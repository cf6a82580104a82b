import { SERVER_URL } from "../addresses";
import {
  fillField,
  findText,
  signIn,
  signInToWebsite,
  tapButton,
  tapElement,
  tapTab,
} from "../appActions";
import {
  createClient,
  createLogin,
  requestJson,
  submitWebsiteForm,
  waitForEmailLink,
} from "../serverSetup";
import { seededEducator, test } from "./fixtures";

test.describe(() => {
  test.use({ hasBiometrics: true });

  test("sign-in, settings and lock", async ({ page, t, captureScreen }) => {
    await signIn(page, seededEducator);
    await captureScreen("fingerprint-offer");
    page.once("dialog", (dialog) => dialog.accept());
    await tapButton(page, t("auth.offer.accept"));
    await tapTab(page, t("settings.more"));
    await tapButton(page, new RegExp(`^${t("settings.title")}`));
    page.once("dialog", (dialog) => dialog.accept());
    await tapElement(page, "switch", new RegExp(t("auth.security.lock")));
    await captureScreen("settings");
    await tapButton(page, t("auth.signOut"));
    await captureScreen("sign-out");
    await page.reload();
    await findText(page, t("auth.attemptsLeft", { count: 2 })).waitFor();
    await captureScreen("lock");
    await tapButton(page, t("auth.lock.usePassword"));
    await captureScreen("lock-password");
    await tapButton(page, t("auth.signOut"));
    await captureScreen("sign-in-fingerprint");
  });
});

test("sign-in error", async ({ page, t, captureScreen }) => {
  await page.goto("/");
  await fillField(page, t("common.email"), createLogin().email);
  await fillField(page, t("auth.password"), "wrong password");
  await tapButton(page, t("auth.signIn"));
  await captureScreen("sign-in-error");
});

test("loading, error and offline states", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await tapTab(page, t("clients.title"));
  await tapButton(page, /Ana Ribeiro/);
  await findText(page, t("overview.byMonth")).waitFor();
  await page.route("**/overview?month=*", () => {}, { times: 1 });
  await tapButton(page, t("common.previousMonth"));
  await captureScreen("state-loading");
  const failure = {
    status: 500,
    json: { code: "internal_error" },
    headers: { "Access-Control-Allow-Origin": "*" },
  };
  await page.route("**/overview?month=*", (route) => route.fulfill(failure), { times: 1 });
  await tapButton(page, t("common.previousMonth"));
  await captureScreen("state-error");
  await tapButton(page, t("common.retry"));
  await findText(page, t("overview.byMonth")).waitFor();
  await page.context().setOffline(true);
  await tapTab(page, t("transactions.title"));
  await findText(page, t("common.offlineBanner")).waitFor();
  await captureScreen("state-offline-not-loaded");
  await tapTab(page, t("overview.title"));
  await captureScreen("state-offline");
});

test("public pages", async ({ page, captureScreen, educator }) => {
  const { email } = createLogin();
  await submitWebsiteForm("/sign-up", { name: "Paula Reis", email });
  const client = await createClient(educator);
  const linksByName = {
    landing: "/",
    privacy: "/privacy",
    "sign-up": "/sign-up",
    "sign-up-password": await waitForEmailLink(email, "/sign-up/"),
    invite: await waitForEmailLink(client.email, "/invites/"),
    "password-reset": "/password-reset",
    "link-expired": "/invites/expired",
    "not-found": "/missing",
  };
  for (const [name, link] of Object.entries(linksByName)) {
    await page.goto(new URL(link, SERVER_URL).href);
    await captureScreen(`web-${name}`);
  }
  const emails = await requestJson("GET", "/dev/emails");
  await page.goto(`${SERVER_URL}/dev/emails/${emails.findIndex(({ to }) => to === client.email)}`);
  await captureScreen("email-invite");
});

test("account pages", async ({ page, captureScreen }) => {
  await page.goto(`${SERVER_URL}/account`);
  await captureScreen("web-sign-in");
  await signInToWebsite(page, seededEducator, "/account");
  await captureScreen("web-account");
  await page.goto(`${SERVER_URL}/account/deletion`);
  await page.getByRole("button").click();
  await page.getByRole("alert").waitFor();
  await captureScreen("web-account-deletion");
});
