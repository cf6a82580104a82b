import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { OPERATIONS } from "../../categorization/types.ts";
import { column } from "../columns.ts";
import { accounts } from "./accounts.ts";
import { createClientReference } from "./clients.ts";

export const transactionSource = pgEnum("transaction_source", ["open_finance", "import", "manual"]);
export type TransactionSource = (typeof transactionSource.enumValues)[number];

/** The columns that a transaction shares with a row of an import in review. */
export function createEntryColumns() {
  return {
    id: column.id(),
    statementDate: date().notNull(),
    date: date().notNull(),
    amountCents: column.cents().notNull(),
    description: text().notNull(),
    installmentNumber: integer(),
    installmentCount: integer(),
    sourceCategory: text(),
    mcc: integer(),
    /** The row as parsed. Edits never change it. */
    matchKey: text().notNull(),
    /** The amount and merchant before the first edit; null until then. */
    parsedAmountCents: column.cents(),
    parsedMerchantKey: text(),
    merchantName: text().notNull(),
    merchantKey: text().notNull(),
    operation: text({ enum: OPERATIONS }).notNull(),
    counterpartyName: text(),
    /** The categorizer's result, which applies when no edit, rule or transfer match does. */
    suggestedCategoryId: uuid().notNull(),
    suggestedConfidence: doublePrecision().notNull(),
    /** The categorizer failed for this row, and a job retries it. */
    isCategorizationPending: boolean().notNull(),
    /** No foreign key: categories outlive transactions, and its checks would scan this table when an educator is deleted. */
    categoryId: uuid().notNull(),
    categoryConfidence: doublePrecision().notNull(),
    userEdited: boolean().notNull(),
  };
}

export const transactions = pgTable(
  "transactions",
  {
    ...createEntryColumns(),
    clientId: createClientReference().notNull(),
    accountId: uuid().references(() => accounts.id, { onDelete: "cascade" }),
    source: transactionSource().notNull(),
    /** Null until the row has been offered to the language model. */
    modelResult: text({ enum: ["categorized", "inconclusive"] }),
    /** Normalized merchant name and description. */
    searchText: text().notNull(),
    /** Orders the rows of one day. */
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    index().on(table.clientId, table.date, table.sequence),
    index().on(table.accountId, table.statementDate),
    index("transactions_installments_index")
      .on(table.clientId, table.date)
      .where(sql`${table.installmentCount} is not null`),
    check("transactions_confidence_range", sql`${table.categoryConfidence} between 0 and 1`),
  ],
);

export type TransactionRow = typeof transactions.$inferSelect;

/** Written only by the `update_monthly_sums` trigger on `transactions`. Read it through `db/totals.ts`. */
export const monthlySums = pgTable(
  "monthly_sums",
  {
    clientId: createClientReference().notNull(),
    month: text().notNull(),
    categoryId: uuid().notNull(),
    inflowCents: column.cents().notNull(),
    outflowCents: column.cents().notNull(),
    transactionCount: integer().notNull(),
    reviewCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.clientId, table.month, table.categoryId] }),
    index("monthly_sums_review_index")
      .on(table.clientId, table.reviewCount)
      .where(sql`${table.reviewCount} > 0`),
  ],
);
