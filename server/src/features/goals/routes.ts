import { defineTrackedRoutes } from "../tracking/routes.ts";
import { goalChangesSchema, goalSchema, goalTotalsSchema, newGoalSchema } from "./schemas.ts";
import { calculateGoalTotals, createGoal, GOAL_TABLES, queryGoals } from "./service.ts";

export const goalRoutes = defineTrackedRoutes({
  name: "goal",
  tables: GOAL_TABLES,
  itemSchema: goalSchema,
  newItemSchema: newGoalSchema,
  changesSchema: goalChangesSchema,
  totalsSchema: goalTotalsSchema,
  queryItems: queryGoals,
  createItem: createGoal,
  calculateTotals: calculateGoalTotals,
});
