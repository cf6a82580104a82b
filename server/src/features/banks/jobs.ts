import { and, eq } from "drizzle-orm";
import { findClient, type ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { bankConnections, type ConnectionRecord } from "../../db/tables/banks.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import { getOpenFinanceErrorCode } from "../../providers/openFinance/OpenFinanceProvider.ts";
import { hasConsent } from "./connectionRecords.ts";
import { recordSyncError, syncConnection } from "./sync.ts";

async function findSyncTarget(
  db: Database,
  connectionId: string,
): Promise<{ client: ClientRecord; connection: ConnectionRecord } | undefined> {
  const [connection] = await db
    .select()
    .from(bankConnections)
    .where(and(eq(bankConnections.id, connectionId), hasConsent));
  const client = connection && (await findClient(db, connection.clientId));
  return client && { client, connection };
}

export const syncConnectionJob: Job<{ connectionId: string }> = {
  name: "sync_bank_connection",
  maxAttempts: 8,
  async run(context, { connectionId }) {
    const target = await findSyncTarget(context.db, connectionId);
    if (!target) return;
    try {
      const isSynced = await syncConnection(context, target.client, target.connection);
      if (isSynced) return;
    } catch (error) {
      const code = getOpenFinanceErrorCode(error);
      await recordSyncError(context, target.client, target.connection, code);
      // A lost consent waits for the client, and an exhausted quota for a later daily sync.
      if (code === "consent_invalid" || code === "quota_exceeded") return;
      throw error;
    }
    throw new Error(`provider is still refreshing connection ${connectionId}`);
  },
  async handleFinalFailure(context, { connectionId }) {
    const target = await findSyncTarget(context.db, connectionId);
    if (target) await recordSyncError(context, target.client, target.connection, "unavailable");
  },
};

export function enqueueSync(db: Database, connectionId: string): Promise<void> {
  return enqueueJob(db, syncConnectionJob, { connectionId }, { key: connectionId });
}

export const enqueueDailySyncsJob: Job = {
  name: "enqueue_daily_bank_syncs",
  // 06:00 in São Paulo.
  schedule: "0 9 * * *",
  async run({ db, openFinance }) {
    if (!openFinance) return;
    const connections = await db
      .select({ id: bankConnections.id })
      .from(bankConnections)
      .where(hasConsent);
    for (const { id } of connections) await enqueueSync(db, id);
  },
};
