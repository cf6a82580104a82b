import { sql } from "drizzle-orm";
import { check, index, jsonb, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { PlanContent } from "../../planning/types.ts";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";
import { language } from "./users.ts";

export const planStatus = pgEnum("plan_status", ["generating", "ready", "failed"]);

export const plans = pgTable(
  "plans",
  {
    id: column.id(),
    clientId: createClientReference().notNull(),
    month: text().notNull(),
    language: language().notNull(),
    status: planStatus().notNull(),
    content: jsonb().$type<PlanContent>(),
    /** Null while the client cannot read the plan. */
    releasedAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.clientId, table.month),
    check(
      "plans_ready_has_content",
      sql`(${table.status} = 'ready') = (${table.content} is not null)`,
    ),
    check("plans_released_is_ready", sql`${table.releasedAt} is null or ${table.status} = 'ready'`),
  ],
);

export type PlanRecord = typeof plans.$inferSelect;

export const planFiles = pgTable("plan_files", {
  planId: uuid()
    .primaryKey()
    .references(() => plans.id, { onDelete: "cascade" }),
  content: column.bytes().notNull(),
});
