import { HttpError } from "../../http/errors.ts";
import { defineRoute } from "../../http/route.ts";
import { consumeInviteLimits, sendInvite } from "../invites/service.ts";
import {
  clientListQuerySchema,
  clientListSchema,
  clientSchema,
  newClientSchema,
} from "./schemas.ts";
import { createClient, serializeClient, updateClient } from "./service.ts";
import { searchClients } from "./summaries.ts";

export const clientRoutes = [
  defineRoute({
    method: "get",
    path: "/clients",
    role: "educator",
    summary: "List clients with this month's balance",
    query: clientListQuerySchema,
    response: clientListSchema,
    handle: ({ context, user, query }) => searchClients(context, user, query),
  }),
  defineRoute({
    method: "post",
    path: "/clients",
    role: "educator",
    summary: "Add a client and e-mail the invite",
    body: newClientSchema,
    response: clientSchema,
    status: 201,
    async handle({ context, user, creationId, body }) {
      await consumeInviteLimits(context, user.id, body.email);
      return serializeClient(await createClient(context, user.id, creationId, body));
    },
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}",
    role: "user",
    summary: "Get a client",
    response: clientSchema,
    handle: async ({ client }) => serializeClient(client),
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}",
    role: "educator",
    summary: "Edit a client",
    body: newClientSchema.partial(),
    response: clientSchema,
    async handle({ context, user, client, body }) {
      if (body.email && body.email !== client.email)
        await consumeInviteLimits(context, user.id, body.email);
      return serializeClient(await updateClient(context, client, body));
    },
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/invite",
    role: "educator",
    summary: "Resend the invite and revoke earlier links",
    async handle({ context, user, client }) {
      if (client.userId) throw new HttpError("invalid_state", "inviteStatus is active");
      await consumeInviteLimits(context, user.id, client.email);
      await sendInvite(context.db, client.id);
    },
  }),
];
