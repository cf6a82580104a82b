import { eq, inArray } from "drizzle-orm";
import { clients } from "../../db/tables/clients.ts";
import { notifications, pushTokens } from "../../db/tables/notifications.ts";
import { users } from "../../db/tables/users.ts";
import type { Job } from "../../jobs/job.ts";
import { getTranslator } from "../../locales/translator.ts";
import type { PushMessage } from "../../providers/push/PushSender.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { serializeNotification } from "./inbox.ts";
import { listPushTokens } from "./pushTokens.ts";
import type { Notification } from "./schemas.ts";

/** The text appears on a locked screen, so it names no amounts. `body_client` overrides `body` for a client. */
function createPushContent(
  notification: Notification,
  recipient: typeof users.$inferSelect,
): Pick<PushMessage, "title" | "body" | "data"> {
  const t = getTranslator(recipient.language);
  const { id, type, clientId, subjectId } = notification;
  const bodyKey = `notifications.${type}.body` as const;
  return {
    title: t(`notifications.${type}.title`),
    body: t(`${bodyKey}_${recipient.role}`, {
      replace: notification,
      defaultValue: t(bodyKey, { skipInterpolation: true }),
    }),
    data: { notificationId: id, type, clientId, subjectId },
  };
}

export const sendPushJob: Job<{ notificationId: string }> = {
  name: "send_push",
  maxAttempts: 8,
  async run(context, { notificationId }) {
    const { db, pushSender } = context;
    const [row] = await db
      .select({ notification: notifications, recipient: users, client: clients })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .leftJoin(clients, eq(clients.id, notifications.clientId))
      .where(eq(notifications.id, notificationId));
    if (!row || !pushSender) return;
    const { notification, recipient, client } = row;
    const devices = await listPushTokens(context, recipient.id);
    if (devices.length === 0) return;

    const catalog = await loadCategoryCatalog(
      db,
      client?.educatorId ?? recipient.id,
      recipient.language,
    );
    const content = createPushContent(
      serializeNotification({ ...notification, clientName: client?.name ?? null }, catalog),
      recipient,
    );
    const { invalidTokens } = await pushSender.sendMessages(
      devices.map((device) => ({ ...device, ...content })),
    );
    await db.delete(pushTokens).where(inArray(pushTokens.token, invalidTokens));
  },
};
