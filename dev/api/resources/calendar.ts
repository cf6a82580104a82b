import type { RequestBody, Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  type Handler,
} from "../handler";

type Meeting = Schema<"Meeting">;
type Interval = Schema<"Interval">;

interface CalendarState {
  meetings: Meeting[];
  busyTimes: Interval[] | null;
  availability: Schema<"Availability">;
  calendarConnection: Schema<"CalendarConnection">;
  bookingDays: Schema<"BookingDay">[] | null;
}

export function createInterval(start: string, durationMinutes = 60): Interval {
  return {
    start: new Date(start).toISOString(),
    end: new Date(Date.parse(start) + durationMinutes * 60_000).toISOString(),
  };
}

/** The fixtures' educator is in São Paulo. */
function parseLocalInterval({
  date,
  time,
  durationMinutes,
}: RequestBody<"/meetings", "post">): Interval {
  return createInterval(`${date}T${time}-03:00`, durationMinutes);
}

export function createMeeting(fields: Partial<Meeting> = {}): Meeting {
  return {
    id: generateId(),
    clientId: generateId(),
    leadId: null,
    attendeeName: "Ana Ribeiro",
    ...createInterval("2026-10-28T14:00-03:00"),
    status: "booked",
    location: "",
    ...fields,
  };
}

export function createAvailability(
  fields: Partial<Schema<"Availability">> = {},
): Schema<"Availability"> {
  return {
    slotMinutes: 60,
    location: "",
    ranges: [{ weekday: 1, start: "09:00", end: "12:00" }],
    blockedDates: [],
    bookingUrl: "https://prumo.test/book/marina",
    ...fields,
  };
}

export function createCalendarState(): CalendarState {
  return {
    meetings: [],
    busyTimes: [],
    availability: createAvailability(),
    calendarConnection: { status: "unlinked", lastSyncAt: null },
    bookingDays: [
      {
        date: "2026-11-02",
        slots: [createInterval("2026-11-02T09:00-03:00"), createInterval("2026-11-02T11:00-03:00")],
      },
    ],
  };
}

export function createCalendarHandlers(state: CalendarState): Handler[] {
  const { meetings, availability, calendarConnection } = state;
  const listBookedMeetings = (): Meeting[] =>
    meetings.filter((meeting) => meeting.status === "booked");
  const updateMeeting = (id: string, changes: Partial<Meeting>): Meeting =>
    Object.assign(findRecord(meetings, id), changes);
  return [
    defineHandler("get", "/calendar", () => ({
      meetings: listBookedMeetings(),
      busyTimes: state.busyTimes,
      connection: calendarConnection,
      availability,
    })),
    defineHandler("get", "/availability", () => availability),
    defineHandler("put", "/availability", ({ body }) => Object.assign(availability, body)),
    defineHandler("get", "/calendar/connection", () => calendarConnection),
    defineHandler("delete", "/calendar/connection", () => {
      calendarConnection.status = "unlinked";
    }),
    defineHandler("post", "/calendar/authorizations", () => ({
      url: "https://consent.test/calendar",
    })),
    defineHandler("post", "/meetings", ({ body }) =>
      addRecord(meetings, createMeeting(parseLocalInterval(body))),
    ),
    defineHandler("patch", "/meetings/{meetingId}", ({ params, body }) =>
      updateMeeting(params.meetingId, parseLocalInterval(body)),
    ),
    defineHandler("post", "/meetings/{meetingId}/cancellation", ({ params }) =>
      updateMeeting(params.meetingId, { status: "cancelled" }),
    ),
    defineHandler("get", "/clients/{clientId}/slots", () => ({
      slug: "marina",
      slotMinutes: availability.slotMinutes,
      timeZoneName: "Brasilia Standard Time (GMT-3)",
      days: state.bookingDays,
    })),
    defineHandler("get", "/clients/{clientId}/meetings", () => createPage(listBookedMeetings())),
    defineHandler("post", "/clients/{clientId}/meetings", ({ body }) =>
      addRecord(meetings, createMeeting(createInterval(body.start))),
    ),
    defineHandler("patch", "/clients/{clientId}/meetings/{meetingId}", ({ params, body }) =>
      updateMeeting(params.meetingId, createInterval(body.start)),
    ),
  ];
}
