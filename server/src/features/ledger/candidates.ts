import { and, between, eq, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { importLinks, imports } from "../../db/tables/imports.ts";
import { syncedRows } from "../../db/tables/syncedRows.ts";
import { transactions, type TransactionRow } from "../../db/tables/transactions.ts";
import { addDays } from "../../utils/dates.ts";
import { MAX_SYNC_DISTANCE_DAYS, type MerchantRow } from "./merchantPairs.ts";

export type ComparableRow = MerchantRow & Pick<TransactionRow, "id" | "date" | "matchKey">;

/** `transactionId` is null for a synced row that the user deleted. */
export type SyncedCandidate = MerchantRow & { transactionId: string | null };

/** Matches the transactions contained in an import that satisfies `importCondition`. */
export function matchImported(importCondition: SQL | undefined): SQL<boolean> {
  return sql`((${transactions.id} in (
    select unnest(${importLinks.transactionIds})
    from ${importLinks} join ${imports} on ${eq(imports.id, importLinks.importId)}
    where ${importCondition}
  )) is true)`;
}

export const isImported = matchImported(eq(imports.clientId, transactions.clientId));

/** Matches the transactions that a bank's feed holds. */
export const isSynced = sql<boolean>`exists (select from ${syncedRows} as links where links.transaction_id = transactions.id)`;

/** Matches the dates at which a stored row can pair with one of `rows`. */
function matchNearbyDates(
  statementDate: typeof transactions.statementDate | typeof syncedRows.statementDate,
  rows: ComparableRow[],
): SQL | undefined {
  const dates = [
    ...new Set(rows.map((row) => row.statementDate)),
    ...new Set(rows.map((row) => row.date)),
  ].sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!firstDate || !lastDate) return sql`false`;
  const from = addDays(firstDate, -MAX_SYNC_DISTANCE_DAYS);
  const to = addDays(lastDate, MAX_SYNC_DISTANCE_DAYS);
  return or(between(statementDate, from, to), between(transactions.date, from, to));
}

/** Returns the transactions that satisfy `condition` and are dated near `incomingRows`. */
export function listStoredCandidates(
  db: Database,
  condition: SQL | undefined,
  incomingRows: ComparableRow[],
): Promise<ComparableRow[]> {
  return db
    .select({
      id: transactions.id,
      matchKey: transactions.matchKey,
      statementDate: transactions.statementDate,
      parsedAmountCents: transactions.parsedAmountCents,
      parsedMerchantKey: transactions.parsedMerchantKey,
      installmentNumber: transactions.installmentNumber,
      date: transactions.date,
      amountCents: transactions.amountCents,
      merchantKey: transactions.merchantKey,
    })
    .from(transactions)
    .where(and(condition, matchNearbyDates(transactions.statementDate, incomingRows)))
    .orderBy(transactions.sequence);
}

/** Returns the synced rows that satisfy `condition`, with the bank's values as their parsed ones. */
export async function listSyncedCandidates(
  db: Database,
  condition: SQL | undefined,
  incomingRows: ComparableRow[],
): Promise<SyncedCandidate[]> {
  const { date, amountCents, merchantKey, matchKey } = transactions;
  const rows = await db
    .select({ reported: syncedRows, current: { date, amountCents, merchantKey, matchKey } })
    .from(syncedRows)
    .leftJoin(transactions, eq(transactions.id, syncedRows.transactionId))
    .where(and(condition, matchNearbyDates(syncedRows.statementDate, incomingRows)))
    .orderBy(transactions.sequence);
  return rows.map(({ reported, current }) => ({
    ...reported,
    ...current,
    parsedAmountCents: reported.amountCents,
    parsedMerchantKey: reported.merchantKey,
  }));
}
