import { sql } from "drizzle-orm";
import { boolean, check, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { CATEGORY_KEYS, CATEGORY_KINDS } from "../../categorization/categoryKeys.ts";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";
import { createUserReference } from "./users.ts";

export const CATEGORY_ICONS = [
  "tag",
  "child",
  "gift",
  "sport",
  "music",
  "tools",
  "phone",
  "coffee",
  "church",
  "garden",
  "work",
  "savings",
] as const;

export const categoryKind = pgEnum("category_kind", CATEGORY_KINDS);

export const categories = pgTable(
  "categories",
  {
    id: column.id(),
    educatorId: createUserReference().notNull(),
    /** Null for a category that the educator added. */
    key: text({ enum: CATEGORY_KEYS }),
    /** Null for a default category that keeps its translated name. */
    name: text(),
    kind: categoryKind().notNull(),
    icon: text({ enum: CATEGORY_ICONS }),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [
    unique("categories_educator_key_unique").on(table.educatorId, table.key),
    check("categories_key_or_name", sql`${table.key} is not null or ${table.name} is not null`),
  ],
);

/** Categories are archived, and deleted only with their educator, after the clients. */
export function createCategoryReference() {
  return uuid().references(() => categories.id);
}

export const merchantRules = pgTable(
  "merchant_rules",
  {
    id: column.id(),
    clientId: createClientReference().notNull(),
    merchantKey: text().notNull(),
    merchantName: text().notNull(),
    /** Money from a person and money to the same person take separate rules. */
    isInflow: boolean().notNull(),
    categoryId: createCategoryReference().notNull(),
  },
  (table) => [
    unique("merchant_rules_merchant_unique").on(table.clientId, table.merchantKey, table.isInflow),
  ],
);
