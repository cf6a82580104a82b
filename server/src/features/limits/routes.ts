import { monthPageQuerySchema } from "../../http/monthQuery.ts";
import { defineRoute } from "../../http/route.ts";
import { getLimit, getLimitList } from "./queries.ts";
import { limitChangesSchema, limitListSchema, limitSchema, newLimitSchema } from "./schemas.ts";
import { changeLimitAmount, createLimit, deleteLimit } from "./service.ts";

export const limitRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/limits",
    role: "user",
    summary: "List a month's limits, exceeded ones first, with totals and suggested amounts",
    query: monthPageQuerySchema,
    response: limitListSchema,
    handle: ({ context, client, query, language }) =>
      getLimitList(context, client, query, language),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/limits",
    role: "educator",
    summary: "Add a limit for an expense category",
    body: newLimitSchema,
    response: limitSchema,
    status: 201,
    async handle({ context, client, creationId, body, language }) {
      await createLimit(context, client, creationId, body);
      return getLimit(context, client, creationId, language);
    },
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/limits/{limitId}",
    role: "educator",
    summary: "Change a limit's amount from the current month on",
    body: limitChangesSchema,
    response: limitSchema,
    async handle({ context, client, params, body, language }) {
      await changeLimitAmount(context, client, params.limitId, body.monthlyCents);
      return getLimit(context, client, params.limitId, language);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/limits/{limitId}",
    role: "educator",
    summary: "Delete a limit and its alerts",
    handle: ({ context, client, params }) => deleteLimit(context, client.id, params.limitId),
  }),
];
