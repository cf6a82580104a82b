import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { plans, type PlanRecord } from "../../db/tables/plans.ts";
import { tasks } from "../../db/tables/tasks.ts";
import { queryMonthlyTotals } from "../../db/totals.ts";
import { HttpError } from "../../http/errors.ts";
import { enqueueJob } from "../../jobs/job.ts";
import type { PlanAction } from "../../planning/index.ts";
import { addDays, getLocalDate } from "../../utils/dates.ts";
import { runWithClientLock } from "../ledger/changeLedger.ts";
import { createNotification, deleteSubjectNotifications } from "../notifications/service.ts";
import { generatePlanJob } from "./jobs.ts";
import { MIN_TRANSACTION_COUNT, requireContent, requirePlan } from "./queries.ts";
import { saveContent } from "./saveContent.ts";
import type { NewPlan, PlanChanges, PlanTasks } from "./schemas.ts";

const TASK_DURATION_DAYS = 30;

async function assertEnoughData(db: Database, clientId: string, month: string): Promise<void> {
  const { transactionCount } = getOnlyRow(await queryMonthlyTotals(clientId, month, 1).run(db));
  if (transactionCount < MIN_TRANSACTION_COUNT) {
    throw new HttpError(
      "not_enough_data",
      `month ${month} must have at least ${MIN_TRANSACTION_COUNT} transactions, found ${transactionCount}`,
    );
  }
}

/** Runs the educator's `change` of a plan under the client's lock. */
function changePlan<Result>(
  context: Context,
  clientId: string,
  planId: string,
  change: (context: Context, plan: PlanRecord) => Promise<Result>,
): Promise<Result> {
  return runWithClientLock(context, clientId, async (context) =>
    change(context, await requirePlan(context.db, clientId, planId, "educator")),
  );
}

export function createPlan(
  context: Context,
  clientId: string,
  id: string,
  fields: Required<NewPlan>,
): Promise<void> {
  return runWithClientLock(context, clientId, async ({ db, clock }) => {
    await assertEnoughData(db, clientId, fields.month);
    const { rowCount } = await db
      .insert(plans)
      .values({ ...fields, id, clientId, status: "generating", createdAt: clock.getCurrentTime() })
      .onConflictDoNothing();
    if (rowCount) await enqueueJob(db, generatePlanJob, { planId: id });
  });
}

/** Does nothing unless the plan has failed. */
export function retryPlan(context: Context, clientId: string, planId: string): Promise<void> {
  return changePlan(context, clientId, planId, async ({ db }, plan) => {
    if (plan.status !== "failed") return;
    await assertEnoughData(db, clientId, plan.month);
    await db.update(plans).set({ status: "generating" }).where(eq(plans.id, planId));
    await enqueueJob(db, generatePlanJob, { planId });
  });
}

/** An edit with an unknown or repeated id becomes a new action. */
function applyActionEdits(
  actions: PlanAction[],
  edits: NonNullable<PlanChanges["actions"]>,
): PlanAction[] {
  const uneditedActions = new Map<string | undefined, PlanAction>(
    actions.map((action) => [action.id, action]),
  );
  return edits.map(({ id, title, detail = "" }) => {
    const action = uneditedActions.get(id) ?? {
      id: randomUUID(),
      monthlyEffectCents: 0,
      savingCents: 0,
    };
    uneditedActions.delete(id);
    return { ...action, title, detail };
  });
}

export async function editPlan(
  context: Context,
  client: ClientRecord,
  planId: string,
  changes: PlanChanges,
): Promise<void> {
  const plan = await requirePlan(context.db, client.id, planId, "educator");
  const { figures, summary, actions, isWordedByModel } = requireContent(plan);
  await saveContent(context, client, plan, {
    figures,
    isWordedByModel,
    summary: changes.summary ?? summary,
    actions: changes.actions ? applyActionEdits(actions, changes.actions) : actions,
  });
}

/** A task takes its action's id, so that no action is added twice. Returns the number of new tasks. */
export function addActionsAsTasks(
  context: Context,
  client: ClientRecord,
  planId: string,
  { actionIds, dueDate }: PlanTasks,
): Promise<number> {
  return changePlan(context, client.id, planId, async ({ db, clock }, plan) => {
    const actions = requireContent(plan).actions.filter(
      (action) => actionIds?.includes(action.id) ?? true,
    );
    if (actionIds && actions.length < new Set(actionIds).size)
      throw new HttpError("not_found", "action not found");
    if (actions.length === 0) return 0;
    const fields = {
      clientId: client.id,
      planId,
      dueDate:
        dueDate ??
        addDays(getLocalDate(clock.getCurrentTime(), client.timeZone), TASK_DURATION_DAYS),
    };
    const { rowCount } = await db
      .insert(tasks)
      .values(actions.map(({ id, title, detail }) => ({ ...fields, id, title, detail })))
      .onConflictDoNothing();
    return rowCount ?? 0;
  });
}

export function releasePlan(context: Context, client: ClientRecord, planId: string): Promise<void> {
  return changePlan(context, client.id, planId, async (context, plan) => {
    requireContent(plan);
    if (plan.releasedAt) return;
    await context.db
      .update(plans)
      .set({ releasedAt: context.clock.getCurrentTime() })
      .where(eq(plans.id, planId));
    await createNotification(context, {
      recipientIds: [client.userId],
      clientId: client.id,
      subjectId: planId,
      content: { type: "plan_released", month: plan.month },
    });
  });
}

export function withdrawPlan(context: Context, clientId: string, planId: string): Promise<void> {
  return changePlan(context, clientId, planId, async ({ db }) => {
    await db.update(plans).set({ releasedAt: null }).where(eq(plans.id, planId));
    await deleteSubjectNotifications(db, planId);
  });
}

export function deletePlan(context: Context, clientId: string, planId: string): Promise<void> {
  return changePlan(context, clientId, planId, async ({ db }) => {
    await db.delete(plans).where(eq(plans.id, planId));
    await deleteSubjectNotifications(db, planId);
  });
}
