import { z } from "zod";
import { meetingStatus } from "../../db/tables/meetings.ts";
import { dateSchema, idSchema, instantSchema } from "../../http/fields.ts";
import { calendarConnectionSchema } from "../calendarSync/schemas.ts";
import { availabilitySchema, durationMinutesSchema, timeSchema } from "../practice/schemas.ts";

export const intervalSchema = z
  .object({ start: instantSchema, end: instantSchema })
  .meta({ id: "Interval" });

export const meetingSchema = z
  .object({
    id: idSchema,
    clientId: idSchema.nullable(),
    leadId: idSchema.nullable().describe("Exactly one of `clientId` and `leadId` is set."),
    attendeeName: z.string(),
    ...intervalSchema.shape,
    status: z.enum(meetingStatus.enumValues),
    location: z.string().describe("An address or a video call link; may be empty."),
  })
  .meta({ id: "Meeting" });

export const todayMeetingSchema = z
  .object({
    ...meetingSchema.shape,
    hasRecentPlan: z.boolean().describe("A plan was generated for the client in the last 14 days."),
  })
  .meta({ id: "TodayMeeting" });
export type TodayMeeting = z.infer<typeof todayMeetingSchema>;

export const meetingTimeSchema = z.object({
  date: dateSchema,
  time: timeSchema.describe("In the educator's time zone."),
  durationMinutes: durationMinutesSchema,
});
export type MeetingTime = z.infer<typeof meetingTimeSchema>;

export const newMeetingSchema = meetingTimeSchema
  .extend({ clientId: idSchema.optional(), leadId: idSchema.optional() })
  .refine(({ clientId, leadId }) => (clientId === undefined) !== (leadId === undefined), {
    path: ["clientId"],
  });

export const calendarQuerySchema = z.object({ startDate: dateSchema });

export const calendarWeekSchema = z
  .object({
    meetings: z.array(meetingSchema),
    busyTimes: z
      .array(intervalSchema)
      .nullable()
      .describe("Google's busy times outside meetings; null when they cannot be read."),
    connection: calendarConnectionSchema,
    availability: availabilitySchema,
  })
  .meta({ id: "CalendarWeek" });
export type CalendarWeek = z.infer<typeof calendarWeekSchema>;
