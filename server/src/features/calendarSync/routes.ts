import { defineRoute } from "../../http/route.ts";
import { APP_URL } from "../../website/links.ts";
import { getConnectionStatus } from "./connection.ts";
import { startAuthorization } from "./linking.ts";
import {
  authorizationSchema,
  calendarConnectionSchema,
  newAuthorizationSchema,
} from "./schemas.ts";
import { unlinkCalendar } from "./unlinking.ts";

export const calendarSyncRoutes = [
  defineRoute({
    method: "get",
    path: "/calendar/connection",
    role: "educator",
    summary: "Get the state of the Google Calendar link",
    response: calendarConnectionSchema,
    handle: ({ context, user }) => getConnectionStatus(context, user.id),
  }),
  defineRoute({
    method: "post",
    path: "/calendar/authorizations",
    role: "educator",
    summary: "Get the address of Google's consent page",
    body: newAuthorizationSchema,
    response: authorizationSchema,
    status: 201,
    handle: async ({ context, user, body: { returnUrl = "" } }) => ({
      url: await startAuthorization(context, user, returnUrl.startsWith(APP_URL)),
    }),
  }),
  defineRoute({
    method: "delete",
    path: "/calendar/connection",
    role: "educator",
    summary: "Unlink Google Calendar; meetings stay in Prumo",
    handle: ({ context, user }) => unlinkCalendar(context, user.id),
  }),
];
