import { and, eq, type SQL } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import {
  calendarConnections,
  type CalendarConnectionRecord,
} from "../../db/tables/calendarConnections.ts";
import { HttpError } from "../../http/errors.ts";
import {
  CalendarError,
  isCalendarError,
  type CalendarProvider,
} from "../../providers/calendar/CalendarProvider.ts";
import { decryptText } from "../../utils/crypto.ts";
import type { Interval } from "../../utils/intervals.ts";
import { createNotification } from "../notifications/service.ts";
import type { CalendarConnection } from "./schemas.ts";

export function requireCalendarProvider({ calendar }: Context): CalendarProvider {
  if (!calendar) throw new HttpError("integration_unavailable", "GOOGLE_CLIENT_ID is not set");
  return calendar;
}

/** A stored connection does not count while the integration is off. */
export async function findCalendarConnection(
  { db, calendar }: Context,
  educatorId: string,
): Promise<CalendarConnectionRecord | undefined> {
  if (!calendar) return undefined;
  const [connection] = await db
    .select()
    .from(calendarConnections)
    .where(eq(calendarConnections.educatorId, educatorId));
  return connection;
}

export async function getConnectionStatus(
  context: Context,
  educatorId: string,
): Promise<CalendarConnection> {
  const connection = await findCalendarConnection(context, educatorId);
  if (!connection || connection.status === "closing")
    return { status: context.calendar ? "unlinked" : "off", lastSyncAt: null };
  return { status: connection.status, lastSyncAt: connection.lastSyncAt };
}

/** Matches the row only if it was neither unlinked nor relinked since `connection` was read. */
export function matchUnchangedConnection(connection: CalendarConnectionRecord): SQL | undefined {
  return and(
    eq(calendarConnections.educatorId, connection.educatorId),
    eq(calendarConnections.status, connection.status),
    eq(calendarConnections.encryptedRefreshToken, connection.encryptedRefreshToken),
  );
}

/** Throws `grant_invalid` for a token stored under another `ENCRYPTION_KEY`: only relinking replaces it. */
export function decryptRefreshToken(
  { config }: Context,
  connection: CalendarConnectionRecord,
): string {
  try {
    return decryptText(config.encryptionKey, connection.encryptedRefreshToken);
  } catch {
    throw new CalendarError("grant_invalid", "encryptedRefreshToken does not match ENCRYPTION_KEY");
  }
}

function requestRelink(context: Context, connection: CalendarConnectionRecord): Promise<void> {
  const { educatorId } = connection;
  return runInTransaction(context, async (context) => {
    const { rowCount } = await context.db
      .update(calendarConnections)
      .set({ status: "relink_required" })
      .where(matchUnchangedConnection(connection));
    if (!rowCount) return;
    await createNotification(context, {
      recipientIds: [educatorId],
      clientId: null,
      subjectId: educatorId,
      content: { type: "calendar_relink_required" },
    });
  });
}

/**
 * Calls the provider with a linked connection's token. If the token is refused, asks the educator
 * to relink and returns null. Call it outside transactions.
 */
export async function callCalendar<Result>(
  context: Context,
  connection: CalendarConnectionRecord,
  operation: (calendar: CalendarProvider, refreshToken: string) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation(
      requireCalendarProvider(context),
      decryptRefreshToken(context, connection),
    );
  } catch (error) {
    if (!isCalendarError(error, "grant_invalid")) throw error;
    await requestRelink(context, connection);
    return null;
  }
}

/** Returns no intervals without a linked calendar, and null when the linked one cannot be read. */
export async function readBusyTimes(
  context: Context,
  educatorId: string,
  interval: Interval,
): Promise<Interval[] | null> {
  const connection = await findCalendarConnection(context, educatorId);
  if (!connection || connection.status === "closing") return [];
  if (connection.status === "relink_required") return null;
  try {
    return await callCalendar(context, connection, (calendar, refreshToken) =>
      calendar.listBusyTimes(refreshToken, interval),
    );
  } catch (error) {
    if (!(error instanceof CalendarError)) throw error;
    context.logger.warn({ error }, "busy times cannot be read");
    return null;
  }
}
