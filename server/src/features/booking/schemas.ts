import { z } from "zod";
import { intervalSchema } from "../meetings/schemas.ts";

export const slotChoiceSchema = z.object({
  start: z.iso.datetime({ offset: true }).transform((text) => new Date(text)),
});

const bookingDaySchema = z
  .object({ date: z.iso.date(), slots: z.array(intervalSchema) })
  .meta({ id: "BookingDay" });

export const bookingOptionsSchema = z
  .object({
    slug: z.string().describe("The last segment of the educator's booking link."),
    slotMinutes: z.int(),
    timeZoneName: z.string(),
    days: z
      .array(bookingDaySchema)
      .nullable()
      .describe("The days with free slots; null when Google's busy times cannot be read."),
  })
  .meta({ id: "BookingOptions" });
