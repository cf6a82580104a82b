import { and, eq, inArray, lt, ne, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { insertRows } from "../../db/bulk.ts";
import { findClient, type ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import {
  importFiles,
  importRows,
  imports,
  type ImportRecord,
  type ImportRow,
} from "../../db/tables/imports.ts";
import type { Job } from "../../jobs/job.ts";
import { StatementError, type Statement } from "../../statements/index.ts";
import { sumValues } from "../../utils/collections.ts";
import { decryptText } from "../../utils/crypto.ts";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../utils/dates.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { runWithClientLock } from "../ledger/changeLedger.ts";
import { prepareEntries, recategorizeEntries } from "../ledger/entries.ts";
import { getAccountType, isCardImport } from "./importRecords.ts";
import { previewRows, refreshAccount } from "./refreshReview.ts";

/** The hourly cleanup then deletes a file after 7 days at the latest. */
const FILE_RETENTION_MS = 7 * DAY_MS - HOUR_MS;

function matchUnparsedImport(importId: string): SQL | undefined {
  return and(eq(imports.id, importId), inArray(imports.status, ["uploaded", "parsing"]));
}

async function failImport(
  db: Database,
  importId: string,
  failure: Pick<typeof imports.$inferInsert, "error" | "tablePreview">,
): Promise<void> {
  await db
    .update(imports)
    .set({ ...failure, status: "failed", encryptedPassword: null })
    .where(matchUnparsedImport(importId));
}

async function parseFile(
  { db, config, statementParser }: Context,
  record: ImportRecord,
): Promise<Statement> {
  const { content } = getOnlyRow(
    await db.select().from(importFiles).where(eq(importFiles.importId, record.id)),
  );
  const accountType = record.accountId ? await getAccountType(db, record) : undefined;
  return statementParser.parseStatement(content, {
    password: record.encryptedPassword
      ? decryptText(config.encryptionKey, record.encryptedPassword)
      : undefined,
    columnMapping: record.columnMapping ?? undefined,
    lastMonth: record.lastMonth ?? undefined,
    accountType: accountType === "investment" ? "savings" : accountType,
  });
}

async function createRows(
  context: Context,
  client: ClientRecord,
  importId: string,
  statement: Statement,
): Promise<ImportRow[]> {
  const isSignUnknown = statement.warnings.includes("unsigned_amounts");
  const catalog = await loadCategoryCatalog(context.db, client.educatorId);
  const entries = await prepareEntries(context, client, statement.rows, {
    isCard: statement.accountType === "credit_card",
    isSignUnknown,
  });
  return entries.map((entry, rowIndex) => {
    const { kind, key } = catalog.getById(entry.categoryId);
    const isUnsignedInflow = isSignUnknown && (kind === "income" || key === "loan_proceeds");
    const warnings = statement.rows[rowIndex]?.warnings ?? [];
    return Object.assign(entry, {
      importId,
      rowIndex,
      amountCents: isUnsignedInflow ? Math.abs(entry.amountCents) : entry.amountCents,
      warnings,
      duplicateStatus: "new" as const,
      // Saved as it is, the amount would count as reais.
      selectionOverride: warnings.includes("foreign_currency") ? false : null,
    });
  });
}

async function openReview(
  context: Context,
  client: ClientRecord,
  importId: string,
  statement: Statement,
): Promise<void> {
  const rows = await createRows(context, client, importId, statement);
  const metadata = { ...statement, rows: undefined };
  const parsedSumCents = sumValues(rows, (row) => row.amountCents);
  await runWithClientLock(context, client.id, async (context) => {
    const { db } = context;
    const [parsedRecord] = await db
      .update(imports)
      .set({
        status: "review",
        statement: metadata,
        rowsFound: rows.length,
        parsedSumCents,
        encryptedPassword: null,
        tablePreview: null,
      })
      .where(matchUnparsedImport(importId))
      .returning();
    if (!parsedRecord) return;
    const record = await refreshAccount(db, parsedRecord, rows);
    if (statement.accountType !== "credit_card" && (await isCardImport(db, record))) {
      const updates = await recategorizeEntries(context, client, rows, true);
      rows.forEach((row, index) => Object.assign(row, updates[index]));
    }
    const previews = await previewRows(db, client, record, rows);
    await insertRows(
      db,
      importRows,
      previews.map(([row, preview]) => Object.assign(row, preview)),
    );
  });
}

export const parseImportJob: Job<{ importId: string }> = {
  name: "parse_import",
  maxAttempts: 3,
  async run(context, { importId }) {
    const [record] = await context.db
      .update(imports)
      .set({ status: "parsing" })
      .where(matchUnparsedImport(importId))
      .returning();
    const client = record && (await findClient(context.db, record.clientId));
    if (!client) return;
    try {
      await openReview(context, client, importId, await parseFile(context, record));
    } catch (error) {
      if (!(error instanceof StatementError)) throw error;
      await failImport(context.db, importId, {
        error: error.code,
        tablePreview: error.tablePreview,
      });
    }
  },
  handleFinalFailure: ({ db }, { importId }) =>
    failImport(db, importId, { error: "internal_error" }),
};

export const deleteStaleImportsJob: Job = {
  name: "delete_stale_imports",
  schedule: "10 * * * *",
  async run({ db, clock }) {
    const cutoffTime = addMilliseconds(clock.getCurrentTime(), -FILE_RETENTION_MS);
    await db
      .delete(imports)
      .where(and(ne(imports.status, "done"), lt(imports.createdAt, cutoffTime)));
  },
};
