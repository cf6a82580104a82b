import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { goalEntries, goals } from "../../db/tables/trackedRecords.ts";
import { sumValues } from "../../utils/collections.ts";
import { attachHistories, saveEntry, type TrackedTables } from "../tracking/service.ts";
import { projectGoal } from "./projection.ts";
import type { Goal, GoalTotals, NewGoal } from "./schemas.ts";

export const GOAL_TABLES: TrackedTables = { records: goals, entries: goalEntries };

/** Returns open goals by due month, and then reached ones. */
export async function listGoals(
  context: Context,
  client: ClientRecord,
  month?: string,
): Promise<Goal[]> {
  const rows = await context.db
    .select()
    .from(goals)
    .where(eq(goals.clientId, client.id))
    .orderBy(goals.dueMonth, goals.title, goals.id);
  return (await attachHistories(context, GOAL_TABLES, client, rows, month))
    .map(projectGoal)
    .sort((a, b) => Number(a.status === "reached") - Number(b.status === "reached"));
}

export function calculateGoalTotals(items: Goal[]): GoalTotals {
  return {
    targetCents: sumValues(items, (goal) => goal.targetCents),
    savedCents: sumValues(items, (goal) => goal.savedCents),
    monthlyNeededCents: sumValues(items, (goal) => goal.monthlyNeededCents),
  };
}

export function createGoal(
  context: Context,
  client: ClientRecord,
  id: string,
  { savedCents = 0, month, ...fields }: NewGoal,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await context.db
      .insert(goals)
      .values({ ...fields, id, clientId: client.id })
      .onConflictDoNothing();
    await saveEntry(context, GOAL_TABLES, client, { recordId: id, month, amountCents: savedCents });
  });
}
