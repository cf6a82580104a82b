import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import {
  importFiles,
  importLinks,
  importRows,
  type ImportRecord,
  type ImportRow,
} from "../../db/tables/imports.ts";
import { HttpError } from "../../http/errors.ts";
import type { Language } from "../../locales/languages.ts";
import { groupItems } from "../../utils/collections.ts";
import { getMonth } from "../../utils/dates.ts";
import { createAccount, listAccounts } from "../accounts/service.ts";
import { changeLedger } from "../ledger/changeLedger.ts";
import { recordTransactions } from "../ledger/recordTransactions.ts";
import {
  assertStatus,
  changeReview,
  describeNewAccount,
  loadImportRows,
  requireImport,
  updateImportRecord,
} from "./importRecords.ts";
import { calculateInvoice } from "./invoice.ts";
import { refreshAccount, refreshReview } from "./refreshReview.ts";
import type { Confirmation } from "./schemas.ts";

interface ConfirmationOptions {
  expectedRowCount?: number;
  /** The language of a new account's default name. */
  language: Language;
}

/** Returns the month with the most rows; the later one on a tie. */
function findMainMonth(rows: ImportRow[]): string {
  const months = [...groupItems(rows, (row) => getMonth(row.date))].map(([month, { length }]) => ({
    month,
    rowCount: length,
  }));
  return months.reduce((a, b) =>
    (b.rowCount - a.rowCount || b.month.localeCompare(a.month)) > 0 ? b : a,
  ).month;
}

/**
 * Reuses the empty account that an undone import left. Otherwise numbers a repeated name, so that
 * two banks' "Checking account" can be told apart.
 */
async function ensureImportAccount(
  context: Context,
  record: ImportRecord,
  language: Language,
): Promise<string> {
  const { name: baseName, type } = describeNewAccount(record, language);
  const accounts = await listAccounts(context.db, record.clientId);
  for (let suffix = 1; ; suffix++) {
    const name = suffix === 1 ? baseName : `${baseName} ${suffix}`;
    const account = accounts.find((candidate) => candidate.name === name);
    if (!account) {
      await createAccount(context, record.clientId, record.id, { name, type });
      return record.id;
    }
    if (account.type === type && account.transactionCount === 0 && !account.connectionId)
      return account.id;
  }
}

async function saveImport(
  context: Context,
  client: ClientRecord,
  importId: string,
  { expectedRowCount, language }: ConfirmationOptions,
): Promise<Confirmation> {
  const { db } = context;
  const storedRecord = await requireImport(db, client.id, importId);
  if (storedRecord.savedRowCount !== null && storedRecord.month !== null) {
    return { savedRowCount: storedRecord.savedRowCount, month: storedRecord.month };
  }
  assertStatus(storedRecord, "review");

  const rows = await loadImportRows(db, importId);
  const record = await refreshAccount(db, storedRecord, rows);
  const accountId = record.accountId ?? (await ensureImportAccount(context, record, language));
  const { savedIds, matchedIds } = await recordTransactions(context, client, {
    accountId,
    source: "import",
    entries: rows,
  });
  if (expectedRowCount !== undefined && expectedRowCount !== savedIds.length) {
    throw new HttpError(
      "review_outdated",
      `expectedRowCount is ${expectedRowCount}, but ${savedIds.length} rows would be saved`,
    );
  }

  const confirmation = { savedRowCount: savedIds.length, month: findMainMonth(rows) };
  await db.insert(importLinks).values({ importId, transactionIds: [...savedIds, ...matchedIds] });
  const statement = record.statement && {
    ...record.statement,
    invoice: calculateInvoice(record, rows),
  };
  await updateImportRecord(db, importId, { ...confirmation, accountId, statement, status: "done" });
  await db.delete(importRows).where(eq(importRows.importId, importId));
  await db.delete(importFiles).where(eq(importFiles.importId, importId));
  return confirmation;
}

/** Atomic. Confirming again returns the first result. */
export async function confirmImport(
  context: Context,
  client: ClientRecord,
  importId: string,
  options: ConfirmationOptions,
): Promise<Confirmation> {
  try {
    return await changeLedger(context, client, (context) =>
      saveImport(context, client, importId, options),
    );
  } catch (error) {
    if (error instanceof HttpError && error.code === "review_outdated") {
      await changeReview(context, client.id, importId, ({ db }, record) =>
        refreshReview(db, client, record),
      );
    }
    throw error;
  }
}
