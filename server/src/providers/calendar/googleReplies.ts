import { z } from "zod";
import { CalendarError, type EventChange } from "./CalendarProvider.ts";

const dateTimeSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

/** A reply with status 200 can still report `errors`, and its empty `busy` does not mean free. */
export const freeBusySchema = z.object({
  calendars: z.object({
    primary: z.object({
      errors: z.array(z.unknown()).max(0).optional(),
      busy: z.array(z.object({ start: dateTimeSchema, end: dateTimeSchema })).default([]),
    }),
  }),
});

const eventTimeSchema = z.object({ dateTime: dateTimeSchema.optional() }).optional();

/** Only `id` is guaranteed for a deleted event. */
const eventSchema = z.object({
  id: z.string(),
  status: z.string().optional(),
  start: eventTimeSchema,
  end: eventTimeSchema,
});

export const eventPageSchema = z.object({
  items: z.array(eventSchema).default([]),
  nextPageToken: z.string().optional(),
  nextSyncToken: z.string().optional(),
});

/** Skips all-day events, which have no `dateTime`. */
export function convertEvents(events: z.infer<typeof eventSchema>[]): EventChange[] {
  return events.flatMap(({ id, status, start, end }): EventChange[] => {
    if (status === "cancelled") return [{ eventId: id, interval: null }];
    if (!start?.dateTime || !end?.dateTime) return [];
    return [{ eventId: id, interval: { start: start.dateTime, end: end.dateTime } }];
  });
}

const failureSchema = z.object({ status: z.int() });
const oauthFailureSchema = z.object({
  response: z.object({ data: z.object({ error: z.string() }) }),
});

export function getHttpStatus(error: unknown): number | undefined {
  return failureSchema.safeParse(error).data?.status;
}

export function getOAuthErrorCode(error: unknown): string | undefined {
  return oauthFailureSchema.safeParse(error).data?.response.data.error;
}

/** Drops the SDK's error, whose message can contain a URL with a token. */
export function translateGoogleError(error: unknown): CalendarError {
  if (error instanceof CalendarError) return error;
  if (getOAuthErrorCode(error) === "invalid_grant")
    return new CalendarError("grant_invalid", "Google returned invalid_grant");
  if (error instanceof z.ZodError) {
    return new CalendarError(
      "unavailable",
      `Google's reply is invalid at "${error.issues[0]?.path.join(".")}"`,
    );
  }
  return new CalendarError(
    "unavailable",
    `Google request failed with status ${getHttpStatus(error) ?? "none"}`,
  );
}
