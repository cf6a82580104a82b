import { boolean, date, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { accounts } from "./accounts.ts";
import { transactions } from "./transactions.ts";

/** Each row as the bank last reported it. A transaction's field that differs from it was edited. */
export const syncedRows = pgTable(
  "synced_rows",
  {
    id: column.id(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    externalId: text().notNull(),
    /** Null once the user deletes the transaction; the row stays, so that no sync restores it. */
    transactionId: uuid()
      .unique("synced_rows_transaction_id_unique")
      .references(() => transactions.id, { onDelete: "set null" }),
    /** The creation id of a later manual entry that was merged into the transaction. */
    manualEntryId: uuid().unique("synced_rows_manual_entry_id_unique"),
    isPending: boolean().notNull(),
    statementDate: date().notNull(),
    amountCents: column.cents().notNull(),
    description: text().notNull(),
    merchantKey: text().notNull(),
    installmentNumber: integer(),
  },
  (table) => [
    unique("synced_rows_external_id_unique").on(table.accountId, table.externalId),
    index().on(table.accountId, table.statementDate),
  ],
);

export type SyncedRow = typeof syncedRows.$inferSelect;
