import type { calendar_v3 } from "@googleapis/calendar";
import type { Interval } from "../../utils/intervals.ts";
import {
  CalendarError,
  type CalendarEvent,
  type EventChange,
  type EventChanges,
} from "./CalendarProvider.ts";
import { convertEvents, eventPageSchema, freeBusySchema, getHttpStatus } from "./googleReplies.ts";

export type CalendarApi = calendar_v3.Calendar;

const CALENDAR_ID = "primary";
/** Prumo e-mails the attendee itself. */
const WRITE_PARAMETERS = { calendarId: CALENDAR_ID, sendUpdates: "none" };
const MAX_PAGE_SIZE = 2500;

export async function queryBusyTimes(
  api: CalendarApi,
  { start, end }: Interval,
): Promise<Interval[]> {
  const { data } = await api.freebusy.query({
    requestBody: {
      timeMin: start.toISOString(),
      timeMax: end.toISOString(),
      items: [{ id: CALENDAR_ID }],
    },
  });
  return freeBusySchema.parse(data).calendars.primary.busy;
}

export async function upsertEvent(api: CalendarApi, event: CalendarEvent): Promise<void> {
  const schedule = {
    status: "confirmed",
    start: { dateTime: event.start.toISOString() },
    end: { dateTime: event.end.toISOString() },
  };
  try {
    await api.events.insert({
      ...WRITE_PARAMETERS,
      requestBody: { ...schedule, id: event.id, summary: event.title, location: event.location },
    });
  } catch (error) {
    if (getHttpStatus(error) !== 409) throw error;
    // The id exists. Title and location stay, since the educator may have edited them.
    await api.events.patch({ ...WRITE_PARAMETERS, eventId: event.id, requestBody: schedule });
  }
}

export async function deleteEventIfPresent(api: CalendarApi, eventId: string): Promise<void> {
  try {
    await api.events.delete({ ...WRITE_PARAMETERS, eventId });
  } catch (error) {
    const status = getHttpStatus(error);
    if (status !== 404 && status !== 410) throw error;
  }
}

async function readEventPages(
  api: CalendarApi,
  syncToken: string | undefined,
): Promise<EventChanges> {
  const changes: EventChange[] = [];
  let pageToken: string | undefined;
  do {
    const { data } = await api.events.list({
      calendarId: CALENDAR_ID,
      showDeleted: true,
      maxResults: MAX_PAGE_SIZE,
      // Titles and guests of the educator's other events never reach the server.
      fields: "items(id,status,start,end),nextPageToken,nextSyncToken",
      syncToken,
      pageToken,
    });
    const page = eventPageSchema.parse(data);
    changes.push(...convertEvents(page.items));
    if (page.nextSyncToken) return { changes, syncToken: page.nextSyncToken };
    pageToken = page.nextPageToken;
  } while (pageToken);
  throw new CalendarError("unavailable", "Google's last page has no nextSyncToken");
}

/** Status 410 means that `syncToken` expired, and requires a full listing. */
export async function readEventChanges(
  api: CalendarApi,
  syncToken: string | null,
): Promise<EventChanges> {
  try {
    return await readEventPages(api, syncToken ?? undefined);
  } catch (error) {
    if (getHttpStatus(error) !== 410) throw error;
    return readEventPages(api, undefined);
  }
}
