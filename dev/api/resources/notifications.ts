import type { Schema } from "@/services/api";
import {
  createPage,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  type Handler,
} from "../handler";
import { CATEGORIES } from "./categories";

type Notification = Schema<"Notification">;

/** A limit alert, unless `fields` holds another type with its content. */
export function createNotification(fields: Partial<Notification> = {}): Notification {
  const limitAlert: Notification = {
    id: generateId(),
    subjectId: generateId(),
    clientId: generateId(),
    clientName: "Ana Ribeiro",
    isRead: false,
    createdAt: "2026-10-28T14:00:00Z",
    type: "limit_exceeded",
    category: CATEGORIES.food,
    categoryId: CATEGORIES.food.id,
    month: "2026-10",
    monthlyCents: 50_000,
    spentCents: 52_000,
    overCents: 2000,
  };
  return Object.assign(limitAlert, fields);
}

export function createNotificationState(): { notifications: Notification[] } {
  return { notifications: [] };
}

export function createNotificationHandlers({
  notifications,
}: {
  notifications: Notification[];
}): Handler[] {
  const itemPath = "/notifications/{notificationId}";
  return [
    defineHandler("get", "/notifications", () => ({
      ...createPage(notifications),
      unreadCount: notifications.filter((notification) => !notification.isRead).length,
    })),
    defineHandler("post", "/notifications/read", () => {
      for (const notification of notifications) notification.isRead = true;
    }),
    defineHandler("get", itemPath, ({ params }) =>
      findRecord(notifications, params.notificationId),
    ),
    defineHandler("patch", itemPath, ({ params, body }) => {
      findRecord(notifications, params.notificationId).isRead = body.isRead;
    }),
    defineHandler("delete", itemPath, ({ params }) =>
      removeRecord(notifications, params.notificationId),
    ),
    defineHandler("put", "/sessions/current/push-token", () => {}),
  ];
}
