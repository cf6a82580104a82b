import type { Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  type Handler,
} from "../handler";

type Plan = Schema<"Plan">;
type PlanAction = Schema<"PlanAction">;

export function createPlanAction(
  fields: Pick<PlanAction, "title"> & Partial<PlanAction>,
): PlanAction {
  return { id: generateId(), detail: "", monthlyEffectCents: 0, isTask: false, ...fields };
}

export function createPlan(fields: Partial<Plan> = {}): Plan {
  const {
    actions = [
      "Pay off the overdraft first",
      "Bring Food back to R$ 500,00",
      "Review 2 subscriptions",
    ].map((title) => createPlanAction({ title })),
  } = fields;
  return {
    id: generateId(),
    month: "2026-09",
    language: "en",
    status: "ready",
    fileName: "action-plan-ana-ribeiro-2026-09.pdf",
    actions,
    actionCount: actions.length,
    monthlySavingCents: 48_670,
    releasedAt: null,
    createdAt: "2026-10-01T12:00:00Z",
    summary: "You kept R$ 2.900,00, or 36% of your income.",
    topCategories: null,
    ...fields,
  };
}

export function createPlanState(): { plans: Plan[] } {
  return { plans: [] };
}

export function createPlanHandlers({ plans }: { plans: Plan[] }): Handler[] {
  const itemPath = "/clients/{clientId}/plans/{planId}";
  return [
    defineHandler("get", "/clients/{clientId}/plans", () => ({ ...createPage(plans), months: [] })),
    defineHandler("post", "/clients/{clientId}/plans", ({ body }) =>
      addRecord(plans, createPlan({ ...body, status: "generating" })),
    ),
    defineHandler("get", itemPath, ({ params }) => findRecord(plans, params.planId)),
    defineHandler("patch", itemPath, ({ params, body }) => {
      const plan = findRecord(plans, params.planId);
      return Object.assign(plan, body, {
        actions: body.actions?.map(createPlanAction) ?? plan.actions,
      });
    }),
    defineHandler("delete", itemPath, ({ params }) => removeRecord(plans, params.planId)),
    defineHandler("post", `${itemPath}/retry`, ({ params }) => {
      findRecord(plans, params.planId).status = "generating";
    }),
    defineHandler("post", `${itemPath}/tasks`, ({ params, body: { actionIds = [] } }) => {
      for (const id of actionIds)
        findRecord(findRecord(plans, params.planId).actions, id).isTask = true;
      return { createdCount: actionIds.length };
    }),
    defineHandler("put", `${itemPath}/release`, ({ params }) => {
      findRecord(plans, params.planId).releasedAt = new Date().toISOString();
    }),
    defineHandler("delete", `${itemPath}/release`, ({ params }) => {
      findRecord(plans, params.planId).releasedAt = null;
    }),
    defineHandler("post", `${itemPath}/pdf-link`, () => ({
      url: "https://prumo.test/api/v1/plan-files/token",
      expiresAt: "2026-10-28T15:05:00Z",
    })),
  ];
}
