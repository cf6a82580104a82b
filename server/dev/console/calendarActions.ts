import type { Router } from "express";
import { z } from "zod";
import { importEventsJob } from "../../src/features/calendarSync/eventImport.ts";
import { timeSchema } from "../../src/features/practice/schemas.ts";
import { findUserByEmail, type User } from "../../src/features/users/service.ts";
import { enqueueJob } from "../../src/jobs/job.ts";
import { addMilliseconds, HOUR_MS } from "../../src/utils/dates.ts";
import { getInstant, type Interval } from "../../src/utils/intervals.ts";
import type { DevContext } from "../devContext.ts";
import type { FakeCalendar } from "../fakes/FakeCalendar.ts";

type CalendarAction = (
  calendar: FakeCalendar,
  educator: User,
  form: Record<string, unknown>,
) => Promise<void>;

const timeFormSchema = z.object({ date: z.iso.date(), time: timeSchema });

function parseFormInterval(form: unknown, timeZone: string, durationMs: number): Interval {
  const { date, time } = timeFormSchema.parse(form);
  const start = getInstant(date, time, timeZone);
  return { start, end: addMilliseconds(start, durationMs) };
}

const moveEvent: CalendarAction = async (calendar, { email, timeZone }, form) => {
  const event = (await calendar.listEvents(email)).find(({ id }) => id === form.eventId);
  if (!event) return;
  await calendar.putEvent(email, {
    ...event,
    ...parseFormInterval(form, timeZone, event.end.getTime() - event.start.getTime()),
  });
};

const ACTIONS = new Map<string, CalendarAction>([
  [
    "add-busy-time",
    (calendar, { email, timeZone }, form) =>
      calendar.addBusyTime(email, parseFormInterval(form, timeZone, HOUR_MS)),
  ],
  ["move-event", moveEvent],
  [
    "delete-event",
    (calendar, { email }, form) => calendar.removeEvent(email, String(form.eventId)),
  ],
  ["revoke-access", (calendar, { email }) => calendar.revokeAccess(email)],
  ["go-offline", (calendar, { email }) => calendar.setOffline(email, true)],
  ["recover", (calendar, { email }) => calendar.setOffline(email, false)],
]);

export function addCalendarActionRoutes(router: Router, { db, calendar }: DevContext): void {
  router.post("/calendars/:email/:action", async (request, response, next) => {
    const educator = await findUserByEmail(db, request.params.email);
    const applyAction = ACTIONS.get(request.params.action);
    if (!educator || !applyAction) return next();
    await applyAction(calendar, educator, request.body ?? {});
    await enqueueJob(db, importEventsJob, { educatorId: educator.id }, { key: educator.id });
    response.redirect(303, "/dev");
  });
}
