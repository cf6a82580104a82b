import { groupItems } from "../../utils/collections.ts";
import { getEpochDay } from "../../utils/dates.ts";

interface DatedRow {
  statementDate: string;
}

export interface PairingSide<Row> {
  rows: readonly Row[];
  /** Only rows with equal keys pair. */
  getKey(row: Row): string | number;
}

export interface PairingOptions<Left, Right> {
  maxDayDistance: number;
  /** Distances count from this many days after the left row. Defaults to 0. */
  dayShift?: number;
  canPair?(left: Left, right: Right): boolean;
}

/** Returns 0, -1, 1, -2, 2, ... */
function listDayOffsets(maxDayDistance: number): number[] {
  return [
    0,
    ...Array.from({ length: maxDayDistance }, (_, index) => [-index - 1, index + 1]).flat(),
  ];
}

/** In each round, gives each unpaired left row the first free right row at one of the round's day offsets. */
function pairGreedily<Left extends DatedRow, Right extends DatedRow>(
  left: PairingSide<Left>,
  right: PairingSide<Right>,
  rounds: number[][],
  canPair: (left: Left, right: Right) => boolean,
): Map<Left, Right> {
  const pairs = new Map<Left, Right>();
  if (left.rows.length === 0 || right.rows.length === 0) return pairs;
  const candidatesByKey = groupItems(
    right.rows,
    (row) => `${getEpochDay(row.statementDate)} ${right.getKey(row)}`,
  );
  for (const dayOffsets of rounds) {
    for (const row of left.rows) {
      for (const dayOffset of dayOffsets) {
        if (pairs.has(row)) break;
        const key = `${getEpochDay(row.statementDate) + dayOffset} ${left.getKey(row)}`;
        const candidates = candidatesByKey.get(key) ?? [];
        const match = candidates.find((candidate) => canPair(row, candidate));
        if (!match) continue;
        pairs.set(row, match);
        candidates.splice(candidates.indexOf(match), 1);
      }
    }
  }
  return pairs;
}

function listUnpairedKeys<Row>(
  side: PairingSide<Row>,
  pairedRows: Iterable<Row>,
): Set<string | number> {
  return new Set(listUnpairedRows(side.rows, pairedRows).map(side.getKey));
}

/** Returns the side's rows of `key`, oldest first. */
function selectKey<Row extends DatedRow>(
  { rows, getKey }: PairingSide<Row>,
  key: string | number,
): PairingSide<Row> {
  return {
    rows: rows
      .filter((row) => getKey(row) === key)
      .sort((a, b) => a.statementDate.localeCompare(b.statementDate)),
    getKey,
  };
}

/**
 * Pairs rows one-to-one, nearest `statementDate` first, unless date order gives more pairs. Ties
 * follow the order of `rows`.
 */
export function pairRows<Left extends DatedRow, Right extends DatedRow>(
  left: PairingSide<Left>,
  right: PairingSide<Right>,
  { maxDayDistance, dayShift = 0, canPair = () => true }: PairingOptions<Left, Right>,
): Map<Left, Right> {
  const dayOffsets = listDayOffsets(maxDayDistance).map((dayOffset) => dayOffset + dayShift);
  const nearestFirst = dayOffsets.map((dayOffset) => [dayOffset]);
  const pairs = pairGreedily(left, right, nearestFirst, canPair);
  const isComplete = pairs.size === Math.min(left.rows.length, right.rows.length);
  if (isComplete || pairs.size === 0 || maxDayDistance === 0) return pairs;

  // When one side dates a daily fare a day later, pairing by nearest date leaves out both ends.
  const earliestFirst = [dayOffsets.toSorted((a, b) => a - b)];
  const leftKeys = listUnpairedKeys(left, pairs.keys());
  const rightKeys = listUnpairedKeys(right, pairs.values());
  for (const [key, pairedRows] of groupItems([...pairs.keys()], left.getKey)) {
    if (!leftKeys.has(key) || !rightKeys.has(key)) continue;
    const keyPairs = pairGreedily(
      selectKey(left, key),
      selectKey(right, key),
      earliestFirst,
      canPair,
    );
    if (keyPairs.size <= pairedRows.length) continue;
    for (const row of pairedRows) pairs.delete(row);
    for (const pair of keyPairs) pairs.set(...pair);
  }
  return pairs;
}

export function listUnpairedRows<Row>(rows: readonly Row[], pairedRows: Iterable<Row>): Row[] {
  const paired = new Set(pairedRows);
  return rows.filter((row) => !paired.has(row));
}
