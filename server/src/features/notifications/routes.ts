import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import {
  deleteNotification,
  getNotification,
  listNotifications,
  markAllRead,
  setReadState,
} from "./inbox.ts";
import { deletePushToken, savePushToken } from "./pushTokens.ts";
import {
  notificationChangesSchema,
  notificationPageSchema,
  notificationSchema,
  pushTokenSchema,
} from "./schemas.ts";

export const notificationRoutes = [
  defineRoute({
    method: "get",
    path: "/notifications",
    role: "user",
    summary: "List the user's notifications, newest first",
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: ({ context, user, query, language }) =>
      listNotifications(context.db, user, query, language),
  }),
  defineRoute({
    method: "get",
    path: "/notifications/{notificationId}",
    role: "user",
    summary: "Get the notification behind a tapped push",
    response: notificationSchema,
    handle: ({ context, user, params, language }) =>
      getNotification(context.db, user, params.notificationId, language),
  }),
  defineRoute({
    method: "post",
    path: "/notifications/read",
    role: "user",
    summary: "Mark all notifications as read",
    handle: ({ context, user }) => markAllRead(context.db, user.id),
  }),
  defineRoute({
    method: "patch",
    path: "/notifications/{notificationId}",
    role: "user",
    summary: "Mark a notification as read or unread",
    body: notificationChangesSchema,
    handle: ({ context, user, params, body }) =>
      setReadState(context.db, user.id, params.notificationId, body.isRead),
  }),
  defineRoute({
    method: "delete",
    path: "/notifications/{notificationId}",
    role: "user",
    summary: "Delete a notification",
    handle: ({ context, user, params }) =>
      deleteNotification(context.db, user.id, params.notificationId),
  }),
  defineRoute({
    method: "put",
    path: "/sessions/current/push-token",
    role: "user",
    summary: "Register this device for push until the session ends",
    body: pushTokenSchema,
    handle: ({ context, user, body }) => savePushToken(context.db, user.sessionId, body),
  }),
  defineRoute({
    method: "delete",
    path: "/sessions/current/push-token",
    role: "user",
    summary: "Stop push to this device",
    handle: ({ context, user }) => deletePushToken(context.db, user.sessionId),
  }),
];
