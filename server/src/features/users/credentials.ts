import { and, eq, ne } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { deviceTokens, passwordLinks } from "../../db/tables/credentials.ts";
import { sessions, users } from "../../db/tables/users.ts";
import { hashPassword } from "./service.ts";

/** Ends every session but `keptSessionId`, and fingerprint sign-in on every phone. */
export async function revokeSignIns(
  db: Database,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await db.delete(deviceTokens).where(eq(deviceTokens.userId, userId));
  await db
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined),
    );
}

/** Also revokes other sign-ins and any reset link. */
export async function changePassword(
  db: Database,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await transaction.delete(passwordLinks).where(eq(passwordLinks.userId, userId));
    await revokeSignIns(transaction, userId, keptSessionId);
  });
}
