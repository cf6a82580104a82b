import type { Context } from "../../context.ts";
import { HttpError } from "../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import type { Language } from "../../locales/languages.ts";
import { HOUR_MS } from "../../utils/dates.ts";
import { getDaysInterval, type Interval } from "../../utils/intervals.ts";
import { readBusyTimes } from "../calendarSync/connection.ts";
import { registerVisitor } from "../leads/capture.ts";
import { findMeeting, queryMeetingsInInterval, type MeetingRecord } from "../meetings/queries.ts";
import { createMeeting, createSlotTakenError, rescheduleMeeting } from "../meetings/service.ts";
import type { Visitor } from "../practice/contactForm.ts";
import { runWithPracticeLock, type Practice } from "../practice/service.ts";
import {
  BOOKING_DAY_COUNT,
  calculateBookingDays,
  getFirstBookingDate,
  type BookingDay,
} from "./slots.ts";

const MOVES_PER_MEETING: RateLimit = { name: "meeting_move", maxCount: 10, windowMs: HOUR_MS };

interface Booking {
  /** The id of the new meeting. A repeated request has the same one. */
  id: string;
  start: Date;
  language: Language;
  attendee: { clientId: string } | Visitor;
}

/** Returns null when the linked calendar's busy times cannot be read. */
export async function listBookingDays(
  context: Context,
  practice: Practice,
): Promise<BookingDay[] | null> {
  const { educatorId, timeZone } = practice;
  const now = context.clock.getCurrentTime();
  const period = getDaysInterval(getFirstBookingDate(now, timeZone), BOOKING_DAY_COUNT, timeZone);
  const [busyTimes, meetings] = await Promise.all([
    readBusyTimes(context, educatorId, period),
    queryMeetingsInInterval(educatorId, period).run(context.db),
  ]);
  return busyTimes && calculateBookingDays(practice, [...busyTimes, ...meetings], now);
}

async function findFreeSlot(
  context: Context,
  practice: Practice,
  start: Date,
): Promise<Interval | undefined> {
  const days = await listBookingDays(context, practice);
  if (!days)
    throw new HttpError("calendar_unavailable", "busy times cannot be read", {
      start: "calendar_unavailable",
    });
  return days.flatMap((day) => day.slots).find((slot) => slot.start.getTime() === start.getTime());
}

/** Checks the slot again, then books it. A refused booking stores no lead. */
export async function bookSlot(
  context: Context,
  practice: Practice,
  { id, start, language, attendee }: Booking,
): Promise<MeetingRecord> {
  const { educatorId } = practice;
  const slot = await findFreeSlot(context, practice, start);
  return runWithPracticeLock(context, educatorId, async (context) => {
    const repeatedBooking = await findMeeting(context.db, id);
    if (repeatedBooking) return repeatedBooking;
    if (!slot) throw createSlotTakenError();
    const person =
      "clientId" in attendee ? attendee : await registerVisitor(context, educatorId, attendee);
    const reference = "clientId" in person ? person : { leadId: person.lead.id };
    return createMeeting(context, { ...slot, ...reference, id, educatorId, language }, "attendee");
  });
}

/** Reschedules on the attendee's request, to a free slot only. */
export async function moveMeetingToSlot(
  context: Context,
  practice: Practice,
  meeting: MeetingRecord,
  start: Date,
): Promise<MeetingRecord> {
  await consumeRateLimit(context, MOVES_PER_MEETING, meeting.id);
  const isRepeatedRequest = meeting.start.getTime() === start.getTime();
  const slot = isRepeatedRequest ? meeting : await findFreeSlot(context, practice, start);
  if (!slot) throw createSlotTakenError();
  return rescheduleMeeting(context, meeting, slot, "attendee");
}
