import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { isConstraintViolation } from "../../db/errors.ts";
import { MEETING_OVERLAP_CONSTRAINT, meetings } from "../../db/tables/meetings.ts";
import { HttpError } from "../../http/errors.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { addMilliseconds, DAY_MS } from "../../utils/dates.ts";
import { isSameInterval, type Interval } from "../../utils/intervals.ts";
import { enqueueEventExport } from "../calendarSync/eventExport.ts";
import { advanceLeadToBooked } from "../leads/service.ts";
import { runWithPracticeLock } from "../practice/service.ts";
import { sendMeetingUpdateJob } from "./jobs.ts";
import { notifyAboutMeeting, type MeetingNoticeType } from "./notices.ts";
import { findMeeting, requireMeeting, type MeetingRecord } from "./queries.ts";

/** Who makes a change. `calendar` is the educator, working in the linked calendar. */
type Actor = "educator" | "attendee" | "calendar";

type MeetingRow = typeof meetings.$inferInsert;
export type NewMeeting = Pick<
  MeetingRow,
  "educatorId" | "clientId" | "leadId" | "start" | "end" | "language"
> & { id: string };

export function createSlotTakenError(): HttpError {
  return new HttpError("slot_taken", "start is not a free time", { start: "slot_taken" });
}

export function canAttendeeChange({ status, start }: MeetingRecord, now: Date): boolean {
  return status === "booked" && start > now;
}

/** A meeting less than a day ahead gets no reminder: its confirmation has just been sent. */
function getReminderTime({ clock }: Context, start: Date): Date | null {
  const reminderTime = addMilliseconds(start, -DAY_MS);
  return reminderTime > clock.getCurrentTime() ? reminderTime : null;
}

/** E-mails the attendee, notifies the party who did not act, and updates the linked calendar. */
async function announceChange(
  context: Context,
  id: string,
  type: MeetingNoticeType,
  actor: Actor,
): Promise<MeetingRecord> {
  const meeting = await requireMeeting(context.db, id);
  if (actor !== "calendar") await enqueueEventExport(context, meeting);
  if (meeting.end > context.clock.getCurrentTime()) {
    await enqueueJob(context.db, sendMeetingUpdateJob, { meetingId: id }, { key: id });
    await notifyAboutMeeting(
      context,
      actor === "attendee" ? meeting.educatorId : meeting.attendeeUserId,
      meeting,
      type,
    );
  }
  return meeting;
}

function translateOverlapError(error: unknown): never {
  throw isConstraintViolation(error, MEETING_OVERLAP_CONSTRAINT) ? createSlotTakenError() : error;
}

/** Throws `slot_taken` on overlap with another meeting. A second call with the same `id` returns the first meeting. */
export function createMeeting(
  context: Context,
  fields: NewMeeting,
  actor: Actor,
): Promise<MeetingRecord> {
  return runWithPracticeLock(context, fields.educatorId, async (context) => {
    const existingMeeting = await findMeeting(context.db, fields.id);
    if (existingMeeting) return existingMeeting;
    await context.db
      .insert(meetings)
      .values({
        ...fields,
        reminderAt: getReminderTime(context, fields.start),
        createdAt: context.clock.getCurrentTime(),
      })
      .catch(translateOverlapError);
    if (fields.leadId) await advanceLeadToBooked(context, fields.leadId);
    return announceChange(context, fields.id, "meeting_booked", actor);
  });
}

async function saveRevision(
  { db, clock }: Context,
  meeting: MeetingRecord,
  changes: Partial<MeetingRow>,
  actor: Actor,
): Promise<void> {
  const isAllowed =
    actor === "attendee"
      ? canAttendeeChange(meeting, clock.getCurrentTime())
      : meeting.status === "booked";
  if (!isAllowed) throw new HttpError("invalid_state", "meeting is cancelled or has started");
  const revision = meeting.revision + 1;
  await db
    .update(meetings)
    .set({ ...changes, revision, syncedRevision: actor === "calendar" ? revision : null })
    .where(eq(meetings.id, meeting.id))
    .catch(translateOverlapError);
}

/** Throws `slot_taken` on overlap with another meeting. Idempotent. */
export function rescheduleMeeting(
  context: Context,
  { id, educatorId }: MeetingRecord,
  { start, end }: Interval,
  actor: Actor,
): Promise<MeetingRecord> {
  return runWithPracticeLock(context, educatorId, async (context) => {
    const meeting = await requireMeeting(context.db, id);
    if (meeting.status === "booked" && isSameInterval(meeting, { start, end })) return meeting;
    await saveRevision(
      context,
      meeting,
      { start, end, reminderAt: getReminderTime(context, start) },
      actor,
    );
    return announceChange(context, id, "meeting_rescheduled", actor);
  });
}

/** Idempotent. */
export function cancelMeeting(
  context: Context,
  { id, educatorId }: MeetingRecord,
  actor: Actor,
): Promise<MeetingRecord> {
  return runWithPracticeLock(context, educatorId, async (context) => {
    const meeting = await requireMeeting(context.db, id);
    if (meeting.status === "cancelled") return meeting;
    await saveRevision(context, meeting, { status: "cancelled", reminderAt: null }, actor);
    return announceChange(context, id, "meeting_cancelled", actor);
  });
}
