import { bigint, date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";
import { plans } from "./plans.ts";

export const tasks = pgTable(
  "tasks",
  {
    id: column.id(),
    clientId: createClientReference().notNull(),
    /** The plan whose action the task came from. */
    planId: uuid().references(() => plans.id, { onDelete: "set null" }),
    title: text().notNull(),
    detail: text().notNull().default(""),
    dueDate: date(),
    /** Null while the task is open. */
    completedAt: column.instant(),
    /** Orders the tasks of one due date. */
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [index().on(table.clientId), index().on(table.planId)],
);
