import { SERVER_URL } from "./addresses";
import { fillField, findText, signIn, tapButton, tapElement } from "./appActions";
import { expect, test } from "./fixtures";
import { createClient, createLogin, waitForEmailLink } from "./serverSetup";

test("an educator signs up on the website and signs in to the app", async ({ page }) => {
  const login = createLogin();
  await page.goto(SERVER_URL);
  await tapElement(page, "link", "Create an educator account");
  await fillField(page, "Name", "Paula Reis");
  await fillField(page, "E-mail", login.email);
  await tapButton(page, "Send me the link");
  await page.goto(await waitForEmailLink(login.email, "/sign-up/"));
  await fillField(page, "New password", login.password);
  await tapButton(page, "Create my account");
  await findText(page, "Your account is ready").waitFor();

  await signIn(page, login);

  await expect(page.getByRole("tab", { name: "Clients" })).toBeVisible();
});

test("a client accepts the invite and reaches their Home", async ({ page, educator }) => {
  const login = createLogin();
  await createClient(educator, { email: login.email });
  await page.goto(await waitForEmailLink(login.email, "/invites/"));
  await fillField(page, "New password", login.password);
  await page.getByLabel(/I agree to share/).check();
  await tapButton(page, "Create my account");
  await findText(page, "Your account is ready").waitFor();

  await signIn(page, login);

  await expect(page.getByRole("heading", { name: "Hi, Ana" })).toBeVisible();
  await expect(findText(page, "Bring in your spending")).toBeVisible();
});
