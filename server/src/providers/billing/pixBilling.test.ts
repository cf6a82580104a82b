import { expect, test } from "vitest";
import { createPixRequest } from "../../../test/billingFactories.ts";
import { generateCertificate, startPixApiMock } from "../../../test/pixApiMock.ts";
import { createBrCode } from "./brCode.ts";
import { createPixBilling } from "./pixBilling.ts";
import { readPixEvent } from "./pixResources.ts";

test("is off without PIX_BANKS", () => {
  expect(createPixBilling({})).toBeNull();
});

test.each([
  ["[", "PIX_BANKS: is not valid JSON"],
  ['[{"id":"a","name":"A","apiUrl":"https://a.example"}]', "PIX_BANKS.0.tokenUrl: is not set"],
])("refuses PIX_BANKS %s", (text, expectedMessage) => {
  expect(() => createPixBilling({ PIX_BANKS: text })).toThrow(expectedMessage);
});

test("builds Banco Central's example of a subscription code", () => {
  const code = createBrCode(
    "subscription",
    "pix.example.com/qr/v2/rec/2353c790eefb11eaadc10242ac120002",
    { merchantName: "Fulano de Tal", merchantCity: "BRASÍLIA" },
  );

  expect(code.slice(-8)).toBe("630462C9");
});

test("reads the references of all three kinds of event", () => {
  expect(
    readPixEvent({
      pix: [{ txid: "a" }, { valor: "1.00" }],
      recs: [{ idRec: "b" }],
      cobsr: [{ idRec: "b", txid: "c" }],
    }),
  ).toEqual(["a", "b", "c"]);
});

test.each(["basic_form", "basic_json", "body_form"])(
  "takes one token in the style %s for concurrent calls",
  async (tokenStyle) => {
    const { billing, account, bank } = await startPixApiMock({ tokenStyle });

    await Promise.all([1, 2, 3].map(() => billing.createCharge(account, createPixRequest())));

    expect(bank.tokenRequests).toHaveLength(1);
  },
);

test("asks for no subscription scope without a bank account", async () => {
  const { billing, account, bank } = await startPixApiMock();

  await billing.getStatus({ ...account, bankAccount: null }, createPixRequest());

  expect(bank.tokenRequests[0].scope).toBe(
    "cob.read cob.write pix.read pix.write webhook.read webhook.write",
  );
});

test("takes a new token when the bank has revoked the cached one", async () => {
  const { billing, account, bank } = await startPixApiMock();
  await billing.createCharge(account, createPixRequest());
  bank.validToken = null;

  expect((await billing.createCharge(account, createPixRequest())).status).toBe("pending");
});

test("counts only completed refunds", async () => {
  const { billing, account, acceptCharge } = await startPixApiMock();
  const request = createPixRequest();
  const refunds = ["DEVOLVIDO", "EM_PROCESSAMENTO", "NAO_REALIZADO"].map((status) => ({
    status,
    valor: "50.00",
  }));
  acceptCharge((await billing.createCharge(account, request)).providerRef, refunds);

  expect((await billing.getStatus(account, request)).payments[0].refundedCents).toBe(5000);
});

test("reports a charge as paid when the payment arrives just before the cancellation", async () => {
  const { billing, account, bank, acceptCharge } = await startPixApiMock();
  const request = createPixRequest();
  await billing.createCharge(account, request);
  bank.intercept = ({ method }, _response, next) => {
    if (method === "PATCH") acceptCharge(request.requestRef);
    next();
  };

  expect((await billing.cancel(account, request)).status).toBe("paid");
});

test.each([
  ["status 429", (response) => response.sendStatus(429), "unavailable"],
  ["status 503", (response) => response.sendStatus(503), "unavailable"],
  ["an empty body", (response) => response.end(), "unavailable"],
  ["a malformed body", (response) => response.send("<html>"), "unavailable"],
  [
    "a paid charge with no payment",
    (response) => response.json({ txid: "a", status: "CONCLUIDA" }),
    "unavailable",
  ],
  ["a body that never ends", (response) => response.write("{"), "unavailable"],
  ["status 403", (response) => response.sendStatus(403), "refused"],
])("treats %s as %s", async (_, sendReply, expectedCode) => {
  const { billing, account, bank } = await startPixApiMock({ timeoutMs: 1500 });
  bank.intercept = (_request, response) => sendReply(response);

  await expect(billing.getStatus(account, createPixRequest())).rejects.toMatchObject({
    code: expectedCode,
  });
});

test("cannot connect with a certificate that the bank does not know", async () => {
  const { billing, account, bank } = await startPixApiMock();
  const identity = generateCertificate("stranger");

  const reading = billing.getStatus(
    { ...account, certificate: btoa(identity.cert + identity.private), privateKey: "" },
    createPixRequest(),
  );

  await expect(reading).rejects.toMatchObject({ code: "unavailable" });
  expect(bank.tokenRequests).toEqual([]);
});

test("refuses a file that is no certificate", async () => {
  const { billing, account } = await startPixApiMock();

  await expect(
    billing.getStatus({ ...account, certificate: btoa("text") }, createPixRequest()),
  ).rejects.toMatchObject({ code: "invalid_certificate" });
});
