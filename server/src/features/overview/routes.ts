import { defineRoute } from "../../http/route.ts";
import { overviewQuerySchema, overviewSchema } from "./schemas.ts";
import { getOverview } from "./service.ts";

export const overviewRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/overview",
    role: "user",
    summary: "Get a month's totals, the 12-month trend and spending by category",
    query: overviewQuerySchema,
    response: overviewSchema,
    handle: ({ context, client, query, language }) =>
      getOverview(context, client, query.month, language),
  }),
];
