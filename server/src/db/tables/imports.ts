import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { STATEMENT_ERROR_CODES } from "../../statements/StatementError.ts";
import {
  ROW_WARNINGS,
  type ColumnMapping,
  type Statement,
  type Table,
} from "../../statements/types.ts";
import { column } from "../columns.ts";
import { accounts, accountType } from "./accounts.ts";
import { createClientReference } from "./clients.ts";
import { createEntryColumns } from "./transactions.ts";

export const IMPORT_ERROR_CODES = [...STATEMENT_ERROR_CODES, "internal_error"] as const;
export const DUPLICATE_STATUSES = ["new", "duplicate", "possible_duplicate"] as const;

export type StatementMetadata = Omit<Statement, "rows">;

export const importStatus = pgEnum("import_status", [
  "uploaded",
  "parsing",
  "review",
  "done",
  "failed",
]);

export const imports = pgTable(
  "imports",
  {
    id: column.id(),
    clientId: createClientReference().notNull(),
    /** Null in review when confirmation will create the account. */
    accountId: uuid().references(() => accounts.id, { onDelete: "set null" }),
    newAccountName: text(),
    newAccountType: accountType(),
    /** False while `accountId` is a suggestion. */
    isAccountChosen: boolean().notNull(),
    fileName: text().notNull(),
    status: importStatus().notNull(),
    error: text({ enum: IMPORT_ERROR_CODES }),
    encryptedPassword: text(),
    columnMapping: jsonb().$type<ColumnMapping>(),
    /** The month of the newest rows, which the user gives for a file that states no year. */
    lastMonth: text(),
    tablePreview: jsonb().$type<Table>(),
    statement: jsonb().$type<StatementMetadata>(),
    isSignInverted: boolean().notNull().default(false),
    rowsFound: integer().notNull().default(0),
    /** Sum of the rows before any edit, so that the total check can follow corrections. */
    parsedSumCents: column.cents().notNull().default(0),
    savedRowCount: integer(),
    /** The month that holds most of the rows. Set on confirmation. */
    month: text(),
    createdAt: column.instant().notNull(),
  },
  (table) => [index().on(table.clientId, table.createdAt), index().on(table.accountId)],
);

export type ImportRecord = typeof imports.$inferSelect;

export const importFiles = pgTable("import_files", {
  importId: uuid()
    .primaryKey()
    .references(() => imports.id, { onDelete: "cascade" }),
  content: column.bytes().notNull(),
});

/** The rows of an import in review. Confirmation deletes them. */
export const importRows = pgTable(
  "import_rows",
  {
    ...createEntryColumns(),
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: "cascade" }),
    rowIndex: integer().notNull(),
    warnings: text({ enum: ROW_WARNINGS }).array().notNull(),
    duplicateStatus: text({ enum: DUPLICATE_STATUSES }).notNull(),
    /** The user's choice. When null, the row is saved if it is new. */
    selectionOverride: boolean(),
  },
  (table) => [unique("import_rows_index_unique").on(table.importId, table.rowIndex)],
);

export type ImportRow = typeof importRows.$inferSelect;

/**
 * The transactions that a confirmed import contained, including any deleted since. It is one array
 * per import, because the foreign key checks of a row per link take a fifth of an import's time.
 */
export const importLinks = pgTable("import_links", {
  importId: uuid()
    .primaryKey()
    .references(() => imports.id, { onDelete: "cascade" }),
  transactionIds: uuid().array().notNull(),
});
