import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { sessions } from "../../db/tables/users.ts";
import { requireSessionUser } from "../../http/access.ts";
import { HttpError } from "../../http/errors.ts";
import { consumeRateLimit, refundRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { generateToken, hashToken } from "../../utils/crypto.ts";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../utils/dates.ts";
import { findUserByEmail, hashPassword, verifyPassword, type User } from "../users/service.ts";
import type { Credentials, Session } from "./schemas.ts";

const APP_SESSION_DURATION_MS = 90 * DAY_MS;
const FAILURES_PER_EMAIL: RateLimit = {
  name: "sign_in_email",
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
  isFixed: true,
};
const FAILURES_PER_ADDRESS: RateLimit = {
  name: "sign_in_address",
  maxCount: 50,
  windowMs: 15 * MINUTE_MS,
};

async function findUserByCredentials(
  db: Database,
  { email, password }: Credentials,
): Promise<User | undefined> {
  const user = await findUserByEmail(db, email);
  if (user) return (await verifyPassword(user.passwordHash, password)) ? user : undefined;
  // Takes as long as a verification, so that timing does not reveal which e-mails have accounts.
  await hashPassword(password);
  return undefined;
}

/** Counts the attempt before the check, so that parallel guesses cannot exceed the limits. */
export async function verifyCredentials(
  context: Context,
  credentials: Credentials,
  ipAddress: string,
): Promise<User> {
  await consumeRateLimit(context, FAILURES_PER_ADDRESS, ipAddress);
  await consumeRateLimit(context, FAILURES_PER_EMAIL, credentials.email);
  const user = await findUserByCredentials(context.db, credentials);
  if (!user)
    throw new HttpError("invalid_credentials", "email or password is incorrect", {
      password: "wrong_password",
    });
  await refundRateLimit(context, FAILURES_PER_ADDRESS, ipAddress);
  await refundRateLimit(context, FAILURES_PER_EMAIL, credentials.email);
  return user;
}

export async function createSession(
  context: Context,
  userId: string,
  durationMs = APP_SESSION_DURATION_MS,
): Promise<Session> {
  const token = generateToken();
  const expiresAt = addMilliseconds(context.clock.getCurrentTime(), durationMs);
  await context.db.insert(sessions).values({ userId, tokenHash: hashToken(token), expiresAt });
  return { token, user: await requireSessionUser(context, token) };
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}
