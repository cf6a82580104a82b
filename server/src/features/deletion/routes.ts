import { defineRoute } from "../../http/route.ts";
import { deleteClient } from "./service.ts";

export const deletionRoutes = [
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}",
    role: "educator",
    summary: "Delete a client and all of their records",
    handle: ({ context, client }) => deleteClient(context, client.id),
  }),
];
