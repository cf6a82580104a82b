import { and, eq, gt } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { passwordLinks, type PasswordLink } from "../../db/tables/credentials.ts";
import { HttpError } from "../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { hashToken } from "../../utils/crypto.ts";
import { addMilliseconds, HOUR_MS } from "../../utils/dates.ts";
import { changePassword } from "../users/credentials.ts";
import { createUser, findUserByEmail } from "../users/service.ts";
import { sendPasswordLinkJob } from "./jobs.ts";
import { LINK_PURPOSES, type LinkPurpose } from "./purposes.ts";

const LINKS_PER_ADDRESS: RateLimit = {
  name: "password_link_address",
  maxCount: 20,
  windowMs: HOUR_MS,
};
const LINKS_PER_RECIPIENT: RateLimit = {
  name: "password_link_recipient",
  maxCount: 5,
  windowMs: HOUR_MS,
  isFixed: true,
};

type LinkRequest = Pick<PasswordLink, "purpose" | "email" | "name" | "language">;

export async function requestPasswordLink(
  context: Context,
  request: LinkRequest,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(context, LINKS_PER_ADDRESS, ipAddress);
  await consumeRateLimit(context, LINKS_PER_RECIPIENT, request.email);
  await runInTransaction(context, async ({ db, clock }) => {
    const values = {
      ...request,
      userId: (await findUserByEmail(db, request.email))?.id ?? null,
      tokenHash: null,
      expiresAt: addMilliseconds(clock.getCurrentTime(), LINK_PURPOSES[request.purpose].durationMs),
    };
    const link = getOnlyRow(
      await db
        .insert(passwordLinks)
        .values(values)
        .onConflictDoUpdate({ target: [passwordLinks.email, passwordLinks.purpose], set: values })
        .returning(),
    );
    await enqueueJob(db, sendPasswordLinkJob, { linkId: link.id }, { key: link.id });
  });
}

/** Throws `link_expired` unless the link can be used. Inside a transaction, locks it. */
export async function requirePasswordLink(
  { db, clock }: Context,
  purpose: LinkPurpose,
  token: string,
): Promise<PasswordLink> {
  const [link] = await db
    .select()
    .from(passwordLinks)
    .where(
      and(
        eq(passwordLinks.purpose, purpose),
        eq(passwordLinks.tokenHash, hashToken(token)),
        gt(passwordLinks.expiresAt, clock.getCurrentTime()),
      ),
    )
    .for("update");
  // An invite accepted meanwhile can have taken the address of a sign-up.
  if (!link || link.userId !== ((await findUserByEmail(db, link.email))?.id ?? null)) {
    throw new HttpError("link_expired", `${purpose} token is unknown, used, revoked or expired`);
  }
  return link;
}

/** Resets the account's password, or creates the educator's account. */
export function redeemPasswordLink(
  context: Context,
  purpose: LinkPurpose,
  token: string,
  fields: { password: string; timeZone?: string },
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { id, userId, name, email, language } = await requirePasswordLink(
      context,
      purpose,
      token,
    );
    await context.db.delete(passwordLinks).where(eq(passwordLinks.id, id));
    if (userId) await changePassword(context.db, userId, fields.password);
    else await createUser(context, { ...fields, role: "educator", name, email, language });
  });
}
