import { date, index, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { bankConnections } from "./banks.ts";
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
    connectionId: uuid().references(() => bankConnections.id, { onDelete: "set null" }),
    /** The provider's id of the account, within the connection. */
    externalId: text(),
    /** The bank's balance on `syncedDate`. */
    syncedBalanceCents: column.cents(),
    syncedDate: date(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.clientId),
    unique("accounts_external_id_unique").on(table.connectionId, table.externalId),
  ],
);
