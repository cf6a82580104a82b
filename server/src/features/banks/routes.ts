import { pageQuerySchema } from "../../http/pagination.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { defineRoute } from "../../http/route.ts";
import { HOUR_MS } from "../../utils/dates.ts";
import { startConnectSession } from "./connectSessions.ts";
import {
  connectionListSchema,
  connectionSchema,
  connectSessionSchema,
  newConnectSessionSchema,
} from "./schemas.ts";
import {
  deleteConnection,
  getConnection,
  listConnections,
  requestSync,
  revokeConnection,
} from "./service.ts";

const CONNECT_SESSIONS_PER_CLIENT: RateLimit = {
  name: "connect_session",
  maxCount: 20,
  windowMs: HOUR_MS,
};

export const bankRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/connections",
    role: "user",
    summary: "List bank connections with their accounts and balances",
    query: pageQuerySchema,
    response: connectionListSchema,
    handle: ({ context, client, query }) => listConnections(context, client.id, query),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/connect-sessions",
    role: "user",
    summary: "Get the address of the widget that connects or reconnects a bank",
    body: newConnectSessionSchema,
    response: connectSessionSchema,
    status: 201,
    async handle({ context, client, body }) {
      await consumeRateLimit(context, CONNECT_SESSIONS_PER_CLIENT, client.id);
      return { url: await startConnectSession(context, client.id, body) };
    },
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/connections/{connectionId}/sync",
    role: "user",
    summary: "Sync now, at most once an hour",
    response: connectionSchema,
    status: 202,
    async handle({ context, client, params }) {
      await requestSync(context, client.id, params.connectionId);
      return getConnection(context, client.id, params.connectionId);
    },
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/connections/{connectionId}/revocation",
    role: "user",
    summary: "Revoke the consent; accounts and transactions stay",
    response: connectionSchema,
    async handle({ context, client, params }) {
      await revokeConnection(context, client.id, params.connectionId);
      return getConnection(context, client.id, params.connectionId);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/connections/{connectionId}",
    role: "user",
    summary: "Revoke the consent and remove the connection; accounts and transactions stay",
    handle: ({ context, client, params }) =>
      deleteConnection(context, client.id, params.connectionId),
  }),
];
