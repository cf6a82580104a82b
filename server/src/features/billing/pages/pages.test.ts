import { expect } from "vitest";
import { REFUSED_SECRET } from "../../../../dev/fakes/FakeBilling.ts";
import { createTestCharge, reloadCharge, settleCharge } from "../../../../test/billingFactories.ts";
import { createBrowser, signInBrowser } from "../../../../test/browser.ts";
import { test } from "../../../../test/fixtures.ts";
import { paymentAccounts } from "../../../db/tables/billing.ts";
import { DAY_MS } from "../../../utils/dates.ts";
import { pollChargesJob } from "../jobs.ts";

const ACCOUNT_FORM = {
  bankId: "test",
  pixKey: "key@example.com",
  merchantCity: "Recife",
  clientId: "client",
  clientSecret: "top-secret",
  certificate: btoa("file"),
};

async function requestPixCode(app, charge) {
  await createBrowser(app).submitForm(charge.paymentUrl);
  return (await reloadCharge(charge)).pixCode;
}

test("shows the code and the educator, and never the client", async ({ app, client }) => {
  const charge = await createTestCharge(client, { description: "<b>Consulta</b>" });

  const { text } = await createBrowser(app).openPage(charge.paymentUrl);

  for (const expectedText of [charge.pixCode, "Marina Educadora", "&lt;b&gt;Consulta"])
    expect(text).toContain(expectedText);
  expect(text).not.toContain(client.name);
});

test("reuses a link's valid code", async ({ app, client }) => {
  const charge = await createTestCharge(client, { method: "link" });

  const codes = [await requestPixCode(app, charge), await requestPixCode(app, charge)];

  expect(codes).toEqual([expect.any(String), codes[0]]);
});

test("keeps a link open past its code's expiry, and issues a fresh code", async ({
  app,
  client,
}) => {
  const charge = await createTestCharge(client, { method: "link" });
  const firstCode = await requestPixCode(app, charge);
  app.context.clock.advanceTime(2 * DAY_MS);
  await pollChargesJob.run(app.context).then(app.runJobs);

  const secondCode = await requestPixCode(app, charge);

  expect(secondCode).toMatch(/^000201/);
  expect(secondCode).not.toBe(firstCode);
});

test("says that a paid link is paid", async ({ app, client }) => {
  const charge = await createTestCharge(client, { method: "link" });
  await settleCharge(charge);

  expect((await createBrowser(app).openPage(charge.paymentUrl)).text).toContain("Paid. Thank you!");
});

test("explains a bank outage on the payment page", async ({ app, client }) => {
  const charge = await createTestCharge(client, { method: "link" });
  app.context.billing.isAvailable = false;

  expect((await createBrowser(app).submitForm(charge.paymentUrl)).text).toContain(
    "The bank did not answer",
  );
});

test("links a verified account and stores its secret encrypted", async ({ app, educator }) => {
  await (await signInBrowser(educator)).submitForm("/account/payments", ACCOUNT_FORM);

  expect((await educator.get("/payment-account")).body).toEqual({
    status: "linked",
    bankName: "Banco de Testes",
    supportsSubscriptions: false,
  });
  expect(JSON.stringify(await app.context.db.select().from(paymentAccounts))).not.toContain(
    "top-secret",
  );
});

test("stores nothing and keeps the form's values when the bank refuses the credentials", async ({
  app,
  educator,
}) => {
  const response = await (
    await signInBrowser(educator)
  ).submitForm("/account/payments", { ...ACCOUNT_FORM, clientSecret: REFUSED_SECRET });

  expect(response.text).toMatch(/The bank refused[^]+value="Recife"/);
  expect(await app.context.db.$count(paymentAccounts)).toBe(0);
});

test("keeps open charges payable after the credentials are renewed", async ({
  educator,
  client,
}) => {
  const charge = await createTestCharge(client);
  await (await signInBrowser(educator)).submitForm("/account/payments", ACCOUNT_FORM);

  await settleCharge(charge);

  expect((await reloadCharge(charge)).status).toBe("paid");
});

test("cancels open charges on unlinking, then deletes the credentials", async ({
  app,
  educator,
  client,
}) => {
  const charge = await createTestCharge(client);

  await (await signInBrowser(educator)).submitForm("/account/payments/unlink");
  await app.runJobs();
  app.context.clock.advanceTime(DAY_MS);
  await pollChargesJob.run(app.context);

  expect((await reloadCharge(charge)).status).toBe("cancelled");
  expect(await app.context.db.$count(paymentAccounts)).toBe(0);
});
