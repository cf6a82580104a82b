import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { defineHandler, ErrorResponse, generateId } from "../../../dev/api/handler";
import { createCharge } from "../../../dev/api/resources/billing";
import { createClient } from "../../../dev/api/resources/clients";
import { createNotification } from "../../../dev/api/resources/notifications";
import { createUser } from "../../../dev/api/resources/sessions";
import {
  advanceTime,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderClientApp,
} from "../../../test/renderApp";

async function renderBilling(apiState = {}) {
  const phone = await renderApp({ clients: [createClient()], ...apiState });
  await pressElement("tab", "Billing");
  return phone;
}

async function fillNewCharge() {
  await pressButton("New charge");
  await pressButton("Ana Ribeiro");
  await fillField("Amount", "20000");
  await fillField("Description", "Consulta");
}

async function openCharge(fields = {}) {
  const phone = await renderBilling({ charges: [createCharge(fields)] });
  await pressButton(/Consulta/);
  return phone;
}

test("shows a new PIX charge's QR code and expiry", async () => {
  await renderBilling();
  await fillNewCharge();

  await pressButton("Create charge");

  expect(await screen.findByLabelText("QR code for payment")).toBeOnTheScreen();
  expect(screen.getByText("Expires on 29 Oct at 12:00")).toBeOnTheScreen();
});

test("sends a subscription's interval and CPF", async () => {
  const { api } = await renderBilling();
  await fillNewCharge();
  await pressElement("radio", "Subscription");
  await pressElement("radio", "Quarterly");
  await fillField("Client's CPF", "52998224725");

  await pressButton("Create charge");

  expect(api.findRequests("post /charges")[0].body).toMatchObject({
    method: "subscription",
    interval: "quarterly",
    cpf: "529.982.247-25",
  });
});

test("keeps the form when the bank is down", async () => {
  const { api } = await renderBilling();
  api.overrideHandler(
    defineHandler("post", "/charges", () =>
      Promise.reject(new ErrorResponse(503, "bank_unavailable")),
    ),
  );
  await fillNewCharge();

  await pressButton("Create charge");

  expect(await screen.findByText(/The bank did not answer/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Description")).toHaveDisplayValue("Consulta");
});

test("shows the payment while the charge's sheet is open", async () => {
  const { api } = await openCharge();

  Object.assign(api.state.charges[0], { status: "paid", paidAt: "2026-10-28T15:00:00Z" });
  await advanceTime(3000);

  expect(await screen.findByText("Paid on 28 Oct 2026")).toBeOnTheScreen();
});

test("shares the payment link", async () => {
  const { services } = await openCharge();

  await pressButton("Share link");

  expect(services.fileSharing.shareText).toHaveBeenCalledWith(
    "Consulta: https://prumo.test/pay/token",
  );
});

test.each([
  [{ method: "pix", pixCode: "000201" }, "Copy code", "000201"],
  [{ method: "link" }, "Copy link", "https://prumo.test/pay/token"],
])("for the charge %j, %s copies %s", async (fields, buttonName, expectedText) => {
  await openCharge(fields);

  await pressButton(buttonName);

  expect(setStringAsync).toHaveBeenCalledWith(expectedText);
});

test("reloads the charges on return to the tab", async () => {
  const { api } = await renderBilling();
  await pressElement("tab", "Home");
  api.state.charges.push(createCharge());

  await pressElement("tab", "Billing");

  expect(await screen.findByText("Consulta")).toBeOnTheScreen();
});

test("shows a client a new charge on return to Home", async () => {
  const { api } = await renderClientApp({}, "Banks");
  api.state.charges.push(createCharge());

  await pressElement("tab", "Home");

  expect(await screen.findByText("Consulta")).toBeOnTheScreen();
});

test.each([
  [{ cpf: "invalid" }, "This CPF is not valid. Check its 11 digits."],
  [{ amountCents: "out_of_range" }, "This amount is too high."],
])("explains the field error %j", async (fieldErrors, expectedText) => {
  const { api } = await renderBilling();
  api.overrideHandler(
    defineHandler("post", "/charges", () =>
      Promise.reject(new ErrorResponse(422, "validation_failed", fieldErrors)),
    ),
  );
  await fillNewCharge();
  await pressElement("radio", "Subscription");
  await fillField("Client's CPF", "11111111111");

  await pressButton("Create charge");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("cancels a charge after a confirmation", async () => {
  const { api } = await openCharge();
  await pressButton("Cancel charge");

  await pressButton("Cancel charge");

  expect(api.state.charges[0].status).toBe("cancelled");
});

test.each([
  ["unlinked", "Link your payment account"],
  ["unavailable", "Billing is off on this server"],
])("explains a payment account that is %s", async (status, expectedText) => {
  await renderBilling({ paymentAccount: { status, bankName: null, supportsSubscriptions: false } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("lets a client pay an open charge, and not cancel it", async () => {
  const { services } = await renderApp({
    user: createUser({ role: "client", clientId: generateId() }),
    charges: [createCharge()],
  });
  await pressButton(/Consulta/);

  await pressButton("Pay");

  expect(services.webBrowser.openPage).toHaveBeenCalledWith("https://prumo.test/pay/token");
  expect(screen.queryByText("Cancel charge")).not.toBeOnTheScreen();
});

test("a Sale received notification opens its charge", async () => {
  const charge = createCharge({ status: "paid", paidAt: "2026-10-28T15:00:00Z" });
  const notification = createNotification({
    type: "sale_received",
    amountCents: 20_000,
    subjectId: charge.id,
  });
  await renderApp({ charges: [charge], notifications: [notification] });
  await pressButton(/Notifications/);

  await pressButton(/^Sale received/);

  expect(await screen.findByText("Paid on 28 Oct 2026")).toBeOnTheScreen();
});
