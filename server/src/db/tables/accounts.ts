import { index, pgEnum, pgTable, text } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";

export const accountType = pgEnum("account_type", [
  "checking",
  "savings",
  "credit_card",
  "investment",
]);
export type AccountType = (typeof accountType.enumValues)[number];

export const accounts = pgTable(
  "accounts",
  {
    id: column.id(),
    clientId: createClientReference().notNull(),
    name: text().notNull(),
    type: accountType().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [index().on(table.clientId)],
);
