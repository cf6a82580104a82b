import ical, { ICalCalendarMethod, ICalEventStatus } from "ical-generator";
import { getTranslator } from "../../locales/translator.ts";
import type { MeetingRecord } from "./queries.ts";

export const CALENDAR_FILE_NAME = "prumo.ics";

/** The constant UID and the growing SEQUENCE make a later file replace the event of an earlier one. */
export function createCalendarFile(
  meeting: MeetingRecord,
  educatorName: string,
  now: Date,
): string {
  const calendar = ical({ prodId: "//Prumo//Meetings//EN", method: ICalCalendarMethod.PUBLISH });
  calendar.createEvent({
    id: meeting.id,
    sequence: meeting.revision,
    stamp: now,
    start: meeting.start,
    end: meeting.end,
    summary: getTranslator(meeting.language)("meetings.eventTitle", { name: educatorName }),
    location: meeting.location || null,
    status: meeting.status === "booked" ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
  });
  return calendar.toString();
}
