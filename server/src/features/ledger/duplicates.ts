import { and, eq, isNull, ne, not, or } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { imports } from "../../db/tables/imports.ts";
import { syncedRows } from "../../db/tables/syncedRows.ts";
import { transactions } from "../../db/tables/transactions.ts";
import {
  isSynced,
  listStoredCandidates,
  listSyncedCandidates,
  matchImported,
  type ComparableRow,
  type SyncedCandidate,
} from "./candidates.ts";
import { pairByAmount, pairByMerchant } from "./merchantPairs.ts";
import { listUnpairedRows, pairRows } from "./pairRows.ts";

export interface Duplicate {
  /** Null when the row matches a synced row that the user deleted. */
  transactionId: string | null;
  status: "duplicate" | "possible_duplicate";
  /** The rows agree on amount and merchant, and may differ in date and description. */
  isMerchantMatch?: boolean;
  /** The rows agree on date, amount, installment and description. */
  hasSameKey?: boolean;
}

/** The keys are the ids of incoming rows. */
export type Duplicates = Map<string, Duplicate>;

function matchByMerchant(incomingRows: ComparableRow[], candidates: SyncedCandidate[]): Duplicates {
  const duplicates: Duplicates = new Map();
  for (const [row, { transactionId, statementDate, matchKey }] of pairByMerchant(
    incomingRows,
    candidates,
  )) {
    const status = transactionId ? "duplicate" : "possible_duplicate";
    const hasSameKey = row.matchKey === matchKey && row.statementDate === statementDate;
    duplicates.set(row.id, { transactionId, status, isMerchantMatch: true, hasSameKey });
  }
  return duplicates;
}

/**
 * Matches a file's rows to those of one account, one-to-one: first by match key, then to synced rows
 * by amount and merchant, and last, as possible duplicates, by date and amount. Synced rows skip the
 * first step, because a bank that dates rows later gives today's fare the key of tomorrow's.
 */
export function matchDuplicates(
  incomingRows: ComparableRow[],
  storedRows: ComparableRow[],
  syncedCandidates: SyncedCandidate[] = [],
): Duplicates {
  const syncedIds = new Set(syncedCandidates.map((row) => row.transactionId));
  const exactPairs = pairRows(
    { rows: incomingRows, getKey: (row) => row.matchKey },
    { rows: storedRows.filter((row) => !syncedIds.has(row.id)), getKey: (row) => row.matchKey },
    { maxDayDistance: 0 },
  );
  const matchedIds = new Set<string | null>([...exactPairs.values()].map((row) => row.id));
  const inexactRows = listUnpairedRows(incomingRows, exactPairs.keys());

  const duplicates = matchByMerchant(inexactRows, syncedCandidates);
  for (const { transactionId } of duplicates.values()) matchedIds.add(transactionId);

  const possiblePairs = pairByAmount(
    inexactRows.filter((row) => !duplicates.has(row.id)),
    storedRows.filter((row) => !matchedIds.has(row.id)),
    { maxDayDistance: 0 },
  );

  for (const [row, stored] of exactPairs)
    duplicates.set(row.id, { transactionId: stored.id, status: "duplicate", hasSameKey: true });
  for (const [row, stored] of possiblePairs)
    duplicates.set(row.id, { transactionId: stored.id, status: "possible_duplicate" });
  return duplicates;
}

/** For a file's rows. A synced row that another file holds matches only as that file printed it. */
export async function findDuplicates(
  db: Database,
  accountId: string | null,
  incomingRows: ComparableRow[],
): Promise<Duplicates> {
  if (!accountId) return new Map();
  const isUnimportedSyncedRow = and(
    eq(syncedRows.accountId, accountId),
    not(matchImported(eq(imports.accountId, accountId))),
  );
  return matchDuplicates(
    incomingRows,
    await listStoredCandidates(db, eq(transactions.accountId, accountId), incomingRows),
    await listSyncedCandidates(db, isUnimportedSyncedRow, incomingRows),
  );
}

/** For new rows of a bank's feed: the account's imported and manual rows, and manual ones with no account. */
export async function findSyncDuplicates(
  db: Database,
  clientId: string,
  accountId: string | null,
  incomingRows: ComparableRow[],
): Promise<Duplicates> {
  const condition = and(
    eq(transactions.clientId, clientId),
    or(
      isNull(transactions.accountId),
      accountId ? eq(transactions.accountId, accountId) : undefined,
    ),
    not(isSynced),
  );
  const storedRows = await listStoredCandidates(db, condition, incomingRows);
  return matchByMerchant(
    incomingRows,
    storedRows.map((row) => ({ ...row, transactionId: row.id })),
  );
}

/** For manual rows: the synced rows that stand for no other manual row, in any account if none is given. */
export async function findManualDuplicates(
  db: Database,
  clientId: string,
  accountId: string | null,
  incomingRows: ComparableRow[],
): Promise<Duplicates> {
  const condition = and(
    eq(transactions.clientId, clientId),
    accountId ? eq(transactions.accountId, accountId) : undefined,
    ne(transactions.source, "manual"),
    isNull(syncedRows.manualEntryId),
  );
  return matchByMerchant(incomingRows, await listSyncedCandidates(db, condition, incomingRows));
}
