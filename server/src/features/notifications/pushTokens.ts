import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { pushTokens } from "../../db/tables/notifications.ts";
import { sessions } from "../../db/tables/users.ts";
import type { PushToken } from "./schemas.ts";

export async function deletePushToken(db: Database, sessionId: string): Promise<void> {
  await db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
}

/** Replaces the session's token, and takes the token from any earlier session on the same device. */
export function savePushToken(db: Database, sessionId: string, fields: PushToken): Promise<void> {
  return db.transaction(async (db) => {
    // The lock orders concurrent registrations of one session.
    await db.select().from(sessions).where(eq(sessions.id, sessionId)).for("no key update");
    await deletePushToken(db, sessionId);
    const row = { ...fields, sessionId };
    await db
      .insert(pushTokens)
      .values(row)
      .onConflictDoUpdate({ target: pushTokens.token, set: row });
  });
}

export function listPushTokens({ db, clock }: Context, userId: string): Promise<PushToken[]> {
  return db
    .select({ token: pushTokens.token, platform: pushTokens.platform })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, clock.getCurrentTime())));
}
