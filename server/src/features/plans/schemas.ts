import { z } from "zod";
import { planStatus } from "../../db/tables/plans.ts";
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from "../../http/fields.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { LANGUAGES } from "../../locales/languages.ts";
import { MAX_ACTION_COUNT, MIN_ACTION_COUNT } from "../../planning/index.ts";
import { categorySchema } from "../categories/schemas.ts";
import { monthTotalsSchema } from "../overview/schemas.ts";
import { taskTextSchema } from "../tasks/schemas.ts";

export const newPlanSchema = z.object({
  month: monthSchema,
  language: z.enum(LANGUAGES).optional().describe("Defaults to the request's language."),
});
export type NewPlan = z.infer<typeof newPlanSchema>;

export const planChangesSchema = z
  .object({
    summary: createTextSchema(2000),
    actions: z
      .array(
        taskTextSchema.extend({ id: idSchema.optional().describe("Omitted for a new action.") }),
      )
      .min(MIN_ACTION_COUNT)
      .max(MAX_ACTION_COUNT)
      .describe("Replaces the list, in this order."),
  })
  .partial();
export type PlanChanges = z.infer<typeof planChangesSchema>;

export const planTasksSchema = z.object({
  actionIds: z
    .array(idSchema)
    .max(MAX_ACTION_COUNT)
    .optional()
    .describe("Defaults to every action."),
  dueDate: dateSchema.optional().describe("Defaults to 30 days from today."),
});
export type PlanTasks = z.infer<typeof planTasksSchema>;

export const createdTasksSchema = z.object({ createdCount: z.int() });

export const planSummarySchema = z
  .object({
    id: idSchema,
    month: monthSchema,
    language: z.enum(LANGUAGES),
    status: z.enum(planStatus.enumValues),
    fileName: z.string(),
    actionCount: z.int(),
    monthlySavingCents: z.int().nullable().describe("What the actions' cuts free each month."),
    releasedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "PlanSummary" });
export type PlanSummary = z.infer<typeof planSummarySchema>;

export const planListSchema = createPageSchema(planSummarySchema).extend({
  months: z
    .array(z.object({ month: monthSchema, transactionCount: z.int(), hasEnoughData: z.boolean() }))
    .describe("The last 12 months, newest first, for choosing a new plan's month."),
});
export type PlanList = z.infer<typeof planListSchema>;

const actionSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    detail: z.string(),
    monthlyEffectCents: z.int(),
    isTask: z.boolean(),
  })
  .meta({ id: "PlanAction" });

const topCategorySchema = z.object({
  category: categorySchema,
  expenseCents: z.int(),
  limitCents: z.int().nullable(),
  averageCents: z.int().nullable(),
  excessCents: z.int().describe("Over the limit, or else over the average."),
});

export const planSchema = z
  .object({
    ...planSummarySchema.shape,
    summary: z.string().nullable(),
    isWordedByModel: z.boolean().optional().describe("Only then may the app mention AI."),
    totals: monthTotalsSchema.optional(),
    topCategories: z
      .object({ kind: z.enum(["overspent", "largest"]), items: z.array(topCategorySchema) })
      .nullable(),
    actions: z.array(actionSchema),
  })
  .meta({ id: "Plan", description: "The content is absent or empty until `status` is `ready`." });
export type Plan = z.infer<typeof planSchema>;

export const pdfLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type PdfLink = z.infer<typeof pdfLinkSchema>;
