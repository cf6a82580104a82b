import { defineRoute } from "../../http/route.ts";
import { getClientHome } from "./clientHome.ts";
import { getEducatorHome } from "./educatorHome.ts";
import { clientHomeSchema, educatorHomeSchema } from "./schemas.ts";

export const homeRoutes = [
  defineRoute({
    method: "get",
    path: "/home",
    role: "educator",
    summary: "Get the educator's Home: recent limit alerts, clients needing attention, first steps",
    response: educatorHomeSchema,
    handle: ({ context, user, language }) => getEducatorHome(context, user, language),
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/home",
    role: "user",
    summary: "Get a client's Home: today's expenses, limits, goals and open tasks",
    response: clientHomeSchema,
    handle: ({ context, client, language }) => getClientHome(context, client, language),
  }),
];
