import { defineRoute } from "../../http/route.ts";
import { credentialsSchema, currentUserSchema, sessionSchema } from "./schemas.ts";
import { createSession, deleteSession, verifyCredentials } from "./service.ts";

export const sessionRoutes = [
  defineRoute({
    method: "post",
    path: "/sessions",
    role: "public",
    summary: "Sign in with e-mail and password",
    body: credentialsSchema,
    response: sessionSchema,
    status: 201,
    async handle({ context, body, ipAddress }) {
      const user = await verifyCredentials(context, body, ipAddress);
      return createSession(context, user.id);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/sessions/current",
    role: "user",
    summary: "Sign out",
    handle: ({ context, user }) => deleteSession(context.db, user.sessionId),
  }),
  defineRoute({
    method: "get",
    path: "/me",
    role: "user",
    summary: "Get the signed-in user and the available integrations",
    response: currentUserSchema,
    handle: async ({ context, user }) => ({
      ...user,
      integrations: {
        openFinance: context.openFinance !== null,
        billing: context.billing !== null,
        push: context.pushSender !== null,
        calendar: context.calendar !== null,
      },
    }),
  }),
];
