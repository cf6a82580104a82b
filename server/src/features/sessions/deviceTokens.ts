import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { deviceTokens } from "../../db/tables/credentials.ts";
import { HttpError } from "../../http/errors.ts";
import { generateToken, hashToken } from "../../utils/crypto.ts";
import { addMilliseconds, DAY_MS } from "../../utils/dates.ts";
import type { Session } from "./schemas.ts";
import { createSession } from "./service.ts";

/** Counted from the token's last use. */
const DEVICE_TOKEN_DURATION_MS = 180 * DAY_MS;

export async function createDeviceToken({ db, clock }: Context, userId: string): Promise<string> {
  const deviceToken = generateToken();
  const expiresAt = addMilliseconds(clock.getCurrentTime(), DEVICE_TOKEN_DURATION_MS);
  await db.insert(deviceTokens).values({ userId, tokenHash: hashToken(deviceToken), expiresAt });
  return deviceToken;
}

export async function exchangeDeviceToken(context: Context, deviceToken: string): Promise<Session> {
  const now = context.clock.getCurrentTime();
  const [device] = await context.db
    .update(deviceTokens)
    .set({ expiresAt: addMilliseconds(now, DEVICE_TOKEN_DURATION_MS) })
    .where(and(eq(deviceTokens.tokenHash, hashToken(deviceToken)), gt(deviceTokens.expiresAt, now)))
    .returning();
  if (!device)
    throw new HttpError("invalid_credentials", "deviceToken is unknown, revoked or expired");
  return createSession(context, device.userId);
}

export async function revokeDeviceToken(db: Database, deviceToken: string): Promise<void> {
  await db.delete(deviceTokens).where(eq(deviceTokens.tokenHash, hashToken(deviceToken)));
}
