import type { StatementRow } from "../types.ts";
import { countDaysBetween } from "../values/dates.ts";
import type { Entry } from "./entries.ts";

const MAX_DETACHED_SHARE = 0.25;
const MAX_LEDGER_GAP_DAY_COUNT = 7;

export function flagRow(row: StatementRow): void {
  if (row.warnings.length === 0) row.warnings = ["doubtful_value"];
}

/**
 * Flags, in place, an account's short first or last block that has no balances, if all other rows
 * have one or are dated far from it. A list of savings or loans is such a block.
 * `rows[index]` comes from `entries[index]`.
 */
export function flagDetachedRows(rows: StatementRow[], entries: Entry[]): void {
  for (const blockIndex of [entries[0]?.blockIndex, entries.at(-1)?.blockIndex]) {
    const isInBlock = entries.map(
      (entry) => entry.blockIndex === blockIndex && entry.balanceCents === null,
    );
    const blockRows = rows.filter((_, index) => isInBlock[index]);
    if (blockRows.length > MAX_DETACHED_SHARE * rows.length) continue;
    const otherDates = [
      ...new Set(rows.filter((_, index) => !isInBlock[index]).map((row) => row.date)),
    ];
    const isDetached = blockRows.every((row) =>
      otherDates.every(
        (date) => Math.abs(countDaysBetween(date, row.date)) > MAX_LEDGER_GAP_DAY_COUNT,
      ),
    );
    const lacksBalances = entries.every(
      (entry) => (entry.blockIndex === blockIndex) === (entry.balanceCents === null),
    );
    if (!isDetached && !lacksBalances) continue;
    blockRows.forEach(flagRow);
  }
}

/** Flags, in place, the rows above the first header that borrow a date, if all others print one. */
export function flagTitleRows(rows: StatementRow[], entries: Entry[]): void {
  const tableIndex = entries.findIndex(({ headerText }) => headerText !== "");
  if (tableIndex < 0 || !entries.slice(tableIndex).every(({ line }) => line.date)) return;
  for (const [index, row] of rows.slice(0, tableIndex).entries())
    if (!entries[index]?.line.date) flagRow(row);
}
