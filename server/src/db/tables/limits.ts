import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createCategoryReference } from "./categories.ts";
import { createClientReference } from "./clients.ts";

export const limits = pgTable(
  "limits",
  {
    id: column.id(),
    clientId: createClientReference().notNull(),
    categoryId: createCategoryReference().notNull(),
    /** Applies to every month before the first change. */
    initialCents: column.cents().notNull(),
    /** Earlier months raise no alert. */
    createdMonth: text().notNull(),
  },
  (table) => [
    unique("limits_client_category_unique").on(table.clientId, table.categoryId),
    check("limits_amount_positive", sql`${table.initialCents} > 0`),
  ],
);

function createLimitReference() {
  return uuid().references(() => limits.id, { onDelete: "cascade" });
}

/** An amount applies from `month` until the next change. */
export const limitChanges = pgTable(
  "limit_changes",
  {
    limitId: createLimitReference().notNull(),
    month: text().notNull(),
    monthlyCents: column.cents().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.limitId, table.month] }),
    check("limit_changes_amount_positive", sql`${table.monthlyCents} > 0`),
  ],
);

/** The primary key allows one alert per limit and month. */
export const limitAlerts = pgTable(
  "limit_alerts",
  {
    limitId: createLimitReference().notNull(),
    month: text().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.limitId, table.month] }), index().on(table.createdAt)],
);
