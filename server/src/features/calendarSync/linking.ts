import { and, eq, gt } from "drizzle-orm";
import type { Config } from "../../config.ts";
import type { Context } from "../../context.ts";
import {
  calendarAuthorizations,
  calendarConnections,
} from "../../db/tables/calendarConnections.ts";
import { deriveCodeChallenge, isCalendarError } from "../../providers/calendar/CalendarProvider.ts";
import { decryptText, encryptText, generateToken, hashToken } from "../../utils/crypto.ts";
import { addMilliseconds, MINUTE_MS } from "../../utils/dates.ts";
import { listUnfinishedMeetingIds } from "../meetings/queries.ts";
import { deleteSubjectNotifications } from "../notifications/service.ts";
import { runWithPracticeLock } from "../practice/service.ts";
import { requireCalendarProvider } from "./connection.ts";
import { enqueueEventExport } from "./eventExport.ts";
import type { LinkResult } from "./schemas.ts";

export const CALLBACK_PATH = "/calendar/callback";
const AUTHORIZATION_DURATION_MS = 30 * MINUTE_MS;

function getRedirectUrl({ publicUrl }: Config): string {
  return publicUrl + CALLBACK_PATH;
}

/** Returns the address of the provider's consent page, and revokes the educator's earlier one. */
export async function startAuthorization(
  context: Context,
  educator: { id: string; email: string },
  returnsToApp: boolean,
): Promise<string> {
  const { db, clock, config } = context;
  const calendar = requireCalendarProvider(context);
  const state = generateToken();
  const codeVerifier = generateToken();
  const authorization = {
    educatorId: educator.id,
    stateHash: hashToken(state),
    encryptedCodeVerifier: encryptText(config.encryptionKey, codeVerifier),
    returnsToApp,
    expiresAt: addMilliseconds(clock.getCurrentTime(), AUTHORIZATION_DURATION_MS),
  };
  await db
    .insert(calendarAuthorizations)
    .values(authorization)
    .onConflictDoUpdate({ target: calendarAuthorizations.educatorId, set: authorization });
  return calendar.createAuthorizationUrl({
    redirectUrl: getRedirectUrl(config),
    state,
    codeChallenge: deriveCodeChallenge(codeVerifier),
    loginHint: educator.email,
  });
}

/** Exports every unfinished meeting, since the calendar may be another one or may have missed changes. */
function saveConnection(context: Context, educatorId: string, refreshToken: string): Promise<void> {
  return runWithPracticeLock(context, educatorId, async (context) => {
    const { db, clock, config } = context;
    const connection = {
      educatorId,
      status: "linked",
      encryptedRefreshToken: encryptText(config.encryptionKey, refreshToken),
      syncToken: null,
      lastSyncAt: clock.getCurrentTime(),
    } as const;
    await db
      .insert(calendarConnections)
      .values(connection)
      .onConflictDoUpdate({ target: calendarConnections.educatorId, set: connection });
    await deleteSubjectNotifications(db, educatorId);
    for (const id of await listUnfinishedMeetingIds(context, educatorId))
      await enqueueEventExport(context, { id, educatorId });
  });
}

/** Handles the consent page's callback. `state` works once, and `code` is missing after a refusal. */
export async function finishAuthorization(
  context: Context,
  state: string,
  code: string | null,
): Promise<{ result: LinkResult; returnsToApp: boolean }> {
  const { db, clock, config, logger } = context;
  const isPending = and(
    eq(calendarAuthorizations.stateHash, hashToken(state)),
    gt(calendarAuthorizations.expiresAt, clock.getCurrentTime()),
  );
  const [authorization] = await db.delete(calendarAuthorizations).where(isPending).returning();
  if (!authorization) return { result: "expired", returnsToApp: false };
  const { educatorId, encryptedCodeVerifier, returnsToApp } = authorization;
  if (!code) return { result: "cancelled", returnsToApp };
  try {
    const refreshToken = await requireCalendarProvider(context).exchangeCode({
      redirectUrl: getRedirectUrl(config),
      code,
      codeVerifier: decryptText(config.encryptionKey, encryptedCodeVerifier),
    });
    await saveConnection(context, educatorId, refreshToken);
    return { result: "linked", returnsToApp };
  } catch (error) {
    logger.warn({ error }, "calendar authorization failed");
    // A failure ends on the web page, which explains it.
    return {
      result: isCalendarError(error, "scope_missing") ? "scope_missing" : "failed",
      returnsToApp: false,
    };
  }
}
