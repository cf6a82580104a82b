import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgColumn,
} from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";

// Assets, debts and goals are tracked records: each has an amount that is entered month by month.

function createRecordColumns() {
  return { id: column.id(), clientId: createClientReference().notNull() };
}

/** An entry's amount applies from its month until the next entry. */
function createEntryTable(name: string, recordIdColumn: PgColumn) {
  return pgTable(
    name,
    {
      recordId: uuid()
        .notNull()
        .references(() => recordIdColumn, { onDelete: "cascade" }),
      month: text().notNull(),
      amountCents: column.cents().notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.recordId, table.month] }),
      check(`${name}_amount_not_negative`, sql`${table.amountCents} >= 0`),
    ],
  );
}

export type EntryTable = ReturnType<typeof createEntryTable>;

export const assets = pgTable(
  "assets",
  {
    ...createRecordColumns(),
    name: text().notNull(),
    isEmergencyReserve: boolean().notNull().default(false),
  },
  (table) => [index().on(table.clientId)],
);

export const assetEntries = createEntryTable("asset_entries", assets.id);

export const debts = pgTable(
  "debts",
  {
    ...createRecordColumns(),
    creditor: text().notNull(),
    /** Interest, in percent a month. */
    rate: doublePrecision(),
    monthlyPaymentCents: column.cents(),
  },
  (table) => [index().on(table.clientId)],
);

export const debtEntries = createEntryTable("debt_entries", debts.id);

export const goals = pgTable(
  "goals",
  {
    ...createRecordColumns(),
    title: text().notNull(),
    targetCents: column.cents().notNull(),
    dueMonth: text().notNull(),
  },
  (table) => [
    index().on(table.clientId),
    check("goals_target_positive", sql`${table.targetCents} > 0`),
  ],
);

export const goalEntries = createEntryTable("goal_entries", goals.id);
