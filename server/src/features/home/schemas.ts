import { z } from "zod";
import { idSchema, instantSchema, monthSchema } from "../../http/fields.ts";
import { categorySchema } from "../categories/schemas.ts";
import {
  attentionReasonSchema,
  clientStatusSchema,
  clientSummarySchema,
} from "../clients/schemas.ts";
import { debtTotalsSchema } from "../debts/schemas.ts";
import { goalSchema } from "../goals/schemas.ts";
import { limitSchema } from "../limits/schemas.ts";
import { meetingSchema, todayMeetingSchema } from "../meetings/schemas.ts";
import { monthTotalsSchema } from "../overview/schemas.ts";
import { planSummarySchema } from "../plans/schemas.ts";
import { taskListSchema, taskSchema } from "../tasks/schemas.ts";
import { transactionSchema } from "../transactions/schemas.ts";

const limitAlertSchema = z
  .object({
    limitId: idSchema,
    clientId: idSchema,
    clientName: z.string(),
    category: categorySchema,
    month: monthSchema,
    monthlyCents: z.int(),
    spentCents: z.int(),
    overCents: z.int().describe("As of now: 0 if the month is back within the limit."),
    createdAt: instantSchema,
  })
  .meta({ id: "LimitAlert" });

export const educatorHomeSchema = z
  .object({
    today: z.iso.date(),
    clientCount: z.int(),
    salesCents: z.int().describe("This month's payments minus their refunds."),
    openLeadCount: z.int().describe("Leads that are neither won nor lost."),
    todayMeetings: z.array(todayMeetingSchema),
    limitAlerts: z.array(limitAlertSchema).describe("The latest 5 of the last 7 days."),
    attentionClients: z.array(clientSummarySchema).describe("The 5 most urgent."),
    attentionCount: z.int(),
    firstSteps: z.object({
      hasClient: z.boolean(),
      hasTransactions: z.boolean(),
      hasLimit: z.boolean(),
      hasPlan: z.boolean(),
    }),
  })
  .meta({ id: "EducatorHome" });
export type EducatorHome = z.infer<typeof educatorHomeSchema>;

export const clientHomeSchema = z
  .object({
    today: z.iso.date(),
    todayExpenseCents: z.int(),
    todayExpenses: z.array(transactionSchema).describe("The latest 20."),
    monthTotals: monthTotalsSchema,
    limits: z.array(limitSchema),
    goals: z.array(goalSchema),
    debtTotals: debtTotalsSchema.nullable().describe("Null without debts."),
    nextTasks: z.array(taskSchema).describe("The 3 open tasks that are due first."),
    taskCounts: taskListSchema.shape.counts,
    latestPlan: planSummarySchema.optional().describe("The latest released plan, if there is one."),
    nextMeeting: meetingSchema.optional(),
    ...clientStatusSchema.shape,
    attentionReasons: z.array(attentionReasonSchema),
  })
  .meta({ id: "ClientHome" });
export type ClientHome = z.infer<typeof clientHomeSchema>;
