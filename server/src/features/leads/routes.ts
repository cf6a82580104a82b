import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { deleteLead } from "../deletion/practiceRecords.ts";
import { consumeInviteLimits } from "../invites/service.ts";
import { getPractice, serializeCapturePage } from "../practice/service.ts";
import { listLeads, requireLead } from "./queries.ts";
import { leadListSchema, leadSchema, newLeadSchema } from "./schemas.ts";
import { convertLead, createLead, updateLead } from "./service.ts";

export const leadRoutes = [
  defineRoute({
    method: "get",
    path: "/leads",
    role: "educator",
    summary: "List leads by stage, most recently moved first",
    query: pageQuerySchema,
    response: leadListSchema,
    async handle({ context: { db, config }, user, query, language }) {
      const [page, practice] = await Promise.all([
        listLeads(db, user.id, query),
        getPractice(db, user.id),
      ]);
      return { ...page, capturePage: serializeCapturePage(config, practice, language) };
    },
  }),
  defineRoute({
    method: "post",
    path: "/leads",
    role: "educator",
    summary: "Add a lead",
    body: newLeadSchema,
    response: leadSchema,
    status: 201,
    handle: ({ context, user, creationId, body }) => createLead(context, user.id, creationId, body),
  }),
  defineRoute({
    method: "patch",
    path: "/leads/{leadId}",
    role: "educator",
    summary: "Edit a lead or move it to another stage",
    body: newLeadSchema.partial(),
    response: leadSchema,
    handle: ({ context, user, params, body }) => updateLead(context, user.id, params.leadId, body),
  }),
  defineRoute({
    method: "post",
    path: "/leads/{leadId}/conversion",
    role: "educator",
    summary: "Convert a lead to a client and e-mail the invite",
    response: leadSchema,
    async handle({ context, user, params }) {
      const lead = await requireLead(context.db, user.id, params.leadId);
      if (!lead.clientId) await consumeInviteLimits(context, user.id, lead.email);
      return convertLead(context, user.id, lead.id);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/leads/{leadId}",
    role: "educator",
    summary: "Delete a lead and its meetings",
    handle: ({ context, user, params }) => deleteLead(context, user.id, params.leadId),
  }),
];
