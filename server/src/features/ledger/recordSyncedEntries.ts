import { and, eq, inArray, ne, not } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { insertRows, updateRows } from "../../db/bulk.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { syncedRows, type SyncedRow } from "../../db/tables/syncedRows.ts";
import { transactions } from "../../db/tables/transactions.ts";
import type { DateWindow } from "../../providers/openFinance/OpenFinanceProvider.ts";
import { isImported } from "./candidates.ts";
import { findSyncDuplicates } from "./duplicates.ts";
import { createSearchText, type LedgerEntry } from "./entries.ts";
import { pairByMerchant } from "./merchantPairs.ts";
import { listUnpairedRows, pairRows } from "./pairRows.ts";
import { recordTransactions } from "./recordTransactions.ts";

const MAX_SETTLEMENT_DISTANCE_DAYS = 10;
/** A tip or an exchange rate changes a pending amount by up to this share. */
const MAX_SETTLEMENT_CHANGE_RATIO = 0.3;

export type SyncedEntry = LedgerEntry & Pick<SyncedRow, "externalId" | "isPending">;

interface SyncedBatch {
  accountId: string;
  window: DateWindow;
  /** Every row that the bank has in `window`. */
  entries: SyncedEntry[];
}

type SyncedPairs = Map<SyncedEntry, SyncedRow>;

/** A pending row whose amount changed is left to `pairSettledRows`. */
function pairByExternalId(entries: SyncedEntry[], knownRows: SyncedRow[]): SyncedPairs {
  const rowsByExternalId = new Map(knownRows.map((row) => [row.externalId, row]));
  const pairs: SyncedPairs = new Map();
  for (const entry of entries) {
    const row = rowsByExternalId.get(entry.externalId);
    if (row && (!row.isPending || row.amountCents === entry.amountCents)) pairs.set(entry, row);
  }
  return pairs;
}

function canSettleRow(entry: SyncedEntry, pendingRow: SyncedRow): boolean {
  const changeRatio = Math.abs(entry.amountCents / pendingRow.amountCents - 1);
  return (
    entry.externalId === pendingRow.externalId ||
    (entry.merchantKey === pendingRow.merchantKey && changeRatio <= MAX_SETTLEMENT_CHANGE_RATIO)
  );
}

function pairSettledRows(entries: SyncedEntry[], pendingRows: SyncedRow[]): SyncedPairs {
  return pairRows(
    { rows: entries, getKey: (entry) => Math.sign(entry.amountCents) },
    { rows: pendingRows, getKey: (row) => Math.sign(row.amountCents) },
    { maxDayDistance: MAX_SETTLEMENT_DISTANCE_DAYS, canPair: canSettleRow },
  );
}

function hasSameContent(entry: SyncedEntry, row: SyncedRow): boolean {
  return (
    entry.statementDate === row.statementDate &&
    entry.amountCents === row.amountCents &&
    entry.description === row.description
  );
}

/** A field takes the bank's new value only while it holds the bank's previous one, which keeps edits. */
async function applyBankChanges(
  db: Database,
  entry: SyncedEntry,
  previous: SyncedRow,
): Promise<void> {
  if (!previous.transactionId || hasSameContent(entry, previous)) return;
  const condition = eq(transactions.id, previous.transactionId);
  const { transaction, hasImport } = getOnlyRow(
    await db
      .select({ transaction: transactions, hasImport: isImported })
      .from(transactions)
      .where(condition),
  );
  const descriptionFields = {
    description: entry.description,
    searchText: createSearchText(entry),
    merchantName: entry.merchantName,
    merchantKey: entry.merchantKey,
    operation: entry.operation,
    counterpartyName: entry.counterpartyName,
    suggestedCategoryId: entry.suggestedCategoryId,
    suggestedConfidence: entry.suggestedConfidence,
  };
  await db
    .update(transactions)
    .set({
      date: transaction.date === previous.statementDate ? entry.date : transaction.date,
      ...(transaction.amountCents === previous.amountCents && { amountCents: entry.amountCents }),
      ...(transaction.description === previous.description && descriptionFields),
      ...(!hasImport && { statementDate: entry.statementDate, matchKey: entry.matchKey }),
    })
    .where(condition);
}

async function updateKnownRows(db: Database, pairs: SyncedPairs): Promise<void> {
  const changedPairs = [...pairs].filter(
    ([entry, row]) =>
      entry.externalId !== row.externalId ||
      entry.isPending !== row.isPending ||
      !hasSameContent(entry, row),
  );
  for (const [entry, row] of changedPairs) await applyBankChanges(db, entry, row);
  await updateRows(
    db,
    syncedRows,
    changedPairs.map(([entry, row]) => ({ ...entry, id: row.id })),
  );
}

/** The transaction of a cancelled pending row stays if a file or a manual entry also holds it. */
async function deleteCancelledRows(db: Database, rows: SyncedRow[]): Promise<void> {
  if (rows.length === 0) return;
  const transactionIds = rows.flatMap((row) =>
    row.manualEntryId ? [] : (row.transactionId ?? []),
  );
  await db.delete(syncedRows).where(
    inArray(
      syncedRows.id,
      rows.map((row) => row.id),
    ),
  );
  await db
    .delete(transactions)
    .where(
      and(
        inArray(transactions.id, transactionIds),
        ne(transactions.source, "manual"),
        not(isImported),
      ),
    );
}

async function recordNewEntries(
  context: Context,
  client: ClientRecord,
  accountId: string,
  entries: SyncedEntry[],
): Promise<void> {
  const { duplicates, matchedIds } = await recordTransactions(context, client, {
    accountId,
    source: "open_finance",
    entries,
  });
  await updateRows(
    context.db,
    transactions,
    matchedIds.map((id) => ({ id, accountId })),
  );
  await insertRows(
    context.db,
    syncedRows,
    entries.map((entry) => ({
      ...entry,
      accountId,
      transactionId: duplicates.get(entry.id)?.transactionId ?? entry.id,
    })),
  );
}

/** Brings one account up to date with a completely fetched window. Call it inside `changeLedger`. */
export async function recordSyncedEntries(
  context: Context,
  client: ClientRecord,
  { accountId, window, entries }: SyncedBatch,
): Promise<void> {
  const { db } = context;
  const knownRows = await db.select().from(syncedRows).where(eq(syncedRows.accountId, accountId));
  const pairs = pairByExternalId(entries, knownRows);
  const listUnknownEntries = (): SyncedEntry[] => listUnpairedRows(entries, pairs.keys());
  const listMissingRows = (): SyncedRow[] =>
    listUnpairedRows(knownRows, pairs.values()).filter(
      (row) => row.statementDate >= window.from && row.statementDate <= window.to,
    );
  const listMissingPendingRows = (): SyncedRow[] =>
    listMissingRows().filter((row) => row.isPending);

  // An `externalId` changes while its row is pending, and when the bank is linked again.
  for (const pair of pairByMerchant(listUnknownEntries(), listMissingRows())) pairs.set(...pair);

  // When a file already holds the settled amount, that row remains and the pending one is deleted.
  const duplicates = await findSyncDuplicates(db, client.id, accountId, listUnknownEntries());
  const unstoredEntries = listUnknownEntries().filter((entry) => !duplicates.has(entry.id));
  for (const pair of pairSettledRows(unstoredEntries, listMissingPendingRows())) pairs.set(...pair);

  await deleteCancelledRows(db, listMissingPendingRows());
  await updateKnownRows(db, pairs);
  await recordNewEntries(context, client, accountId, listUnknownEntries());
}
