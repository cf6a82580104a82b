import { defineTrackedRoutes } from "../tracking/routes.ts";
import { goalChangesSchema, goalSchema, goalTotalsSchema, newGoalSchema } from "./schemas.ts";
import { calculateGoalTotals, createGoal, GOAL_TABLES, listGoals } from "./service.ts";

export const goalRoutes = defineTrackedRoutes({
  name: "goal",
  tables: GOAL_TABLES,
  itemSchema: goalSchema,
  newItemSchema: newGoalSchema,
  changesSchema: goalChangesSchema,
  totalsSchema: goalTotalsSchema,
  listItems: listGoals,
  createItem: createGoal,
  calculateTotals: calculateGoalTotals,
});
