import { z } from "zod";
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from "../../http/fields.ts";
import { createPageSchema } from "../../http/pagination.ts";

export const taskTextSchema = z.object({
  title: createTextSchema(160),
  detail: createOptionalTextSchema(1000).optional(),
});

export const newTaskSchema = taskTextSchema.extend({ dueDate: dateSchema.nullable().optional() });
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskChangesSchema = newTaskSchema.extend({ done: z.boolean() }).partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

export const taskSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    detail: z.string(),
    dueDate: z.iso.date().nullable(),
    done: z.boolean(),
    isOverdue: z.boolean(),
    completedAt: instantSchema.nullable(),
  })
  .meta({ id: "Task" });
export type Task = z.infer<typeof taskSchema>;

export const taskListSchema = createPageSchema(taskSchema).extend({
  counts: z.object({ open: z.int(), overdue: z.int(), done: z.int() }).meta({ id: "TaskCounts" }),
});
export type TaskCounts = z.infer<typeof taskListSchema>["counts"];
