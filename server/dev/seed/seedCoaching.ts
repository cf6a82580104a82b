import { randomUUID } from "node:crypto";
import type { Context } from "../../src/context.ts";
import type { ClientRecord } from "../../src/db/clientRecords.ts";
import { queryCategoryTotals } from "../../src/db/totals.ts";
import { loadCategoryCatalog } from "../../src/features/categories/catalog.ts";
import { changeLimitAmount, createLimit } from "../../src/features/limits/service.ts";
import { createNote } from "../../src/features/notes/service.ts";
import { generatePlanJob } from "../../src/features/plans/jobs.ts";
import { requireContent, requirePlan } from "../../src/features/plans/queries.ts";
import { addActionsAsTasks, createPlan, releasePlan } from "../../src/features/plans/service.ts";
import { createTask, updateTask } from "../../src/features/tasks/service.ts";
import {
  addDays,
  addMonths,
  DAY_MS,
  getEpochDay,
  getLocalDate,
  getMonth,
} from "../../src/utils/dates.ts";
import { roundCentsDown, roundCentsUp } from "../../src/utils/money.ts";
import type { DevContext } from "../devContext.ts";
import { CLIENT_PROFILES } from "./clientProfiles.ts";
import { COACHING_PROFILES, type CoachingProfile } from "./coachingProfiles.ts";
import { createPastContext } from "./pastContext.ts";
import { seedBanks } from "./seedBanks.ts";
import type { SeededPractice } from "./seededPractice.ts";
import { seedTrackedRecords } from "./seedTrackedRecords.ts";

const EXCEEDED_LIMIT_SHARE = 0.88;
const KEPT_LIMIT_SHARE = 1.05;
const PLAN_TASK_COUNT = 3;

function getToday({ clock }: Context, client: ClientRecord): string {
  return getLocalDate(clock.getCurrentTime(), client.timeZone);
}

/** Derives each amount from the client's spending, so that the story holds on any day of the month. */
async function seedLimits(
  context: Context,
  client: ClientRecord,
  { limits = [], exceededLimits = [] }: CoachingProfile,
): Promise<void> {
  const today = getToday(context, client);
  const [previousMonth, currentMonth] = [addMonths(getMonth(today), -1), getMonth(today)];
  const catalog = await loadCategoryCatalog(context.db, client.educatorId);
  const totals = await queryCategoryTotals(client.id, previousMonth, currentMonth).run(context.db);

  for (const [index, key] of [...exceededLimits, ...limits].entries()) {
    const [id, categoryId] = [randomUUID(), catalog.getByKey(key).id];
    const getSpentCents = (month: string): number =>
      totals.find((total) => total.categoryId === categoryId && total.month === month)
        ?.expenseCents ?? 0;
    const [previousCents, currentCents] = [
      getSpentCents(previousMonth),
      getSpentCents(currentMonth),
    ];
    if (limits.includes(key) || currentCents === 0) {
      const monthlyCents = roundCentsUp(Math.max(previousCents, currentCents) * KEPT_LIMIT_SHARE);
      await createLimit(context, client, id, { categoryId, monthlyCents });
      continue;
    }
    const daysAgo = Math.min(1 + 2 * index, getEpochDay(today) - getEpochDay(`${currentMonth}-01`));
    const pastContext = createPastContext(context, daysAgo * DAY_MS);
    await createLimit(pastContext, client, id, {
      categoryId,
      monthlyCents: roundCentsDown(previousCents * EXCEEDED_LIMIT_SHARE),
    });
    await changeLimitAmount(
      pastContext,
      client,
      id,
      roundCentsDown(Math.min(previousCents, currentCents) * EXCEEDED_LIMIT_SHARE),
    );
  }
}

async function seedPlanTasks(
  context: Context,
  client: ClientRecord,
  planId: string,
  completedIndexes: number[],
): Promise<void> {
  const { actions } = requireContent(await requirePlan(context.db, client.id, planId, "educator"));
  const actionIds = actions.slice(0, PLAN_TASK_COUNT).map((action) => action.id);
  await addActionsAsTasks(context, client, planId, {
    actionIds,
    dueDate: addDays(getToday(context, client), 15),
  });
  const completedIds = actionIds.filter((_, index) => completedIndexes.includes(index));
  for (const id of completedIds) await updateTask(context, client, id, { done: true });
}

/** Each plan is dated the first day after its month. */
async function seedPlans(
  context: Context,
  client: ClientRecord,
  { planCount = 0, completedActionIndexes = [], isLatestPlanDraft }: CoachingProfile,
): Promise<void> {
  const today = getToday(context, client);
  for (let monthsAgo = planCount; monthsAgo > 0; monthsAgo--) {
    const [planId, month] = [randomUUID(), addMonths(getMonth(today), -monthsAgo)];
    const daysAgo = getEpochDay(today) - getEpochDay(`${addMonths(month, 1)}-01`);
    const pastContext = createPastContext(context, daysAgo * DAY_MS);
    await createPlan(pastContext, client.id, planId, { month, language: client.educatorLanguage });
    await generatePlanJob.run(pastContext, { planId });
    if (monthsAgo > 1 || !isLatestPlanDraft) await releasePlan(pastContext, client, planId);
    if (monthsAgo > 1) await seedPlanTasks(context, client, planId, completedActionIndexes);
  }
}

async function seedTasksAndNotes(
  context: Context,
  client: ClientRecord,
  { tasks = [], notes = [] }: CoachingProfile,
): Promise<void> {
  for (const [title, dueInDays] of tasks) {
    await createTask(context, client, randomUUID(), {
      title,
      dueDate: addDays(getToday(context, client), dueInDays),
    });
  }
  for (const [index, text] of notes.entries()) {
    const daysAgo = 12 * (notes.length - index);
    await createNote(createPastContext(context, daysAgo * DAY_MS), client.id, randomUUID(), text);
  }
}

export async function seedCoaching(
  context: DevContext,
  { clients }: SeededPractice,
): Promise<void> {
  for (const key of Object.keys(clients) as (keyof typeof clients)[]) {
    const profile = { ...CLIENT_PROFILES[key], ...COACHING_PROFILES[key] };
    await seedBanks(context, clients[key], profile);
    await seedTrackedRecords(context, clients[key], profile);
    await seedLimits(context, clients[key], profile);
    await seedTasksAndNotes(context, clients[key], profile);
    await seedPlans(context, clients[key], profile);
  }
}
