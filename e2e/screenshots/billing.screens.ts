import {
  fillField,
  findText,
  signIn,
  signInToWebsite,
  tapButton,
  tapElement,
  tapTab,
} from "../appActions";
import { createApiSession } from "../serverSetup";
import { newEducator, seededEducator, test } from "./fixtures";

test("billing", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await tapTab(page, t("billing.tab"));
  await captureScreen("billing");
  for (const [name, clientName] of Object.entries({
    pix: /Ana Ribeiro/,
    subscription: /Bruno/,
    paid: /Gabriela/,
  })) {
    await tapButton(page, clientName);
    await captureScreen(`billing-${name}`);
    await tapButton(page, t("common.close"));
  }
  await tapButton(page, /Ana Ribeiro/);
  await tapButton(page, t("billing.cancel.charge.action"));
  await captureScreen("billing-cancel");
  await tapButton(page, t("billing.cancel.charge.keep"));
  await tapButton(page, t("common.close"));
  await tapButton(page, t("billing.payments.title"));
  await captureScreen("billing-payments");
  await tapButton(page, t("common.back"));
  await tapButton(page, t("billing.newCharge"));
  await tapButton(page, "Ana Ribeiro");
  await tapElement(page, "radio", t("billing.methods.subscription"));
  await captureScreen("billing-form");
  await fillField(page, t("common.amount"), "0");
  await fillField(page, t("common.description"), "Acompanhamento");
  await fillField(page, t("billing.cpf"), "11111111111");
  await tapButton(page, t("billing.create"));
  await findText(page, t("errors.input.cpf")).waitFor();
  await captureScreen("billing-form-error");
});

test("payment account", async ({ page, t, captureScreen }) => {
  await signIn(page, newEducator);
  await tapTab(page, t("billing.tab"));
  await captureScreen("billing-unlinked");
  await signInToWebsite(page, newEducator, "/account/payments");
  await captureScreen("web-payment-account");
  await signInToWebsite(page, seededEducator, "/account/payments");
  await captureScreen("web-payment-account-linked");
});

test("payment pages", async ({ page, captureScreen }) => {
  const { items } = await (await createApiSession(seededEducator)).callApi("GET", "/charges");
  for (const [method, status] of [
    ["pix", "pending"],
    ["link", "pending"],
    ["link", "paid"],
  ]) {
    await page.goto(
      items.find((charge) => charge.method === method && charge.status === status).paymentUrl,
    );
    await captureScreen(`web-pay-${method}-${status}`);
  }
});
