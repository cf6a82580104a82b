import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { defineQuery, type Query } from "../../db/Query.ts";
import { goalEntries, goals } from "../../db/tables/trackedRecords.ts";
import { sumValues } from "../../utils/collections.ts";
import { defineHistoryQuery, saveEntry, type TrackedTables } from "../tracking/service.ts";
import { projectGoal } from "./projection.ts";
import type { Goal, GoalTotals, NewGoal } from "./schemas.ts";

export const GOAL_TABLES: TrackedTables = { records: goals, entries: goalEntries };

const queryHistories = defineHistoryQuery(
  GOAL_TABLES,
  defineQuery((db, getPlaceholder) =>
    db
      .select()
      .from(goals)
      .where(eq(goals.clientId, getPlaceholder("clientId")))
      .orderBy(goals.dueMonth, goals.title, goals.id),
  ),
);

/** Returns open goals by due month, and then reached ones. */
export function queryGoals(context: Context, client: ClientRecord, month?: string): Query<Goal[]> {
  return queryHistories(context, client, month).map((rows) =>
    rows
      .map(projectGoal)
      .sort((a, b) => Number(a.status === "reached") - Number(b.status === "reached")),
  );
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
