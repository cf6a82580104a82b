import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { createDeviceToken, exchangeDeviceToken, revokeDeviceToken } from "./deviceTokens.ts";
import { sessionSchema } from "./schemas.ts";

const deviceTokenSchema = z.object({ deviceToken: z.string().max(200) });

export const deviceRoutes = [
  defineRoute({
    method: "post",
    path: "/device-tokens",
    role: "user",
    summary: "Create a token for fingerprint sign-in",
    response: deviceTokenSchema,
    status: 201,
    handle: async ({ context, user }) => ({
      deviceToken: await createDeviceToken(context, user.id),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/device-tokens/exchange",
    role: "public",
    summary: "Sign in with a device token",
    body: deviceTokenSchema,
    response: sessionSchema,
    status: 201,
    handle: ({ context, body }) => exchangeDeviceToken(context, body.deviceToken),
  }),
  defineRoute({
    method: "post",
    path: "/device-tokens/revocation",
    role: "public",
    summary: "Revoke a device token",
    body: deviceTokenSchema,
    handle: ({ context, body }) => revokeDeviceToken(context.db, body.deviceToken),
  }),
];
