import { and, eq, isNotNull, lt, sql } from "drizzle-orm";
import { defineQuery, type Query } from "../../db/Query.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { groupItems, sumValues } from "../../utils/collections.ts";
import { addMonths, countMonthsBetween, getMonth, listMonths } from "../../utils/dates.ts";
import type { Commitments } from "./schemas.ts";

interface Installment {
  accountId: string | null;
  merchantKey: string;
  merchantName: string;
  date: string;
  amountCents: number;
  number: number;
  count: number;
}

function getLastMonth({ date, number, count }: Installment): string {
  return addMonths(getMonth(date), count - number);
}

/** Returns the number of months by which the two rows disagree on the purchase's last month. */
function getMonthOffset(row: Installment, laterRow: Installment): number {
  return (
    countMonthsBetween(getMonth(row.date), getMonth(laterRow.date)) - (laterRow.number - row.number)
  );
}

/** Tests for a later installment of the same purchase, most reliable first. */
const SUCCESSOR_TESTS: ((row: Installment, laterRow: Installment) => boolean)[] = [
  // One installment takes the division's remainder. Two can share a month, when the issuer dates
  // the second at the start of the next billing cycle or the client pays early.
  (row, laterRow) =>
    Math.abs(row.amountCents - laterRow.amountCents) < row.count &&
    Math.abs(getMonthOffset(row, laterRow)) <= 1,
  (row, laterRow) => getMonthOffset(row, laterRow) === 0,
];

/** Keeps the latest installment of each of one merchant's purchases. Two equal purchases keep one each. */
function selectLatestInstallments(installments: Installment[]): Installment[] {
  const successors = installments.toSorted(
    (a, b) => a.number - b.number || a.date.localeCompare(b.date),
  );
  const latestRows = new Set(successors);
  for (const isSuccessor of SUCCESSOR_TESTS) {
    for (const row of latestRows) {
      const index = successors.findIndex(
        (other) => other.number > row.number && other.date >= row.date && isSuccessor(row, other),
      );
      if (index < 0) continue;
      successors.splice(index, 1);
      latestRows.delete(row);
    }
  }
  return [...latestRows];
}

export function calculateCommitments(installments: Installment[], month: string): Commitments {
  const groups = groupItems(
    installments,
    (row) => `${row.accountId} ${row.merchantKey} ${row.count}`,
  );
  const purchases = [...groups.values()]
    .flatMap(selectLatestInstallments)
    .map((row) => {
      const lastMonth = getLastMonth(row);
      const dueMonths = listMonths(lastMonth, row.count - row.number).filter(
        (dueMonth) => dueMonth > month,
      );
      return {
        merchantName: row.merchantName,
        installmentCents: -row.amountCents,
        remainingCount: dueMonths.length,
        lastMonth,
        dueMonths,
      };
    })
    .filter((purchase) => purchase.remainingCount > 0)
    .sort((a, b) => b.installmentCents - a.installmentCents);
  const months = [...new Set(purchases.flatMap((purchase) => purchase.dueMonths))]
    .sort()
    .map((dueMonth) => ({
      month: dueMonth,
      amountCents: sumValues(purchases, (purchase) =>
        dueMonth <= purchase.lastMonth ? purchase.installmentCents : 0,
      ),
    }));
  return { totalCents: sumValues(months, ({ amountCents }) => amountCents), months, purchases };
}

const queryOpenInstallments = defineQuery((db, getPlaceholder) => {
  const {
    accountId,
    merchantKey,
    merchantName,
    date,
    amountCents,
    installmentNumber,
    installmentCount,
  } = transactions;
  return db
    .select({
      accountId,
      merchantKey,
      merchantName,
      date,
      amountCents,
      number: sql<number>`${installmentNumber}`,
      count: sql<number>`${installmentCount}`,
    })
    .from(transactions)
    .where(
      and(
        eq(transactions.clientId, getPlaceholder("clientId")),
        lt(date, getPlaceholder("endDate")),
        isNotNull(installmentCount),
        lt(amountCents, 0),
        // The extra month keeps a last installment that can succeed an open one.
        sql`${date} + make_interval(months => ${installmentCount} - ${installmentNumber} + 1) >= ${getPlaceholder("endDate")}::date`,
      ),
    );
});

export function queryCommitments(clientId: string, month: string): Query<Commitments> {
  return queryOpenInstallments({ clientId, endDate: `${addMonths(month, 1)}-01` }).map(
    (installments) => calculateCommitments(installments, month),
  );
}
