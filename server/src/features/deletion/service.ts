import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { clients } from "../../db/tables/clients.ts";
import { users } from "../../db/tables/users.ts";

/** Deletes the client's login and, through foreign keys, all of their records. */
export function deleteClient(context: Context, clientId: string): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    const [client] = await db.delete(clients).where(eq(clients.id, clientId)).returning();
    if (client?.userId) await db.delete(users).where(eq(users.id, client.userId));
  });
}
