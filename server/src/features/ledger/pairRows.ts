import { groupItems } from "../../utils/collections.ts";
import { getEpochDay } from "../../utils/dates.ts";

export interface PairingSide<Row> {
  rows: readonly Row[];
  /** Only rows with equal keys pair. */
  getKey(row: Row): string | number;
}

export interface PairingOptions<Left, Right> {
  maxDayDistance: number;
  canPair?(left: Left, right: Right): boolean;
}

/** Returns 0, -1, 1, -2, 2, ... */
function listDayOffsets(maxDayDistance: number): number[] {
  return [
    0,
    ...Array.from({ length: maxDayDistance }, (_, index) => [-index - 1, index + 1]).flat(),
  ];
}

/** Pairs rows one-to-one, nearest `statementDate` first. Ties follow the order of `rows`. */
export function pairRows<
  Left extends { statementDate: string },
  Right extends { statementDate: string },
>(
  left: PairingSide<Left>,
  right: PairingSide<Right>,
  { maxDayDistance, canPair = () => true }: PairingOptions<Left, Right>,
): Map<Left, Right> {
  const pairs = new Map<Left, Right>();
  if (left.rows.length === 0 || right.rows.length === 0) return pairs;
  const candidatesByKey = groupItems(
    right.rows,
    (row) => `${getEpochDay(row.statementDate)} ${right.getKey(row)}`,
  );
  for (const dayOffset of listDayOffsets(maxDayDistance)) {
    for (const row of left.rows) {
      if (pairs.has(row)) continue;
      const candidates =
        candidatesByKey.get(`${getEpochDay(row.statementDate) + dayOffset} ${left.getKey(row)}`) ??
        [];
      const match = candidates.find((candidate) => canPair(row, candidate));
      if (!match) continue;
      pairs.set(row, match);
      candidates.splice(candidates.indexOf(match), 1);
    }
  }
  return pairs;
}

export function listUnpairedRows<Row>(rows: readonly Row[], pairedRows: Iterable<Row>): Row[] {
  const paired = new Set(pairedRows);
  return rows.filter((row) => !paired.has(row));
}
