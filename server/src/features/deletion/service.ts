import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { bankConnections } from "../../db/tables/banks.ts";
import { clients } from "../../db/tables/clients.ts";
import { users } from "../../db/tables/users.ts";
import { revokeConnections } from "../banks/revocation.ts";
import { runWithClientLock } from "../ledger/changeLedger.ts";
import { deleteClientPracticeRecords } from "./practiceRecords.ts";
import { cancelClientCharges } from "../billing/jobs.ts";

/** Cancels the client's meetings, charges and bank consents, and deletes their login and, through foreign keys, all of their records. */
export function deleteClient(context: Context, clientId: string): Promise<void> {
  return runWithClientLock(context, clientId, async (context) => {
    const { db } = context;
    await deleteClientPracticeRecords(context, clientId);
    await cancelClientCharges(db, clientId);
    await revokeConnections(db, eq(bankConnections.clientId, clientId));
    const [client] = await db.delete(clients).where(eq(clients.id, clientId)).returning();
    if (client?.userId) await db.delete(users).where(eq(users.id, client.userId));
  });
}
