import type { Context } from "../../context.ts";
import type { NotificationContent } from "../notifications/schemas.ts";
import { createNotification } from "../notifications/service.ts";
import type { MeetingRecord } from "./queries.ts";

export type MeetingNoticeType = Extract<NotificationContent["type"], `meeting_${string}`>;

export function notifyAboutMeeting(
  context: Context,
  recipientId: string | null,
  { id, clientId, attendeeName, start }: MeetingRecord,
  type: MeetingNoticeType,
): Promise<void> {
  return createNotification(context, {
    recipientIds: [recipientId],
    clientId,
    subjectId: id,
    content: { type, attendeeName, start: start.toISOString() },
  });
}
