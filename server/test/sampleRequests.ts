// One valid request for each route of the API, for the access tests and the benchmark.
import { randomUUID } from "node:crypto";
import { TEST_CPF } from "./bankFactories.ts";
import { createChargeBody, linkTestPaymentAccount } from "./billingFactories.ts";
import { getClientResource } from "./coachingFactories.ts";
import { getCategoryId, TEST_PASSWORD } from "./factories.ts";
import { openBooking } from "./practiceFactories.ts";
import {
  createParameterValue,
  createSampleCsv,
  getToday,
  prepareFreeTime,
  preparePlanMonth,
  RECORD_FACTORIES,
  TRACKED_RECORD_FIELDS,
} from "./sampleRecords.ts";

function createContact() {
  return { name: "Paula Reis", email: `${randomUUID()}@example.com` };
}

async function createCategoryChoice({ educator }) {
  return { categoryId: await getCategoryId(educator, "pets") };
}

async function createAccountChoice(client) {
  return { accountId: (await RECORD_FACTORIES.accounts(client)).id };
}

async function createEntry(client) {
  return {
    date: getToday(client),
    description: "Petz",
    amountCents: -9900,
    ...(await createCategoryChoice(client)),
  };
}

async function createTransactionFields(client) {
  return { ...(await createEntry(client)), ...(await createAccountChoice(client)) };
}

async function createDeviceToken({ educator }) {
  return (await educator.post("/device-tokens")).body;
}

async function createSlotChoice(client) {
  await openBooking(client.educator, { ranges: [{ weekday: 1, start: "12:00", end: "22:00" }] });
  return {
    start: JSON.stringify(await getClientResource(client, "slots")).match(
      /\d{4}-[\d-]+T[\d:.]+Z/,
    )[0],
  };
}

/** By method and path, where C is /clients/{clientId}. A route that is not listed takes an empty body. */
const BODY_FACTORIES = {
  "post /categories": () => ({ name: randomUUID(), kind: "expense" }),
  "post /charges": (client) =>
    linkTestPaymentAccount(client.educator).then(() => createChargeBody(client)),
  "post /clients": createContact,
  "post /device-tokens/exchange": createDeviceToken,
  "post /device-tokens/revocation": createDeviceToken,
  "post /leads": createContact,
  "post /meetings": async (client) => ({ ...(await prepareFreeTime(client)), clientId: client.id }),
  "patch /meetings/{meetingId}": (client) => ({
    date: `${Number(getToday(client).slice(0, 4)) + 1}-01-15`,
    time: "10:00",
    durationMinutes: 30,
  }),
  "patch /notifications/{notificationId}": () => ({ isRead: true }),
  "post /sessions": ({ educator }) => ({ email: educator.email, password: TEST_PASSWORD }),
  "put /availability": () => ({ slotMinutes: 60, ranges: [] }),
  "put /capture-page": () => ({ headline: "Headline", introduction: "Introduction" }),
  "put /sessions/current/push-token": () => ({ token: randomUUID(), platform: "ios" }),
  "post C/accounts": () => ({ name: "Itaú", type: "checking" }),
  "post C/categorizations": async (client) => ({
    transactionIds: [(await RECORD_FACTORIES.transactions(client)).id],
    ...(await createCategoryChoice(client)),
  }),
  "post C/connect-sessions": async (client) => ({
    taxId: TEST_CPF,
    connectionId: (await RECORD_FACTORIES.connections(client)).id,
  }),
  "post C/imports": createAccountChoice,
  "patch C/imports/{importId}": async (client) => ({
    account: { id: (await RECORD_FACTORIES.accounts(client)).id },
  }),
  "post C/imports/{importId}/rows": createEntry,
  "patch C/imports/{importId}/rows/{rowId}": createEntry,
  "post C/limits": async (client) => ({
    categoryId: (await RECORD_FACTORIES.categories(client)).id,
    monthlyCents: 100,
  }),
  "patch C/limits/{limitId}": () => ({ monthlyCents: 200 }),
  "post C/meetings": (client) => prepareFreeTime(client).then(() => createSlotChoice(client)),
  "patch C/meetings/{meetingId}": createSlotChoice,
  "post C/notes": () => ({ text: "Note" }),
  "patch C/notes/{noteId}": () => ({ text: "Note" }),
  "post C/plans": async (client) => ({ month: await preparePlanMonth(client) }),
  "patch C/plans/{planId}": () => ({ summary: "Summary" }),
  "patch C/rules/{ruleId}": createCategoryChoice,
  "post C/tasks": () => ({ title: "Task" }),
  "patch C/tasks/{taskId}": () => ({ done: true }),
  "post C/transactions": createTransactionFields,
  "patch C/transactions/{transactionId}": createTransactionFields,
};
for (const [resource, fields] of Object.entries(TRACKED_RECORD_FIELDS)) {
  BODY_FACTORIES[`post C/${resource}`] = () => fields;
  BODY_FACTORIES[`put C/${resource}/{recordId}/entries/{month}`] = () => ({ amountCents: 7000 });
}

export function getRouteName({ method, path }) {
  return `${method} ${path.replace("/clients/{clientId}", "C")}`;
}

/** Creates the records that the request refers to, for `client` and their educator. */
export async function createSampleRequest(route, client) {
  let path = "";
  for (const segment of route.path.split("/").slice(1)) {
    path += `/${segment.startsWith("{") ? await createParameterValue(client, path) : segment}`;
  }
  return {
    method: route.method,
    path: route.path === "/calendar" ? `${path}?startDate=${getToday(client)}` : path,
    body: route.body && ((await BODY_FACTORIES[getRouteName(route)]?.(client)) ?? {}),
    fileContent: route.isUpload && createSampleCsv(client),
  };
}

export function sendSampleRequest(user, { method, path, body, fileContent }) {
  return fileContent
    ? user[method](path).field(body).attach("file", Buffer.from(fileContent), "extrato.csv")
    : user[method](path, body);
}
