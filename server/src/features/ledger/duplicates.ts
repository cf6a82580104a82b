import { and, between, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { transactions, type TransactionRow } from "../../db/tables/transactions.ts";
import { listUnpairedRows, pairRows } from "./pairRows.ts";

export type ComparableRow = Pick<
  TransactionRow,
  "id" | "statementDate" | "amountCents" | "installmentNumber" | "matchKey"
>;

export interface Duplicate {
  transactionId: string;
  status: "duplicate" | "possible_duplicate";
}

/** Two installments of one purchase can share date, amount and description. */
function isSameInstallment(a: ComparableRow, b: ComparableRow): boolean {
  return (
    a.installmentNumber === null ||
    b.installmentNumber === null ||
    a.installmentNumber === b.installmentNumber
  );
}

/** Matches incoming rows to the stored rows of one account, one-to-one. The result's keys are incoming ids. */
export function matchDuplicates(
  incomingRows: ComparableRow[],
  storedRows: ComparableRow[],
): Map<string, Duplicate> {
  const exactPairs = pairRows(
    { rows: incomingRows, getKey: (row) => row.matchKey },
    { rows: storedRows, getKey: (row) => row.matchKey },
    { maxDayDistance: 0 },
  );
  const possiblePairs = pairRows(
    { rows: listUnpairedRows(incomingRows, exactPairs.keys()), getKey: (row) => row.amountCents },
    { rows: listUnpairedRows(storedRows, exactPairs.values()), getKey: (row) => row.amountCents },
    { maxDayDistance: 0, canPair: isSameInstallment },
  );
  const duplicates = new Map<string, Duplicate>();
  for (const [row, stored] of exactPairs)
    duplicates.set(row.id, { transactionId: stored.id, status: "duplicate" });
  for (const [row, stored] of possiblePairs)
    duplicates.set(row.id, { transactionId: stored.id, status: "possible_duplicate" });
  return duplicates;
}

export async function findDuplicates(
  db: Database,
  accountId: string | null,
  incomingRows: ComparableRow[],
): Promise<Map<string, Duplicate>> {
  const dates = incomingRows.map((row) => row.statementDate).sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!accountId || !firstDate || !lastDate) return new Map();
  const { id, statementDate, amountCents, installmentNumber, matchKey } = transactions;
  const storedRows = await db
    .select({ id, statementDate, amountCents, installmentNumber, matchKey })
    .from(transactions)
    .where(and(eq(transactions.accountId, accountId), between(statementDate, firstDate, lastDate)))
    .orderBy(transactions.sequence);
  return matchDuplicates(incomingRows, storedRows);
}
