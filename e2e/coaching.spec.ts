import { fillField, findText, openClient, signIn, tapButton, tapTab } from "./appActions";
import { createOctoberTransactions } from "./coachingSetup";
import { expect, test } from "./fixtures";
import { activateClient, createClient } from "./serverSetup";

test("a client connects a bank through its consent page", async ({ page, context, educator }) => {
  await signIn(page, await activateClient(await createClient(educator)));
  await tapTab(page, "Banks");
  await findText(page, "No bank linked – connect or upload").waitFor();
  await tapButton(page, "Connect bank");
  await fillField(page, "Account holder's CPF", "52998224725");

  const newPage = context.waitForEvent("page");
  await tapButton(page, "Continue to the bank");
  const consentPage = await newPage;
  await consentPage.getByLabel("Bank").selectOption("Inter");
  await tapButton(consentPage, "Authorize");
  await findText(consentPage, "Bank connected").waitFor();
  await consentPage.close();

  await expect(findText(page, /^Connected$/)).toBeVisible();
  await expect(page.getByRole("button", { name: /Checking/ })).toContainText("R$");
});

test("a section opened from Home has its tab in view", async ({ page, educator }) => {
  await createOctoberTransactions(educator, await createClient(educator), 1);
  await signIn(page, educator);

  await tapButton(page, /Outdated data/);

  await expect(page.getByRole("tab", { name: "Banks", selected: true })).toBeInViewport();
});

test("a simulation saved to a client appears in their Notes", async ({ page, educator }) => {
  const client = await createClient(educator);
  await signIn(page, educator);
  await tapTab(page, "More");
  await tapButton(page, /^Investment/);
  await tapButton(page, "Save to client");
  await tapButton(page, client.name);
  await findText(page, "Saved to the notes of Ana Teste").waitFor();

  await tapButton(page, "Back");
  await openClient(page, client.name);
  await tapTab(page, "Notes");

  await expect(findText(page, /^Simulation: Investment/)).toContainText("R$");
});
