import type { Context } from "../../context.ts";
import { requireClientAccess } from "../../http/access.ts";
import { createValidationError } from "../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { defineRoute } from "../../http/route.ts";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "../../utils/dates.ts";
import { getInstant, type Interval } from "../../utils/intervals.ts";
import { requireLead } from "../leads/queries.ts";
import { getCalendarWeek } from "./agenda.ts";
import { requireOwnMeeting } from "./queries.ts";
import {
  calendarQuerySchema,
  calendarWeekSchema,
  meetingSchema,
  meetingTimeSchema,
  newMeetingSchema,
  type MeetingTime,
} from "./schemas.ts";
import { cancelMeeting, createMeeting, rescheduleMeeting } from "./service.ts";

/** Each change sends an e-mail. */
const CHANGES_PER_EDUCATOR: RateLimit = {
  name: "meeting_educator",
  maxCount: 120,
  windowMs: HOUR_MS,
};

function requireFutureInterval(
  { clock }: Context,
  { date, time, durationMinutes }: MeetingTime,
  timeZone: string,
): Interval {
  const start = getInstant(date, time, timeZone);
  if (start < clock.getCurrentTime()) throw createValidationError({ time: "in_past" });
  return { start, end: addMilliseconds(start, durationMinutes * MINUTE_MS) };
}

export const meetingRoutes = [
  defineRoute({
    method: "get",
    path: "/calendar",
    role: "educator",
    summary: "Get 7 days of meetings and busy times",
    query: calendarQuerySchema,
    response: calendarWeekSchema,
    handle: ({ context, user, query }) => getCalendarWeek(context, user, query.startDate),
  }),
  defineRoute({
    method: "post",
    path: "/meetings",
    role: "educator",
    summary: "Create a meeting with a client or a lead, inside or outside the availability",
    body: newMeetingSchema,
    response: meetingSchema,
    status: 201,
    async handle({ context, user, creationId, body }) {
      const { clientId, leadId } = body;
      if (clientId) await requireClientAccess(context.db, user, clientId);
      if (leadId) await requireLead(context.db, user.id, leadId);
      const interval = requireFutureInterval(context, body, user.timeZone);
      await consumeRateLimit(context, CHANGES_PER_EDUCATOR, user.id);
      return createMeeting(
        context,
        {
          ...interval,
          id: creationId,
          educatorId: user.id,
          clientId,
          leadId,
          language: user.language,
        },
        "educator",
      );
    },
  }),
  defineRoute({
    method: "patch",
    path: "/meetings/{meetingId}",
    role: "educator",
    summary: "Reschedule a meeting",
    body: meetingTimeSchema,
    response: meetingSchema,
    async handle({ context, user, params, body }) {
      const meeting = await requireOwnMeeting(context.db, user, params.meetingId);
      await consumeRateLimit(context, CHANGES_PER_EDUCATOR, user.id);
      return rescheduleMeeting(
        context,
        meeting,
        requireFutureInterval(context, body, user.timeZone),
        "educator",
      );
    },
  }),
  defineRoute({
    method: "post",
    path: "/meetings/{meetingId}/cancellation",
    role: "user",
    summary: "Cancel a meeting, as its educator or its client",
    response: meetingSchema,
    async handle({ context, user, params }) {
      const meeting = await requireOwnMeeting(context.db, user, params.meetingId);
      return cancelMeeting(context, meeting, user.role === "educator" ? "educator" : "attendee");
    },
  }),
];
