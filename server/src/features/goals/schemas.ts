import { z } from "zod";
import { createTextSchema, idSchema, monthSchema, positiveCentsSchema } from "../../http/fields.ts";
import {
  firstMonthSchema,
  historyShape,
  projectionSchema,
  trackedCentsSchema,
} from "../tracking/schemas.ts";

export const newGoalSchema = z.object({
  title: createTextSchema(80),
  targetCents: positiveCentsSchema,
  dueMonth: monthSchema,
  savedCents: trackedCentsSchema.optional(),
  month: firstMonthSchema,
});
export type NewGoal = z.infer<typeof newGoalSchema>;

export const goalChangesSchema = newGoalSchema.omit({ savedCents: true, month: true }).partial();

export const goalSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    targetCents: z.int(),
    dueMonth: monthSchema,
    savedCents: z.int().describe("Cumulative, as is every entry."),
    remainingCents: z.int(),
    progressPercent: z.int().describe("0-100; 100 only when the target is reached."),
    status: z
      .enum(["reached", "on_track", "behind", "overdue", "unknown"])
      .describe("`unknown` needs a second month."),
    monthlyNeededCents: z
      .int()
      .describe("The monthly deposit that reaches the target by `dueMonth`."),
    monthlyAverageCents: z.int().nullable().describe("The recent monthly increase."),
    projectedMonth: z
      .string()
      .nullable()
      .describe("When `monthlyAverageCents` reaches the target."),
    projection: projectionSchema,
    ...historyShape,
  })
  .meta({ id: "Goal" });
export type Goal = z.infer<typeof goalSchema>;

export const goalTotalsSchema = z.object({
  targetCents: z.int(),
  savedCents: z.int(),
  monthlyNeededCents: z.int(),
});
export type GoalTotals = z.infer<typeof goalTotalsSchema>;
