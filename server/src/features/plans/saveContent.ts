import { and, eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { planFiles, plans, type PlanRecord } from "../../db/tables/plans.ts";
import type { PlanContent } from "../../planning/index.ts";
import { getLocalDate } from "../../utils/dates.ts";
import { renderPlanPdf } from "./pdf/renderPlanPdf.tsx";

/** Renders the PDF and stores it with `content` in one transaction, unless the plan's status has changed. */
export async function saveContent(
  context: Context,
  client: ClientRecord,
  plan: PlanRecord,
  content: PlanContent,
): Promise<void> {
  const pdf = await renderPlanPdf(plan.language, {
    content,
    clientName: client.name,
    educatorName: client.educatorName,
    date: getLocalDate(plan.createdAt, client.timeZone),
  });
  await runInTransaction(context, async ({ db }) => {
    const { rowCount } = await db
      .update(plans)
      .set({ status: "ready", content })
      .where(and(eq(plans.id, plan.id), eq(plans.status, plan.status)));
    if (!rowCount) return;
    await db
      .insert(planFiles)
      .values({ planId: plan.id, content: pdf })
      .onConflictDoUpdate({ target: planFiles.planId, set: { content: pdf } });
  });
}
