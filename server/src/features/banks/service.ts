import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { bankConnections, type ConnectionRecord } from "../../db/tables/banks.ts";
import { HttpError } from "../../http/errors.ts";
import { slicePage, type PageQuery } from "../../http/pagination.ts";
import { addMilliseconds, HOUR_MS } from "../../utils/dates.ts";
import type { Account } from "../accounts/schemas.ts";
import { listAccounts } from "../accounts/service.ts";
import { runWithClientLock } from "../ledger/changeLedger.ts";
import { matchConsent, requireConnection, requireProvider } from "./connectionRecords.ts";
import { enqueueSync } from "./jobs.ts";
import { deleteConnectionRecord, revokeConnections } from "./revocation.ts";
import type { BankConnection, ConnectionList } from "./schemas.ts";

const MANUAL_SYNC_INTERVAL_MS = HOUR_MS;

function getNextManualSyncAt(
  { clock }: Context,
  { nextManualSyncAt }: ConnectionRecord,
): Date | null {
  return nextManualSyncAt && nextManualSyncAt > clock.getCurrentTime() ? nextManualSyncAt : null;
}

function serializeConnection(
  context: Context,
  connection: ConnectionRecord,
  accounts: Account[],
): BankConnection {
  return {
    ...connection,
    nextManualSyncAt: getNextManualSyncAt(context, connection),
    accounts: accounts.filter((account) => account.connectionId === connection.id),
  };
}

/** Returns revoked connections last. */
export async function listConnections(
  context: Context,
  clientId: string,
  query: PageQuery,
): Promise<ConnectionList> {
  const accounts = await listAccounts(context.db, clientId);
  const connections = await context.db
    .select()
    .from(bankConnections)
    .where(eq(bankConnections.clientId, clientId))
    .orderBy(eq(bankConnections.status, "revoked"), bankConnections.createdAt, bankConnections.id);
  const items = connections.map((connection) => serializeConnection(context, connection, accounts));
  return {
    ...slicePage(items, query),
    unlinkedAccounts: accounts.filter((account) => account.connectionId === null),
  };
}

export async function getConnection(
  context: Context,
  clientId: string,
  id: string,
): Promise<BankConnection> {
  const connection = await requireConnection(context.db, clientId, id);
  return serializeConnection(context, connection, await listAccounts(context.db, clientId));
}

export async function requestSync(context: Context, clientId: string, id: string): Promise<void> {
  requireProvider(context);
  await runWithClientLock(context, clientId, async ({ db, clock }) => {
    const connection = await requireConnection(db, clientId, id);
    const allowedAt = getNextManualSyncAt(context, connection);
    if (allowedAt)
      throw new HttpError("sync_too_soon", `nextManualSyncAt is ${allowedAt.toISOString()}`);
    const nextManualSyncAt = addMilliseconds(clock.getCurrentTime(), MANUAL_SYNC_INTERVAL_MS);
    const { rowCount } = await db
      .update(bankConnections)
      .set({ status: "updating", error: null, nextManualSyncAt })
      .where(matchConsent(connection));
    if (!rowCount) throw new HttpError("invalid_state", "connection has no valid consent");
    await enqueueSync(db, id);
  });
}

export function revokeConnection(context: Context, clientId: string, id: string): Promise<void> {
  return runWithClientLock(context, clientId, async ({ db }) => {
    await requireConnection(db, clientId, id);
    await revokeConnections(db, eq(bankConnections.id, id));
  });
}

export function deleteConnection(context: Context, clientId: string, id: string): Promise<void> {
  return runWithClientLock(context, clientId, async ({ db }) => {
    await requireConnection(db, clientId, id);
    await deleteConnectionRecord(db, id);
  });
}
