import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { clients } from "../../db/tables/clients.ts";
import { users } from "../../db/tables/users.ts";
import type { SessionUser } from "../../http/access.ts";
import { unlinkCalendar } from "../calendarSync/unlinking.ts";
import { deleteClient } from "../deletion/service.ts";
import type { User } from "../users/service.ts";
import { unlinkPaymentAccount } from "../billing/paymentAccounts.ts";

export async function updateProfile(
  db: Database,
  userId: string,
  changes: Partial<Pick<User, "name" | "language" | "timeZone">>,
): Promise<void> {
  await db.update(users).set(changes).where(eq(users.id, userId));
}

/** Deletes a client's own record, or an educator's whole practice with its clients. */
export function deleteUser(context: Context, user: SessionUser): Promise<void> {
  return runInTransaction(context, async (context) => {
    if (user.role === "educator") await unlinkCalendar(context, user.id);
    const ownerColumn = user.role === "educator" ? clients.educatorId : clients.userId;
    for (const client of await context.db.select().from(clients).where(eq(ownerColumn, user.id))) {
      await deleteClient(context, client.id);
    }
    await unlinkPaymentAccount(context, user.id);
    await context.db.delete(users).where(eq(users.id, user.id));
  });
}
