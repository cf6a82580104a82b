// Creates one record of each kind, on any date and any number of times for one client.
import { randomUUID } from "node:crypto";
import { simulatePayer } from "../dev/fakes/simulatePayer.ts";
import { addDays, getLocalDate } from "../src/utils/dates.ts";
import { connectBank, createBankRow } from "./bankFactories.ts";
import { createTestCharge, settleCharge } from "./billingFactories.ts";
import { createClientResource, getClientResource } from "./coachingFactories.ts";
import {
  createCsv,
  createTestAccount,
  createTestTransaction,
  uploadStatement,
} from "./factories.ts";
import { generatePlan, importTestMonth } from "./planFactories.ts";
import { createTestLead, createTestMeeting, listItems } from "./practiceFactories.ts";

export function getToday({ educator }) {
  return getLocalDate(educator.app.context.clock.getCurrentTime(), educator.timeZone);
}

export function createSampleCsv(client) {
  return createCsv(
    ...Array.from(
      { length: 60 },
      (_, index) => `${getToday(client)};PADARIA ${randomUUID()};-${10 + index},00`,
    ),
  );
}

export async function preparePlanMonth(client) {
  const month = getToday(client).slice(0, 7);
  await importTestMonth(client, 12, month);
  return month;
}

export async function prepareFreeTime(client) {
  const { app, id } = client.educator;
  await app.context.pool.query("delete from meetings where educator_id = $1", [id]);
  return { date: addDays(getToday(client), 20), time: "09:00", durationMinutes: 60 };
}

/** Has two month entries, so that one can be deleted. */
async function createTrackedRecord(client, resource, fields) {
  const record = await createClientResource(client, resource, fields);
  await client.educator.put(`${record.path}/entries/2026-01`, { amountCents: 5000 });
  return record;
}

export const TRACKED_RECORD_FIELDS = {
  assets: { name: "Savings", valueCents: 100_000 },
  debts: { creditor: "Overdraft", balanceCents: 100_000 },
  goals: { title: "Trip", targetCents: 600_000, dueMonth: "2060-12" },
};

/** The keys are the path segments that precede an id. */
export const RECORD_FACTORIES = {
  accounts: (client) => createTestAccount(client),
  assets: (client) => createTrackedRecord(client, "assets", TRACKED_RECORD_FIELDS.assets),
  categories: async ({ educator }) =>
    (await educator.post("/categories", { name: randomUUID(), kind: "expense" })).body,
  charges: (client) => createTestCharge(client),
  connections: (client) => connectBank(client, [createBankRow({ date: getToday(client) })]),
  debts: (client) => createTrackedRecord(client, "debts", TRACKED_RECORD_FIELDS.debts),
  goals: (client) => createTrackedRecord(client, "goals", TRACKED_RECORD_FIELDS.goals),
  imports: (client) => uploadStatement(client, createSampleCsv(client)),
  leads: ({ educator }) => createTestLead(educator),
  limits: async (client) =>
    createClientResource(client, "limits", {
      categoryId: (await RECORD_FACTORIES.categories(client)).id,
      monthlyCents: 100,
    }),
  meetings: async (client) =>
    createTestMeeting(client.educator, { ...(await prepareFreeTime(client)), clientId: client.id }),
  notes: (client) => createClientResource(client, "notes", { text: `About ${client.name}` }),
  async notifications(client) {
    await settleCharge(await createTestCharge(client));
    return (await listItems(client.educator, "/notifications"))[0];
  },
  plans: async (client) => generatePlan(client, { month: await preparePlanMonth(client) }),
  async rules(client) {
    const { id, categoryId } = await RECORD_FACTORIES.transactions(client);
    await client.educator.post(`${client.path}/categorizations`, {
      transactionIds: [id],
      categoryId,
      savesRule: true,
    });
    return (await getClientResource(client, "rules")).items[0];
  },
  tasks: (client) => createClientResource(client, "tasks", { title: "Cancel unused streaming" }),
  transactions: (client) =>
    createTestTransaction(client, {
      date: getToday(client),
      description: `PIX ENVIADO ${client.name}`,
    }),
};

/** Returns the value of the parameter that follows `parentPath`. */
export async function createParameterValue(client, parentPath: string) {
  const segment = parentPath.split("/").at(-1);
  if (segment in RECORD_FACTORIES) return (await RECORD_FACTORIES[segment](client)).id;
  if (parentPath.startsWith("/billing-events/")) return "pix";
  switch (segment) {
    case "clients":
      return client.id;
    case "entries":
      return "2026-01";
    case "rows":
      return (await listItems(client.educator, parentPath))[0].id;
    case "plan-files":
      return (
        await client.educator.post(`${(await RECORD_FACTORIES.plans(client)).path}/pdf-link`)
      ).body.url
        .split("/")
        .at(-1);
    case "billing-events":
      return (
        await simulatePayer(client.educator.app.context, (await createTestCharge(client)).id, "pay")
      ).url
        .split("/")
        .at(-2);
    default:
      throw new Error(`no sample record for the path segment ${segment}`);
  }
}
