import { SERVER_URL } from "../addresses";
import { findText, openClient, signIn, tapButton, tapElement, tapTab } from "../appActions";
import { expect, test } from "../fixtures";
import { createClient } from "../serverSetup";

test.describe(() => {
  test.use({ hasBiometrics: true });

  // The preview's fingerprint prompt is a confirm dialog, and Playwright dismisses one that has no listener.
  test("check 11: three failed fingerprint checks lead to the password screen", async ({
    page,
    educator,
  }) => {
    await signIn(page, educator);
    await tapButton(page, "Not now");
    await tapTab(page, "More");
    await tapButton(page, /^Settings/);
    page.once("dialog", (dialog) => dialog.accept());
    await tapElement(page, "switch", /Lock on open/);
    await expect(page.getByRole("switch", { name: /Lock on open/ })).toBeChecked();

    await page.reload();
    for (const message of ["2 tries left", "1 try left"]) {
      await expect(findText(page, message)).toBeVisible();
      await tapButton(page, "Unlock with fingerprint");
    }

    await expect(findText(page, "Enter your password")).toBeVisible();
    await expect(page.getByLabel("Password", { exact: true })).toBeVisible();
  });
});

test("check 12: offline, Client Detail shows cached data and the banner, and Import is disabled", async ({
  page,
  educator,
}) => {
  const client = await createClient(educator);
  await educator.callApi("POST", `/clients/${client.id}/transactions`, {
    date: "2025-10-01",
    description: "SALARIO",
    amountCents: 650_000,
  });
  await page.clock.install();
  await signIn(page, educator);
  await openClient(page, client.name);
  const income = page.getByRole("button", { name: /^Income/ });
  await income.waitFor();
  await page.clock.runFor(2000);

  // Only the server is cut off, because the preview itself, unlike a phone app, loads over the network.
  await page.route(`${SERVER_URL}/**`, (route) => route.abort("internetdisconnected"));
  await page.reload();
  await openClient(page, client.name);

  await expect(income).toContainText("R$ 6.500,00");
  await expect(findText(page, "Offline – showing saved data")).toBeVisible();
  await expect(page.getByRole("button", { name: "Import statement" })).toBeDisabled();
});
