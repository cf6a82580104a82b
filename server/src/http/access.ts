import { and, eq, gt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Request } from "express";
import type { Context } from "../context.ts";
import { findClient, type ClientRecord } from "../db/clientRecords.ts";
import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/preparedQuery.ts";
import { clients } from "../db/tables/clients.ts";
import { sessions, users } from "../db/tables/users.ts";
import type { Language } from "../locales/languages.ts";
import { hashToken } from "../utils/crypto.ts";
import { HttpError } from "./errors.ts";

export interface SessionUser {
  id: string;
  sessionId: string;
  role: "educator" | "client";
  name: string;
  email: string;
  language: Language;
  /** The user's own client record; null for an educator. */
  clientId: string | null;
  /** The user's own id for an educator. */
  educatorId: string;
  educatorName: string;
  /** The educator's time zone. */
  timeZone: string;
}

const educators = alias(users, "educators");

const getSessionUserQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      name: users.name,
      email: users.email,
      language: users.language,
      clientId: clients.id,
      educatorId: educators.id,
      educatorName: educators.name,
      timeZone: educators.timeZone,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(clients, eq(clients.userId, users.id))
    .innerJoin(educators, eq(educators.id, sql`coalesce(${clients.educatorId}, ${users.id})`))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.expiresAt, sql.placeholder("now")),
      ),
    )
    .prepare("find_session_user"),
);

export async function findSessionUser(
  { db, clock }: Context,
  token: string,
): Promise<SessionUser | undefined> {
  const [user] = await getSessionUserQuery(db).execute({
    tokenHash: hashToken(token),
    now: clock.getCurrentTime(),
  });
  return user;
}

export async function requireSessionUser(
  context: Context,
  token: string | undefined,
): Promise<SessionUser> {
  const user = token && (await findSessionUser(context, token));
  if (!user) throw new HttpError("unauthenticated", "session token is missing, expired or revoked");
  return user;
}

export function getBearerToken(request: Request): string | undefined {
  return request.get("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Returns the client if `user` is that client or their educator. A foreign id is 404, like a missing one. */
export async function requireClientAccess(
  db: Database,
  user: SessionUser,
  clientId: string,
): Promise<ClientRecord> {
  const client = await findClient(db, clientId);
  if (!client || (client.educatorId !== user.id && client.userId !== user.id)) {
    throw new HttpError("not_found", "client not found");
  }
  return client;
}
