import { and, eq, gt } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { findClient, type ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { clients, invites } from "../../db/tables/clients.ts";
import { HttpError } from "../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { enqueueJob } from "../../jobs/job.ts";
import type { Language } from "../../locales/languages.ts";
import { hashToken } from "../../utils/crypto.ts";
import { HOUR_MS } from "../../utils/dates.ts";
import { createUser, findUserByEmail } from "../users/service.ts";
import { sendInviteJob } from "./jobs.ts";

const INVITES_PER_EDUCATOR: RateLimit = {
  name: "invite_educator",
  maxCount: 120,
  windowMs: HOUR_MS,
};
const INVITES_PER_RECIPIENT: RateLimit = {
  name: "invite_recipient",
  maxCount: 5,
  windowMs: HOUR_MS,
};

export async function consumeInviteLimits(
  context: Context,
  educatorId: string,
  email: string,
): Promise<void> {
  await consumeRateLimit(context, INVITES_PER_EDUCATOR, educatorId);
  await consumeRateLimit(context, INVITES_PER_RECIPIENT, `${educatorId} ${email}`);
}

/** Revokes the client's earlier link and queues an e-mail with a new one. */
export function sendInvite(db: Database, clientId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.delete(invites).where(eq(invites.clientId, clientId));
    await enqueueJob(transaction, sendInviteJob, { clientId }, { key: clientId });
  });
}

/** Throws `link_expired` unless the invite can be accepted. Inside a transaction, locks it. */
export async function requireInvitedClient(
  { db, clock }: Context,
  token: string,
): Promise<ClientRecord> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(
      and(eq(invites.tokenHash, hashToken(token)), gt(invites.expiresAt, clock.getCurrentTime())),
    )
    .for("update");
  const client = invite && (await findClient(db, invite.clientId));
  if (
    !client ||
    client.userId ||
    client.email !== invite.email ||
    (await findUserByEmail(db, client.email))
  ) {
    throw new HttpError("link_expired", "invite token is unknown, used, revoked or expired");
  }
  return client;
}

/** Creates the client's login and records their consent. */
export async function activateClient(
  context: Context,
  client: ClientRecord,
  password: string,
  language: Language,
): Promise<void> {
  const user = await createUser(context, {
    role: "client",
    name: client.name,
    email: client.email,
    password,
    language,
  });
  await context.db
    .update(clients)
    .set({ userId: user.id, consentedAt: user.createdAt })
    .where(eq(clients.id, client.id));
  await context.db.delete(invites).where(eq(invites.clientId, client.id));
}

export function acceptInvite(
  context: Context,
  token: string,
  password: string,
  language: Language,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await activateClient(context, await requireInvitedClient(context, token), password, language);
  });
}
