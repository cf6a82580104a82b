import { randomUUID } from "node:crypto";
import { and, eq, type SQL } from "drizzle-orm";
import { findClient } from "../../db/clientRecords.ts";
import { plans } from "../../db/tables/plans.ts";
import type { Job } from "../../jobs/job.ts";
import {
  analyzeMonth,
  type ActionText,
  type PlanAction,
  type Recommendation,
} from "../../planning/index.ts";
import { loadFigures } from "./loadFigures.ts";
import { rewordPlanText } from "./modelWording.ts";
import { saveContent } from "./saveContent.ts";

function matchGeneratingPlan(planId: string): SQL | undefined {
  return and(eq(plans.id, planId), eq(plans.status, "generating"));
}

function createActions(recommendations: Recommendation[], texts: ActionText[]): PlanAction[] {
  return recommendations.map(({ monthlyEffectCents, savingCents }, index) => {
    const text = texts[index];
    if (!text)
      throw new Error(`expected ${recommendations.length} action texts, received ${texts.length}`);
    return { ...text, id: randomUUID(), monthlyEffectCents, savingCents };
  });
}

export const generatePlanJob: Job<{ planId: string }> = {
  name: "generate_plan",
  // The educator is waiting, and can retry a failed plan.
  maxAttempts: 2,
  async run(context, { planId }) {
    const [plan] = await context.db.select().from(plans).where(matchGeneratingPlan(planId));
    const client = plan && (await findClient(context.db, plan.clientId));
    if (!client) return;
    const figures = await loadFigures(context, client, plan);
    const analysis = analyzeMonth(figures);
    const builtInText = await context.planGenerator.generateText(analysis, plan.language);
    const text = (await rewordPlanText(context, analysis, builtInText)) ?? builtInText;
    const actions = createActions(analysis.recommendations, text.actions);
    await saveContent(context, client, plan, {
      figures,
      summary: text.summary,
      actions,
      isWordedByModel: text !== builtInText,
    });
  },
  async handleFinalFailure({ db }, { planId }) {
    await db.update(plans).set({ status: "failed" }).where(matchGeneratingPlan(planId));
  },
};
