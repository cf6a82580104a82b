import { eq } from "drizzle-orm";
import { bankConnections } from "../src/db/tables/banks.ts";
import { enqueueDailySyncsJob } from "../src/features/banks/jobs.ts";
import { DAY_MS } from "../src/utils/dates.ts";
import { createBrowser } from "./browser.ts";
import { getClientResource } from "./coachingFactories.ts";

export const TEST_CPF = "529.982.247-25";
const INSTITUTION = "Itaú";

export function createBankRow(fields = {}) {
  return { date: "2026-10-05", description: "RESTAURANTE AURORA", amountCents: -4000, ...fields };
}

/** Sets the rows of the client's one account at the fake bank. */
export function setBankRows(client, rows: object[]) {
  const account = { name: "Conta Itaú", type: "checking", rows };
  return client.educator.app.context.openFinance.setAccounts(client.id, INSTITUTION, [account]);
}

/** Starts a connect session and answers the bank's consent page. Returns the callback's address. */
export async function answerConsent(client, fields = {}, institution: string | null = INSTITUTION) {
  const { educator } = client;
  const { body } = await educator
    .post(`${client.path}/connect-sessions`, { taxId: TEST_CPF, ...fields })
    .expect(201);
  const sessionId = new URL(body.url).searchParams.get("session");
  return (await educator.app.context.openFinance.answerSession(sessionId, institution)).href;
}

/** Returns the client's first connection with its API `path` and the provider's `itemId`. */
export async function getConnection(client) {
  const [connection] = (await getClientResource(client, "connections")).items;
  const [{ itemId }] = await client.educator.app.context.db
    .select()
    .from(bankConnections)
    .where(eq(bankConnections.id, connection.id));
  return { ...connection, itemId, path: `${client.path}/connections/${connection.id}` };
}

/** Connects a bank that holds `rows`, and runs the first sync. */
export async function connectBank(client, rows: object[] = [createBankRow()], fields = {}) {
  const { app } = client.educator;
  await setBankRows(client, rows);
  await createBrowser(app).openPage(await answerConsent(client, fields));
  await app.runJobs();
  return getConnection(client);
}

export async function runDailySync(app, elapsedDayCount = 1) {
  app.context.clock.advanceTime(elapsedDayCount * DAY_MS);
  await enqueueDailySyncsJob.run(app.context, {});
  await app.runJobs();
}
