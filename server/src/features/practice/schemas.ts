import { z } from "zod";
import { createOptionalTextSchema, dateSchema } from "../../http/fields.ts";

const MAX_RANGE_COUNT = 42;
const MAX_BLOCKED_DATE_COUNT = 366;

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const durationMinutesSchema = z.int().min(15).max(480);

export const captureTextSchema = z.object({
  headline: createOptionalTextSchema(100).describe(
    "Empty selects the default, as it does for `introduction`.",
  ),
  introduction: createOptionalTextSchema(600),
});

export const capturePageSchema = z
  .object({
    ...captureTextSchema.shape,
    url: z.string(),
    defaultHeadline: z.string(),
    defaultIntroduction: z.string(),
  })
  .meta({ id: "CapturePage" });
export type CapturePage = z.infer<typeof capturePageSchema>;

const weeklyRangeSchema = z
  .object({
    weekday: z.int().min(0).max(6).describe("0 is Sunday."),
    start: timeSchema,
    end: timeSchema,
  })
  .meta({ id: "WeeklyRange" });

const weeklyRangesSchema = z
  .array(weeklyRangeSchema)
  .max(MAX_RANGE_COUNT)
  .superRefine((ranges, context) => {
    ranges.forEach(({ weekday, start, end }, index) => {
      const overlapsEarlierRange = ranges
        .slice(0, index)
        .some((other) => other.weekday === weekday && other.start < end && start < other.end);
      if (end <= start)
        context.addIssue({ code: "custom", message: "end_before_start", path: [index] });
      else if (overlapsEarlierRange)
        context.addIssue({ code: "custom", message: "overlapping", path: [index] });
    });
  });

export const availabilityFieldsSchema = z.object({
  slotMinutes: durationMinutesSchema,
  location: createOptionalTextSchema(300).default(""),
  ranges: weeklyRangesSchema,
  blockedDates: z.array(dateSchema).max(MAX_BLOCKED_DATE_COUNT).default([]),
});

export const availabilitySchema = availabilityFieldsSchema
  .extend({ location: z.string(), blockedDates: z.array(z.iso.date()), bookingUrl: z.string() })
  .meta({ id: "Availability" });
export type Availability = z.infer<typeof availabilitySchema>;
