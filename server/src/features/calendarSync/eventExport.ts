import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { CalendarConnectionRecord } from "../../db/tables/calendarConnections.ts";
import { meetings } from "../../db/tables/meetings.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import { getTranslator } from "../../locales/translator.ts";
import type { CalendarEvent } from "../../providers/calendar/CalendarProvider.ts";
import { findMeeting, type MeetingRecord } from "../meetings/queries.ts";
import { getPractice } from "../practice/service.ts";
import { callCalendar, findCalendarConnection } from "./connection.ts";

/** The event's id derives from the meeting's, so a retried insert creates no second event. */
export function getEventId(meetingId: string): string {
  return meetingId.replaceAll("-", "");
}

async function createEvent(
  db: Database,
  { id, educatorId, attendeeName, start, end }: MeetingRecord,
): Promise<CalendarEvent> {
  const { educatorLanguage, location } = await getPractice(db, educatorId);
  const title = getTranslator(educatorLanguage)("meetings.eventTitle", { name: attendeeName });
  return { id: getEventId(id), title, location, start, end };
}

/** Returns false when the educator must relink first. */
async function writeEvent(
  context: Context,
  connection: CalendarConnectionRecord,
  meetingId: string,
  event: CalendarEvent | null,
): Promise<boolean> {
  if (connection.status !== "linked") return false;
  const result = await callCalendar(context, connection, (calendar, refreshToken) =>
    event
      ? calendar.saveEvent(refreshToken, event)
      : calendar.deleteEvent(refreshToken, getEventId(meetingId)),
  );
  return result !== null;
}

/** Makes the linked calendar match the meeting's current state. A cancelled or deleted meeting has no event. */
export const exportEventJob: Job<{ educatorId: string; meetingId: string }> = {
  name: "export_calendar_event",
  maxAttempts: 25,
  async run(context, { educatorId, meetingId }) {
    const { db } = context;
    const connection = await findCalendarConnection(context, educatorId);
    if (!connection || connection.status === "closing") return;
    const meeting = await findMeeting(db, meetingId);
    const event = meeting?.status === "booked" ? await createEvent(db, meeting) : null;
    const isWritten = await writeEvent(context, connection, meetingId, event);
    // Relinking exports the stored meetings, but only this job still knows a deleted one.
    if (!isWritten && !meeting)
      throw new Error(`calendar of educator ${educatorId} must be relinked`);
    if (!isWritten || !meeting) return;

    const { rowCount } = await db
      .update(meetings)
      .set({ syncedRevision: meeting.revision })
      .where(and(eq(meetings.id, meetingId), eq(meetings.revision, meeting.revision)));
    // The meeting changed during the call, which may have overwritten the export of that change.
    if (!rowCount) await enqueueEventExport(context, meeting);
  },
};

/** Until the job has run, changes to the meeting's event are not imported. */
export async function enqueueEventExport(
  { db, calendar }: Context,
  { id, educatorId }: Pick<MeetingRecord, "id" | "educatorId">,
): Promise<void> {
  if (!calendar) return;
  await db.update(meetings).set({ syncedRevision: null }).where(eq(meetings.id, id));
  await enqueueJob(db, exportEventJob, { educatorId, meetingId: id }, { key: id });
}
