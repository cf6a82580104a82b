import type { TransactionRow } from "../../db/tables/transactions.ts";
import { groupItems } from "../../utils/collections.ts";
import { getEpochDay } from "../../utils/dates.ts";
import { listUnpairedRows, pairRows, type PairingOptions, type PairingSide } from "./pairRows.ts";

/** A bank's feed and its statements date one transaction up to this many days apart. */
export const MAX_SYNC_DISTANCE_DAYS = 3;

export type MerchantRow = Pick<
  TransactionRow,
  "statementDate" | "amountCents" | "merchantKey" | "installmentNumber"
> &
  Partial<Pick<TransactionRow, "date" | "matchKey" | "parsedAmountCents" | "parsedMerchantKey">>;

const MIN_SHIFT_PAIR_COUNT = 2;
const MIN_SHIFT_PAIR_SHARE = 0.8;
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
  if (a.matchKey !== undefined && a.matchKey === b.matchKey) return true;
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
  { canPair = () => true, ...options }: PairingOptions<MerchantRow, MerchantRow>,
): Map<Left, Right> {
  const pairs = new Map<Left, Right>();
  if (rightRows.length === 0) return pairs;
  for (const leftVersion of ROW_VERSIONS) {
    for (const rightVersion of ROW_VERSIONS) {
      const versionPairs = pairRows(
        createPairingSide(listUnpairedRows(leftRows, pairs.keys()), leftVersion),
        createPairingSide(listUnpairedRows(rightRows, pairs.values()), rightVersion),
        {
          ...options,
          canPair: (a, b) => canPair(a.row, b.row) && isSameInstallment(a.row, b.row),
        },
      );
      for (const [left, right] of versionPairs) pairs.set(left.row, right.row);
    }
  }
  return pairs;
}

const MERCHANT_PAIRING = { maxDayDistance: MAX_SYNC_DISTANCE_DAYS, canPair: isSameMerchant };

function listUnrepeatedRows<Row extends MerchantRow>(rows: Row[]): Row[] {
  const groups = groupItems(rows, (row) => `${row.amountCents} ${row.merchantKey}`);
  return [...groups.values()].filter((group) => group.length === 1).flat();
}

/** Returns the days by which the right side dates nearly all unambiguous pairs later; null without such a number. */
function findDayShift(leftRows: MerchantRow[], rightRows: MerchantRow[]): number | null {
  const pairs = pairByAmount(
    listUnrepeatedRows(leftRows),
    listUnrepeatedRows(rightRows),
    MERCHANT_PAIRING,
  );
  const pairsByShift = groupItems(
    [...pairs],
    ([left, right]) => getEpochDay(right.statementDate) - getEpochDay(left.statementDate),
  );
  const minPairCount = Math.max(MIN_SHIFT_PAIR_COUNT, MIN_SHIFT_PAIR_SHARE * pairs.size);
  for (const [dayShift, { length }] of pairsByShift) {
    if (length >= minPairCount && Math.abs(dayShift) <= MAX_SYNC_DISTANCE_DAYS) return dayShift;
  }
  return null;
}

/**
 * Pairs rows of the same amount and merchant within 3 days. Dates alone cannot tell which of two
 * daily fares is which, so rows first pair at the shift that the other rows show.
 */
export function pairByMerchant<Left extends MerchantRow, Right extends MerchantRow>(
  leftRows: Left[],
  rightRows: Right[],
): Map<Left, Right> {
  if (rightRows.length === 0) return new Map();
  const dayShift = findDayShift(leftRows, rightRows);
  if (dayShift === null) return pairByAmount(leftRows, rightRows, MERCHANT_PAIRING);
  const shiftedPairs = pairByAmount(leftRows, rightRows, {
    ...MERCHANT_PAIRING,
    maxDayDistance: 0,
    dayShift,
  });
  const remainingPairs = pairByAmount(
    listUnpairedRows(leftRows, shiftedPairs.keys()),
    listUnpairedRows(rightRows, shiftedPairs.values()),
    MERCHANT_PAIRING,
  );
  return new Map([...shiftedPairs, ...remainingPairs]);
}
