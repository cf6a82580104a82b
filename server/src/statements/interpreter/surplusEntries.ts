import { findMaxBy, sumValues } from "../statistics.ts";
import type { ClassifiedLines, Entry, LinePosition } from "./entries.ts";
import { parseInstallment } from "./installments.ts";

const MAX_BLOCK_COUNT = 50;
/** Each candidate table costs one more reading of the document. */
export const MAX_TABLE_COUNT = 10;
/** Fewer rows can add up to another one by chance. */
const MIN_SUMMED_ROW_COUNT = 4;

/**
 * Returns the groups of entries that may be no transactions and that sum to `differenceCents`:
 * the undated ones, one block, or every block from one onwards.
 */
export function listSurplusCandidates(
  entries: Entry[],
  amountsCents: number[],
  differenceCents: number,
): Entry[][] {
  const blockIndexes = [...new Set(entries.map((entry) => entry.blockIndex))]
    .slice(-MAX_BLOCK_COUNT)
    .reverse();
  const predicates: ((entry: Entry) => boolean)[] = [
    (entry) => !entry.line.date,
    ...blockIndexes.flatMap((blockIndex) => [
      (entry: Entry) => entry.blockIndex === blockIndex,
      (entry: Entry) => entry.blockIndex >= blockIndex,
    ]),
  ];
  return predicates
    .filter((isSurplus) => {
      const cents = entries.map((entry, index) => (isSurplus(entry) && amountsCents[index]) || 0);
      return Math.abs(sumValues(cents)) === Math.abs(differenceCents);
    })
    .map((isSurplus) => entries.filter(isSurplus))
    .filter((group) => group.length <= entries.length / 2);
}

/** Returns the entries of each block that holds only the successors of earlier installments. */
export function findNextInstallments(entries: Entry[]): Entry[] {
  const successorKeys = new Set<string>();
  const currentBlockIndexes = new Set<number>();
  for (const entry of entries) {
    const { installmentNumber, installmentCount } = parseInstallment(entry, true);
    const purchaseKey = `${entry.label.replace(/\d/g, "")}|${installmentCount}`;
    if (!successorKeys.has(`${purchaseKey}|${installmentNumber}`))
      currentBlockIndexes.add(entry.blockIndex);
    if (installmentNumber) successorKeys.add(`${purchaseKey}|${installmentNumber + 1}`);
  }
  return entries.filter((entry) => !currentBlockIndexes.has(entry.blockIndex));
}

/** Returns the largest `charges` if they equal one of `totalsCents`, as a payment slip's line does. */
export function findRestatedTotals(charges: Entry[], totalsCents: number[]): Entry[] {
  const largestCents =
    findMaxBy(charges, ({ amount }) => amount.absoluteCents)?.amount.absoluteCents ?? 0;
  const largest = charges.filter(({ amount }) => amount.absoluteCents === largestCents);
  const isTotal =
    totalsCents.includes(largestCents) && charges.length - largest.length >= MIN_SUMMED_ROW_COUNT;
  return isTotal ? largest : [];
}

/** Returns the one entry that equals the sum of an invoice's others. `invoiceCents` includes it. */
export function findRestatedSums(entries: Entry[], invoiceCents: number): Entry[] {
  const matches = entries.filter(({ amount }) => 2 * amount.absoluteCents === invoiceCents);
  return matches.length === 1 && entries.length > MIN_SUMMED_ROW_COUNT ? matches : [];
}

/** Returns the entries that stand apart, before or after the ledger, and equal its closing balance. */
export function findRestatedBalances(entries: Entry[], closingCents: number | undefined): Entry[] {
  const isApart = (entry: Entry): boolean =>
    entries.every(
      (other) =>
        other === entry || other.blockIndex !== entry.blockIndex || other.balanceCents !== null,
    );
  return entries.filter(
    (entry, index) =>
      (index === 0 || index === entries.length - 1) &&
      entries.length > MIN_SUMMED_ROW_COUNT &&
      entry.balanceCents === null &&
      entry.amount.absoluteCents === closingCents &&
      isApart(entry),
  );
}

/** Returns tests for the lines of each further table: one under another header, or from another opening balance on. */
export function listForeignTableCandidates({
  entries,
  balances,
}: ClassifiedLines): ((position: LinePosition) => boolean)[] {
  const headerTexts = new Set([...entries, ...balances].map((item) => item.headerText));
  const openings = balances.filter(({ kind }) => kind === "opening");
  return [
    ...[...headerTexts]
      .slice(1, MAX_TABLE_COUNT)
      .reverse()
      .map((text) => (position: LinePosition) => position.headerText === text),
    ...openings
      .slice(1, MAX_TABLE_COUNT)
      .reverse()
      .map(
        ({ lineIndex }) =>
          (position: LinePosition) =>
            position.lineIndex >= lineIndex,
      ),
  ];
}
