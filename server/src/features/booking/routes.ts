import { createPageSchema, pageQuerySchema, slicePage } from "../../http/pagination.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { defineRoute } from "../../http/route.ts";
import { HOUR_MS } from "../../utils/dates.ts";
import { formatTimeZone } from "../meetings/formatting.ts";
import { listUpcomingMeetings, requireOwnMeeting } from "../meetings/queries.ts";
import { meetingSchema } from "../meetings/schemas.ts";
import { getPractice } from "../practice/service.ts";
import { bookingOptionsSchema, slotChoiceSchema } from "./schemas.ts";
import { bookSlot, listBookingDays, moveMeetingToSlot } from "./service.ts";

const BOOKINGS_PER_CLIENT: RateLimit = { name: "booking_client", maxCount: 10, windowMs: HOUR_MS };

export const bookingRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/slots",
    role: "user",
    summary: "List the educator's free slots, 1 to 30 days ahead",
    response: bookingOptionsSchema,
    async handle({ context, client, language }) {
      const practice = await getPractice(context.db, client.educatorId);
      const days = await listBookingDays(context, practice);
      return {
        ...practice,
        timeZoneName: formatTimeZone(context.clock.getCurrentTime(), language, practice.timeZone),
        days: days && days.filter((day) => day.slots.length > 0),
      };
    },
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/meetings",
    role: "user",
    summary: "List a client's upcoming meetings",
    query: pageQuerySchema,
    response: createPageSchema(meetingSchema),
    handle: async ({ context, client, query }) =>
      slicePage(await listUpcomingMeetings(context, client), query),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/meetings",
    role: "client",
    summary: "Book a free slot",
    body: slotChoiceSchema,
    response: meetingSchema,
    status: 201,
    async handle({ context, client, creationId, body, language }) {
      await consumeRateLimit(context, BOOKINGS_PER_CLIENT, client.id);
      const practice = await getPractice(context.db, client.educatorId);
      return bookSlot(context, practice, {
        id: creationId,
        start: body.start,
        language,
        attendee: { clientId: client.id },
      });
    },
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/meetings/{meetingId}",
    role: "client",
    summary: "Move a meeting to a free slot",
    body: slotChoiceSchema,
    response: meetingSchema,
    async handle({ context, user, params, body }) {
      const meeting = await requireOwnMeeting(context.db, user, params.meetingId);
      return moveMeetingToSlot(
        context,
        await getPractice(context.db, meeting.educatorId),
        meeting,
        body.start,
      );
    },
  }),
];
