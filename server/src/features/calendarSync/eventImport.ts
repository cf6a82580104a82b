import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { calendarConnections } from "../../db/tables/calendarConnections.ts";
import { meetings } from "../../db/tables/meetings.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import type { EventChange } from "../../providers/calendar/CalendarProvider.ts";
import { addMilliseconds, DAY_MS } from "../../utils/dates.ts";
import { isSameInterval } from "../../utils/intervals.ts";
import { listBookedMeetings, matchEndAfter, type MeetingRecord } from "../meetings/queries.ts";
import { cancelMeeting } from "../meetings/service.ts";
import { runWithPracticeLock } from "../practice/service.ts";
import { callCalendar, findCalendarConnection, matchUnchangedConnection } from "./connection.ts";
import { getEventId } from "./eventExport.ts";
import { applyMoves, type MeetingMove } from "./eventMoves.ts";

/** A missed meeting is often moved to a new date after its time has passed. */
const FOLLOWED_PAST_MS = 7 * DAY_MS;

/** Leaves out meetings with a change that is not exported yet: that change takes precedence. */
function listSyncedMeetings({ db, clock }: Context, educatorId: string): Promise<MeetingRecord[]> {
  const isRecent = matchEndAfter(addMilliseconds(clock.getCurrentTime(), -FOLLOWED_PAST_MS));
  return listBookedMeetings(
    db,
    educatorId,
    and(isRecent, eq(meetings.syncedRevision, meetings.revision)),
  );
}

async function applyChanges(
  context: Context,
  syncedMeetings: MeetingRecord[],
  changes: EventChange[],
): Promise<void> {
  const intervalsByEventId = new Map(changes.map(({ eventId, interval }) => [eventId, interval]));
  const moves: MeetingMove[] = [];
  for (const meeting of syncedMeetings) {
    const interval = intervalsByEventId.get(getEventId(meeting.id));
    if (interval === null) await cancelMeeting(context, meeting, "calendar");
    else if (interval && !isSameInterval(interval, meeting)) moves.push({ meeting, interval });
  }
  await applyMoves(context, moves);
}

/** Moves and cancels the meetings whose events were moved or deleted in the linked calendar. */
export const importEventsJob: Job<{ educatorId: string }> = {
  name: "import_calendar_events",
  maxAttempts: 3,
  async run(context, { educatorId }) {
    const connection = await findCalendarConnection(context, educatorId);
    if (connection?.status !== "linked") return;
    const meetingsBeforeCall = await listSyncedMeetings(context, educatorId);
    const revisionsById = new Map(meetingsBeforeCall.map(({ id, revision }) => [id, revision]));
    const listing = await callCalendar(context, connection, (calendar, refreshToken) =>
      calendar.listEventChanges(refreshToken, connection.syncToken),
    );
    if (!listing) return;

    await runWithPracticeLock(context, educatorId, async (context) => {
      const { rowCount } = await context.db
        .update(calendarConnections)
        .set({ syncToken: listing.syncToken, lastSyncAt: context.clock.getCurrentTime() })
        .where(matchUnchangedConnection(connection));
      if (!rowCount) return;
      // The listing is outdated for a meeting that changed during the call.
      const unchangedMeetings = (await listSyncedMeetings(context, educatorId)).filter(
        ({ id, revision }) => revisionsById.get(id) === revision,
      );
      await applyChanges(context, unchangedMeetings, listing.changes);
    });
  },
};

export const enqueueEventImportsJob: Job = {
  name: "enqueue_calendar_imports",
  schedule: "*/5 * * * *",
  async run({ db, calendar }) {
    if (!calendar) return;
    const connections = await db
      .select({ educatorId: calendarConnections.educatorId })
      .from(calendarConnections)
      .where(eq(calendarConnections.status, "linked"));
    for (const { educatorId } of connections)
      await enqueueJob(db, importEventsJob, { educatorId }, { key: educatorId });
  },
};
