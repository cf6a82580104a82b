import { z } from "zod";
import { createTextSchema, idSchema, instantSchema, monthSchema } from "../../http/fields.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { PUSH_PLATFORMS } from "../../providers/push/PushSender.ts";
import { categorySchema } from "../categories/schemas.ts";

/** One entry per type. The compiler then requires its push text in `locales/<language>/notifications.json`. */
export const notificationContentSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("limit_exceeded"),
    categoryId: idSchema,
    month: monthSchema,
    monthlyCents: z.int(),
    spentCents: z.int(),
    overCents: z.int(),
  }),
  z.object({ type: z.literal("sale_received"), amountCents: z.int() }),
  z.object({ type: z.literal("renewal_failed"), amountCents: z.int() }),
  z.object({ type: z.literal("charge_created"), amountCents: z.int() }),
  z.object({ type: z.literal("plan_released"), month: monthSchema }),
  z.object({ type: z.literal("bank_reconnect_required"), institution: z.string() }),
  z.object({ type: z.literal("lead_captured"), leadName: z.string() }),
  z.object({
    type: z.enum([
      "meeting_booked",
      "meeting_rescheduled",
      "meeting_cancelled",
      "meeting_move_reverted",
    ]),
    attendeeName: z.string(),
    start: z.iso.datetime(),
  }),
  z.object({ type: z.literal("calendar_relink_required") }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = z
  .object({
    id: idSchema,
    subjectId: idSchema.describe("The record that a tap opens: a limit, a plan, a connection."),
    clientId: idSchema.nullable(),
    clientName: z.string().nullable(),
    category: categorySchema.optional().describe("Present when the type has a `categoryId`."),
    isRead: z.boolean(),
    createdAt: instantSchema,
  })
  .and(notificationContentSchema)
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const notificationChangesSchema = z.object({ isRead: z.boolean() });

export const pushTokenSchema = z.object({
  token: createTextSchema(500),
  platform: z.enum(PUSH_PLATFORMS),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
