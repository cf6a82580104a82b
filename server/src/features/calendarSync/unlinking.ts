import { and, eq, ne } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { calendarConnections } from "../../db/tables/calendarConnections.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import { isCalendarError } from "../../providers/calendar/CalendarProvider.ts";
import { listUnfinishedMeetingIds } from "../meetings/queries.ts";
import { deleteSubjectNotifications } from "../notifications/service.ts";
import { runWithPracticeLock } from "../practice/service.ts";
import {
  decryptRefreshToken,
  findCalendarConnection,
  matchUnchangedConnection,
  requireCalendarProvider,
} from "./connection.ts";
import { getEventId } from "./eventExport.ts";

interface ClosingPayload {
  educatorId: string;
  meetingIds: string[];
}

/** Stops if the educator links again: revoking the old token would also revoke the new one. */
async function removeEventsAndRevoke(
  context: Context,
  { educatorId, meetingIds }: ClosingPayload,
): Promise<void> {
  const connection = await findCalendarConnection(context, educatorId);
  if (connection?.status !== "closing") return;
  const calendar = requireCalendarProvider(context);
  const refreshToken = decryptRefreshToken(context, connection);
  for (const meetingId of meetingIds) {
    await calendar.deleteEvent(refreshToken, getEventId(meetingId));
    const isRelinked =
      (await context.db.$count(calendarConnections, matchUnchangedConnection(connection))) === 0;
    if (isRelinked) return;
  }
  await calendar.revokeToken(refreshToken);
}

async function deleteClosingConnection(
  { db }: Context,
  { educatorId }: ClosingPayload,
): Promise<void> {
  await db
    .delete(calendarConnections)
    .where(
      and(
        eq(calendarConnections.educatorId, educatorId),
        eq(calendarConnections.status, "closing"),
      ),
    );
}

export const closeCalendarConnectionJob: Job<ClosingPayload> = {
  name: "close_calendar_connection",
  maxAttempts: 25,
  async run(context, payload) {
    try {
      await removeEventsAndRevoke(context, payload);
    } catch (error) {
      if (!isCalendarError(error, "grant_invalid")) throw error;
    }
    await deleteClosingConnection(context, payload);
  },
  handleFinalFailure: deleteClosingConnection,
};

/** Stops syncing at once. A job removes the events of unfinished meetings and revokes the token. */
export function unlinkCalendar(context: Context, educatorId: string): Promise<void> {
  return runWithPracticeLock(context, educatorId, async (context) => {
    const { db } = context;
    const { rowCount } = await db
      .update(calendarConnections)
      .set({ status: "closing" })
      .where(
        and(
          eq(calendarConnections.educatorId, educatorId),
          ne(calendarConnections.status, "closing"),
        ),
      );
    if (!rowCount) return;
    await deleteSubjectNotifications(db, educatorId);
    const meetingIds = await listUnfinishedMeetingIds(context, educatorId);
    await enqueueJob(
      db,
      closeCalendarConnectionJob,
      { educatorId, meetingIds },
      { key: educatorId },
    );
  });
}
