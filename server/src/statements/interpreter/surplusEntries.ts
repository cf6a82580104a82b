import { sumValues } from "../statistics.ts";
import type { Entry } from "./entries.ts";

const MAX_BLOCK_COUNT = 50;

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
