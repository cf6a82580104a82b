import { and, eq, gt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Request } from "express";
import type { Context } from "../context.ts";
import { findClient, type ClientRecord } from "../db/clientRecords.ts";
import type { Database } from "../db/database.ts";
import { defineQuery, type Query } from "../db/Query.ts";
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

const querySessionUsers = defineQuery((db, getPlaceholder) =>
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
        eq(sessions.tokenHash, getPlaceholder("tokenHash")),
        gt(sessions.expiresAt, getPlaceholder("now")),
      ),
    ),
);

/** Throws `unauthenticated` when it runs, unless `token` is that of a current session. */
export function querySessionUser({ clock }: Context, token = ""): Query<SessionUser> {
  const values = { tokenHash: hashToken(token), now: clock.getCurrentTime() };
  return querySessionUsers(values).map(([user]) => {
    if (user) return user;
    throw new HttpError("unauthenticated", "session token is missing, expired or revoked");
  });
}

export function requireSessionUser(
  context: Context,
  token: string | undefined,
): Promise<SessionUser> {
  return querySessionUser(context, token).run(context.db);
}

export function getBearerToken(request: Request): string | undefined {
  return request.get("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Returns `client` if `user` is that client or their educator. A foreign client is 404, like a missing one. */
export function authorizeClient(user: SessionUser, client: ClientRecord | undefined): ClientRecord {
  if (!client || (client.educatorId !== user.id && client.userId !== user.id)) {
    throw new HttpError("not_found", "client not found");
  }
  return client;
}

export async function requireClientAccess(
  db: Database,
  user: SessionUser,
  clientId: string,
): Promise<ClientRecord> {
  return authorizeClient(user, await findClient(db, clientId));
}
