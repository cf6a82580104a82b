import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { notifications } from "../../db/tables/notifications.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { sendPushJob } from "./jobs.ts";
import type { NotificationContent } from "./schemas.ts";

interface NewNotification {
  /** User ids. Null, the `userId` of a client with a pending invite, is skipped. */
  recipientIds: (string | null)[];
  /** The client it is about. Deleting the client deletes the notification. */
  clientId: string | null;
  subjectId: string;
  content: NotificationContent;
}

/** Stores a notification for each recipient and enqueues its push. Call it in the transaction of its cause. */
export async function createNotification(
  { db, clock, pushSender }: Context,
  { recipientIds, ...fields }: NewNotification,
): Promise<void> {
  const createdAt = clock.getCurrentTime();
  const rows = recipientIds.flatMap((userId) => (userId ? { ...fields, userId, createdAt } : []));
  if (rows.length === 0) return;
  const savedRows = await db.insert(notifications).values(rows).returning({ id: notifications.id });
  if (!pushSender) return;
  for (const { id } of savedRows) await enqueueJob(db, sendPushJob, { notificationId: id });
}

/** Call it when a subject is deleted or hidden, so that no notification opens a missing record. */
export async function deleteSubjectNotifications(db: Database, subjectId: string): Promise<void> {
  await db.delete(notifications).where(eq(notifications.subjectId, subjectId));
}
