import { fillField, findText, signIn, signInToWebsite, tapButton, tapTab } from "../appActions";
import { expect, test } from "../fixtures";
import { createClient, requestJson } from "../serverSetup";

async function linkPaymentAccount(page, educator) {
  await signInToWebsite(page, educator, "/account/payments");
  for (const [label, text] of Object.entries({
    "Pix key": educator.email,
    "Your city": "Recife",
    "Client ID": "id",
    "Client secret": "secret",
  })) {
    await fillField(page, label, text);
  }
  await page.getByLabel("Certificate", { exact: true }).setInputFiles({
    name: "bank.pem",
    mimeType: "text/plain",
    buffer: Buffer.from("certificate"),
  });
  await tapButton(page, "Verify and save");
  await findText(page, "Linked to the Pix key").waitFor();
}

test("check 9: the provider's event marks a PIX charge paid, and the educator gets Sale received", async ({
  page,
  educator,
}) => {
  await createClient(educator);
  await linkPaymentAccount(page, educator);
  await signIn(page, educator);
  await tapTab(page, "Billing");
  await tapButton(page, "New charge");
  await tapButton(page, "Ana Teste");
  await fillField(page, "Amount", "200,00");
  await fillField(page, "Description", "Consulta");
  await tapButton(page, "Create charge");
  await page.getByLabel("QR code for payment").waitFor();
  const [charge] = (await educator.callApi("GET", "/charges")).items;

  await requestJson("POST", `/dev/charges/${charge.id}`, { action: "pay" });

  await expect(page.getByRole("dialog")).toContainText("Paid on");
  await expect(page.getByRole("status")).toContainText("Sale received");
});
