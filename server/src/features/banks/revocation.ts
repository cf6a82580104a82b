import { and, eq, ne, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { bankConnections } from "../../db/tables/banks.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import { getOpenFinanceErrorCode } from "../../providers/openFinance/OpenFinanceProvider.ts";
import { deleteSubjectNotifications } from "../notifications/service.ts";
import { requireProvider } from "./connectionRecords.ts";

/** Takes the provider's id, because the connection's row may be deleted before the job runs. */
export const revokeConsentJob: Job<{ itemId: string }> = {
  name: "revoke_bank_consent",
  maxAttempts: 25,
  async run(context, { itemId }) {
    try {
      await requireProvider(context).revokeConnection(itemId);
    } catch (error) {
      if (getOpenFinanceErrorCode(error) !== "consent_invalid") throw error;
    }
  },
};

/** Stops syncing the matching connections and revokes their consents. Accounts and transactions stay. */
export function revokeConnections(db: Database, condition: SQL): Promise<void> {
  return db.transaction(async (db) => {
    const connections = await db
      .update(bankConnections)
      .set({ status: "revoked", error: null, consentExpiresAt: null })
      .where(and(condition, ne(bankConnections.status, "revoked")))
      .returning();
    for (const { itemId } of connections) await enqueueJob(db, revokeConsentJob, { itemId });
  });
}

/** Call it inside a transaction. The connection's accounts become unlinked. */
export async function deleteConnectionRecord(db: Database, id: string): Promise<void> {
  await revokeConnections(db, eq(bankConnections.id, id));
  await db.delete(bankConnections).where(eq(bankConnections.id, id));
  await deleteSubjectNotifications(db, id);
}
