import { z } from "zod";
import { createTextSchema, instantSchema } from "../../http/fields.ts";

export const calendarConnectionSchema = z
  .object({
    status: z
      .enum(["off", "unlinked", "linked", "relink_required"])
      .describe("`off`: the server has no Google credentials."),
    lastSyncAt: instantSchema.nullable(),
  })
  .meta({ id: "CalendarConnection" });
export type CalendarConnection = z.infer<typeof calendarConnectionSchema>;

export const newAuthorizationSchema = z.object({
  returnUrl: createTextSchema(200)
    .optional()
    .describe(
      "With a `prumo://` link the flow returns to the app; otherwise it ends on a web page.",
    ),
});

export const authorizationSchema = z.object({ url: z.string() });

export const linkResultSchema = z.enum([
  "linked",
  "cancelled",
  "scope_missing",
  "expired",
  "failed",
]);
export type LinkResult = z.infer<typeof linkResultSchema>;
