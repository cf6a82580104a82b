import type { TransactionRow } from "../../db/tables/transactions.ts";
import { listUnpairedRows, pairRows, type PairingOptions, type PairingSide } from "./pairRows.ts";

/** A bank's feed and its statements date one transaction up to this many days apart. */
export const MAX_SYNC_DISTANCE_DAYS = 3;

export type MerchantRow = Pick<
  TransactionRow,
  "statementDate" | "amountCents" | "merchantKey" | "installmentNumber"
> &
  Partial<Pick<TransactionRow, "date" | "parsedAmountCents" | "parsedMerchantKey">>;

const ROW_VERSIONS = ["parsed", "current"] as const;

interface RowVersion<Row> {
  row: Row;
  statementDate: string;
}

/** Two installments of one purchase can share date, amount and description. */
function isSameInstallment(a: MerchantRow, b: MerchantRow): boolean {
  return (
    a.installmentNumber === null ||
    b.installmentNumber === null ||
    a.installmentNumber === b.installmentNumber
  );
}

function isSameMerchant(a: MerchantRow, b: MerchantRow): boolean {
  return [a.merchantKey, a.parsedMerchantKey ?? a.merchantKey].some(
    (key) => key === b.merchantKey || key === b.parsedMerchantKey,
  );
}

function isChanged({ date, statementDate, amountCents, parsedAmountCents }: MerchantRow): boolean {
  return (
    (date ?? statementDate) !== statementDate || (parsedAmountCents ?? amountCents) !== amountCents
  );
}

function createPairingSide<Row extends MerchantRow>(
  rows: Row[],
  version: (typeof ROW_VERSIONS)[number],
): PairingSide<RowVersion<Row>> {
  if (version === "parsed") {
    return {
      rows: rows.map((row) => ({ row, statementDate: row.statementDate })),
      getKey: ({ row }) => row.parsedAmountCents ?? row.amountCents,
    };
  }
  return {
    rows: rows
      .filter(isChanged)
      .map((row) => ({ row, statementDate: row.date ?? row.statementDate })),
    getKey: ({ row }) => row.amountCents,
  };
}

/**
 * Pairs rows of the same amount and installment, one-to-one. A row is compared as it was parsed and
 * as it is now, because an edit either departs from the bank's values or corrects to them.
 */
export function pairByAmount<Left extends MerchantRow, Right extends MerchantRow>(
  leftRows: Left[],
  rightRows: Right[],
  { maxDayDistance, canPair = () => true }: PairingOptions<MerchantRow, MerchantRow>,
): Map<Left, Right> {
  const pairs = new Map<Left, Right>();
  if (rightRows.length === 0) return pairs;
  for (const leftVersion of ROW_VERSIONS) {
    for (const rightVersion of ROW_VERSIONS) {
      const versionPairs = pairRows(
        createPairingSide(listUnpairedRows(leftRows, pairs.keys()), leftVersion),
        createPairingSide(listUnpairedRows(rightRows, pairs.values()), rightVersion),
        {
          maxDayDistance,
          canPair: (a, b) => canPair(a.row, b.row) && isSameInstallment(a.row, b.row),
        },
      );
      for (const [left, right] of versionPairs) pairs.set(left.row, right.row);
    }
  }
  return pairs;
}

/** Pairs rows of the same amount and merchant within 3 days. */
export function pairByMerchant<Left extends MerchantRow, Right extends MerchantRow>(
  leftRows: Left[],
  rightRows: Right[],
): Map<Left, Right> {
  return pairByAmount(leftRows, rightRows, {
    maxDayDistance: MAX_SYNC_DISTANCE_DAYS,
    canPair: isSameMerchant,
  });
}
