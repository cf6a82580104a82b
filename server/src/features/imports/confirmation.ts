import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { accounts } from "../../db/tables/accounts.ts";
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
import { createAccount } from "../accounts/service.ts";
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

/** Numbers a repeated name, so that two banks' "Checking account" can be told apart. */
async function createImportAccount(
  context: Context,
  record: ImportRecord,
  language: Language,
): Promise<string> {
  const account = describeNewAccount(record, language);
  const existingAccounts = await context.db
    .select()
    .from(accounts)
    .where(eq(accounts.clientId, record.clientId));
  const namesakeCount = existingAccounts.filter(
    ({ name }) => name.replace(/ \d+$/, "") === account.name,
  ).length;
  const name = namesakeCount > 0 ? `${account.name} ${namesakeCount + 1}` : account.name;
  await createAccount(context, record.clientId, record.id, { ...account, name });
  return record.id;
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
  const accountId = record.accountId ?? (await createImportAccount(context, record, language));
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
  await updateImportRecord(db, importId, { ...confirmation, accountId, status: "done" });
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
      await changeReview(context, client.id, importId, (db, record) =>
        refreshReview(db, client, record),
      );
    }
    throw error;
  }
}
