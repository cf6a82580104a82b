import { createPageSchema, pageQuerySchema, slicePage } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { accountSchema, newAccountSchema } from "./schemas.ts";
import {
  createAccount,
  deleteAccount,
  getAccount,
  listAccounts,
  updateAccount,
} from "./service.ts";

export const accountRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/accounts",
    role: "user",
    summary: "List accounts with their latest balance",
    query: pageQuerySchema,
    response: createPageSchema(accountSchema),
    handle: async ({ context, client, query }) =>
      slicePage(await listAccounts(context.db, client.id), query),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/accounts",
    role: "user",
    summary: "Add an account",
    body: newAccountSchema,
    response: accountSchema,
    status: 201,
    async handle({ context, client, creationId, body }) {
      await createAccount(context, client.id, creationId, body);
      return getAccount(context.db, client.id, creationId);
    },
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/accounts/{accountId}",
    role: "user",
    summary: "Rename an account or change its type",
    body: newAccountSchema.partial(),
    response: accountSchema,
    async handle({ context, client, params, body }) {
      await updateAccount(context, client, params.accountId, body);
      return getAccount(context.db, client.id, params.accountId);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/accounts/{accountId}",
    role: "user",
    summary: "Delete an account and its transactions",
    handle: ({ context, client, params }) => deleteAccount(context, client, params.accountId),
  }),
];
