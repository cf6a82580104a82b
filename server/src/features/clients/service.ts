import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { findClient, type ClientRecord } from "../../db/clientRecords.ts";
import { isConstraintViolation } from "../../db/errors.ts";
import { CLIENT_EMAIL_CONSTRAINT, clients } from "../../db/tables/clients.ts";
import { createValidationError } from "../../http/errors.ts";
import { sendInvite } from "../invites/service.ts";
import { changeLedger } from "../ledger/changeLedger.ts";
import type { Client, NewClient } from "./schemas.ts";

export function getInviteStatus({ userId }: { userId: string | null }): Client["inviteStatus"] {
  return userId ? "active" : "pending";
}

export function serializeClient(client: typeof clients.$inferSelect): Client {
  return { ...client, inviteStatus: getInviteStatus(client) };
}

/** Creates the client and e-mails the invite. A second call with the same `id` does neither. */
export function createClient(
  context: Context,
  educatorId: string,
  id: string,
  fields: NewClient,
): Promise<ClientRecord> {
  return runInTransaction(context, async ({ db, clock }) => {
    const { rowCount } = await db
      .insert(clients)
      .values({ phone: "", ...fields, id, educatorId, createdAt: clock.getCurrentTime() })
      .onConflictDoNothing();
    const client = await findClient(db, id);
    if (!client) throw createValidationError({ email: "already_exists" });
    if (rowCount) await sendInvite(db, id);
    return client;
  });
}

/** An active client's login is not affected. A pending client's new address gets a new invite. */
export async function updateClient(
  context: Context,
  client: ClientRecord,
  changes: Partial<NewClient>,
): Promise<ClientRecord> {
  const updatedClient = { ...client, ...changes };
  const { name, email, phone } = updatedClient;
  try {
    // Transfer matching depends on the client's name.
    await changeLedger(context, updatedClient, async ({ db }) => {
      await db.update(clients).set({ name, email, phone }).where(eq(clients.id, client.id));
      if (!client.userId && email !== client.email) await sendInvite(db, client.id);
    });
  } catch (error) {
    throw isConstraintViolation(error, CLIENT_EMAIL_CONSTRAINT)
      ? createValidationError({ email: "already_exists" })
      : error;
  }
  return updatedClient;
}
