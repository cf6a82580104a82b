import { pageQuerySchema } from "../../http/pagination.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { defineRoute } from "../../http/route.ts";
import { MINUTE_MS } from "../../utils/dates.ts";
import { createPdfLink, getLinkedPdf, getPdf } from "./files.ts";
import { getPlan, listPlanMonths, listPlans } from "./queries.ts";
import {
  createdTasksSchema,
  newPlanSchema,
  pdfLinkSchema,
  planChangesSchema,
  planListSchema,
  planSchema,
  planTasksSchema,
} from "./schemas.ts";
import {
  addActionsAsTasks,
  createPlan,
  deletePlan,
  editPlan,
  releasePlan,
  retryPlan,
  withdrawPlan,
} from "./service.ts";

const RENDERS_PER_EDUCATOR: RateLimit = { name: "plan_render", maxCount: 30, windowMs: MINUTE_MS };

export const planRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/plans",
    role: "user",
    summary: "List plans, latest month first; a client gets only released ones",
    query: pageQuerySchema,
    response: planListSchema,
    handle: async ({ context, user, client, query }) => ({
      ...(await listPlans(context.db, client, user.role, query)),
      months: await listPlanMonths(context, client),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/plans",
    role: "educator",
    summary: "Start generating the plan for a month with at least 10 transactions",
    body: newPlanSchema,
    response: planSchema,
    status: 201,
    async handle({ context, user, client, creationId, body, language }) {
      await consumeRateLimit(context, RENDERS_PER_EDUCATOR, user.id);
      await createPlan(context, client.id, creationId, { language, ...body });
      return getPlan(context.db, client, creationId, user.role, language);
    },
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/plans/{planId}",
    role: "user",
    summary: "Get a plan",
    response: planSchema,
    handle: ({ context, user, client, params, language }) =>
      getPlan(context.db, client, params.planId, user.role, language),
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/plans/{planId}",
    role: "educator",
    summary: "Edit the summary or the actions, and render the PDF again",
    body: planChangesSchema,
    response: planSchema,
    async handle({ context, user, client, params, body, language }) {
      await consumeRateLimit(context, RENDERS_PER_EDUCATOR, user.id);
      await editPlan(context, client, params.planId, body);
      return getPlan(context.db, client, params.planId, user.role, language);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/plans/{planId}",
    role: "educator",
    summary: "Delete a plan; its tasks stay",
    handle: ({ context, client, params }) => deletePlan(context, client.id, params.planId),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/plans/{planId}/retry",
    role: "educator",
    summary: "Generate a failed plan again",
    handle: ({ context, client, params }) => retryPlan(context, client.id, params.planId),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/plans/{planId}/tasks",
    role: "educator",
    summary: "Add actions as tasks, skipping those already added",
    body: planTasksSchema,
    response: createdTasksSchema,
    handle: async ({ context, client, params, body }) => ({
      createdCount: await addActionsAsTasks(context, client, params.planId, body),
    }),
  }),
  defineRoute({
    method: "put",
    path: "/clients/{clientId}/plans/{planId}/release",
    role: "educator",
    summary: "Release a plan to the client and notify them",
    handle: ({ context, client, params }) => releasePlan(context, client, params.planId),
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/plans/{planId}/release",
    role: "educator",
    summary: "Hide a released plan from the client",
    handle: ({ context, client, params }) => withdrawPlan(context, client.id, params.planId),
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/plans/{planId}/pdf",
    role: "user",
    summary: "Download a plan's PDF",
    download: "application/pdf",
    handle: ({ context, user, client, params }) =>
      getPdf(context.db, client, params.planId, user.role),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/plans/{planId}/pdf-link",
    role: "user",
    summary: "Get an address that opens the PDF for 5 minutes without headers",
    response: pdfLinkSchema,
    handle: ({ context, user, client, params }) =>
      createPdfLink(context, client.id, params.planId, user.role),
  }),
  defineRoute({
    method: "get",
    path: "/plan-files/{token}",
    role: "public",
    summary: "Open a plan's PDF by its link",
    download: "application/pdf",
    handle: ({ context, params }) => getLinkedPdf(context, params.token),
  }),
];
