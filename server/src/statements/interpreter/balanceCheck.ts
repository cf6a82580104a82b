import type { SourceDocument } from "../sourceDocument.ts";
import { findMaxBy, getShare, sumValues } from "../statistics.ts";
import type { Statement, StatementRow } from "../types.ts";
import { getLatestDate } from "../values/dates.ts";
import type { PrintedBalance } from "./entries.ts";

export interface LedgerRow {
  row: StatementRow;
  /** The printed balance after this row. */
  balanceCents: number | null;
}

export type DatedBalance = Omit<PrintedBalance, "date"> & { date: string | null };

/** The rows between two printed balances. */
interface Segment {
  rows: StatementRow[];
  startCents: number;
  endCents: number;
}

function sortByDate(ledger: LedgerRow[]): LedgerRow[] {
  return ledger.toSorted(
    ({ row: first }, { row: second }) =>
      Number(first.statementDate > second.statementDate) -
      Number(first.statementDate < second.statementDate),
  );
}

function getDifferenceCents({ rows, startCents, endCents }: Segment): number {
  return endCents - startCents - sumValues(rows.map((row) => row.amountCents));
}

function isReconciled(segment: Segment | undefined): boolean {
  return segment === undefined || getDifferenceCents(segment) === 0;
}

function splitSegments(
  ledger: LedgerRow[],
  openingCents: number | undefined,
  closingCents: number | undefined,
): Segment[] {
  const segments: Segment[] = [];
  let startCents = openingCents;
  let rows: StatementRow[] = [];
  for (const [index, { row, balanceCents }] of ledger.entries()) {
    rows.push(row);
    const printedCents = (index === ledger.length - 1 ? closingCents : undefined) ?? balanceCents;
    if (printedCents === null) continue;
    // Some statements mark an overdrawn balance only by its colour.
    if (segments.length === 0 && startCents && openingCents === undefined) {
      if (isReconciled({ rows, startCents: -startCents, endCents: printedCents })) startCents *= -1;
    }
    const isOverdrawn =
      printedCents > 0 &&
      startCents !== undefined &&
      isReconciled({ rows, startCents, endCents: -printedCents });
    const endCents = isOverdrawn ? -printedCents : printedCents;
    if (startCents !== undefined) segments.push({ rows, startCents, endCents });
    startCents = endCents;
    rows = [];
  }
  return segments;
}

/** Keeps one balance for each day, on the day's last row. `sorted` is in date order. */
function attachDailyBalances(
  sorted: LedgerRow[],
  getCents: (item: LedgerRow) => number | null,
): LedgerRow[] {
  return sorted.map((item, index) => {
    const endsDay = sorted[index + 1]?.row.statementDate !== item.row.statementDate;
    return { row: item.row, balanceCents: endsDay ? getCents(item) : null };
  });
}

/** Where each row repeats the balance of its posting day, which may follow its date, keeps the last of each run. */
function dropRepeatedBalances(ledger: LedgerRow[]): LedgerRow[] {
  return ledger.map(({ row, balanceCents }, index) => ({
    row,
    balanceCents: balanceCents === ledger[index + 1]?.balanceCents ? null : balanceCents,
  }));
}

/** Returns the possible chronological orders of the rows, each with its balances. */
function listChronologies(ledger: LedgerRow[], balances: DatedBalance[]): LedgerRow[][] {
  const sorted = sortByDate(ledger);
  if (ledger.some(({ balanceCents }) => balanceCents !== null)) {
    const reversed = ledger.toReversed();
    const withDailyBalances = attachDailyBalances(sorted, (item) => item.balanceCents);
    return [
      sorted,
      sortByDate(reversed),
      ledger,
      reversed,
      withDailyBalances,
      dropRepeatedBalances(ledger),
    ];
  }
  if (balances.length === 0) return [];
  const dailyBalances = listBalances(balances, "daily");
  // A day can print several balances, with and without its automatic investment.
  return [dailyBalances, dailyBalances.toReversed()].map((items) => {
    const centsByDate = new Map(items.map(({ date, amountCents }) => [date, amountCents]));
    return attachDailyBalances(sorted, ({ row }) => centsByDate.get(row.statementDate) ?? null);
  });
}

/** Corrects OCR errors in place where the neighbouring balances leave one explanation. */
function repairSegments(segments: Segment[]): void {
  for (const [index, segment] of segments.entries()) {
    const differenceCents = getDifferenceCents(segment);
    if (differenceCents === 0) continue;
    const next = segments[index + 1];
    if (next && getDifferenceCents(next) === -differenceCents) {
      // Opposite differences on both sides of a balance mean that the balance was misread.
      segment.endCents -= differenceCents;
      next.startCents = segment.endCents;
      continue;
    }
    const invertedRows = segment.rows.filter((row) => differenceCents === -2 * row.amountCents);
    const doubtfulRows = segment.rows.filter((row) => row.warnings.length > 0);
    const areBalancesConfirmed =
      index > 0 && next && isReconciled(segments[index - 1]) && isReconciled(next);
    const candidates = areBalancesConfirmed
      ? [invertedRows, segment.rows, doubtfulRows]
      : [invertedRows];
    const row = candidates.find((rows) => rows.length === 1)?.[0];
    if (!row || row.amountCents === -differenceCents) continue;
    row.amountCents += differenceCents;
    row.warnings = ["doubtful_value"];
  }
}

/** Negates, in place, each amount that its own two balances show to have lost its minus. */
function restoreMinusSigns(segments: Segment[]): void {
  for (const [index, segment] of segments.entries()) {
    const [row, ...otherRows] = segment.rows;
    if (!row || otherRows.length > 0 || row.amountCents < 0) continue;
    const areBalancesConfirmed =
      isReconciled(segments[index - 1]) && isReconciled(segments[index + 1]);
    if (areBalancesConfirmed && getDifferenceCents(segment) === -2 * row.amountCents)
      row.amountCents *= -1;
  }
}

function listBalances(balances: DatedBalance[], kind: DatedBalance["kind"]): DatedBalance[] {
  return balances
    .filter((balance) => balance.kind === kind)
    .sort((first, second) =>
      first.date && second.date ? first.date.localeCompare(second.date) : 0,
    );
}

/** Compares the rows with the printed balances, and marks the rows that do not add up. */
export function checkBalances(
  ledger: LedgerRow[],
  balances: DatedBalance[],
  { fileType, isOcr }: Pick<SourceDocument, "fileType" | "isOcr">,
): Pick<Statement, "totalCheck" | "closingBalance"> & { confirmedRows: Set<StatementRow> } {
  const dates = ledger.map(({ row }) => row.statementDate);
  const latestDate = getLatestDate(dates);
  const earliestDate = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const dailyBalances = listBalances(balances, "daily");
  const opening =
    listBalances(balances, "opening")[0] ??
    dailyBalances.findLast(({ date }) => date !== null && date < earliestDate);
  const lastDayCents = dailyBalances.findLast(({ date }) => date === latestDate)?.amountCents;
  const closing = listBalances(balances, "closing").at(-1);
  const candidates = listChronologies(ledger, balances).map((chronology) => {
    const lastCents = chronology.at(-1)?.balanceCents ?? lastDayCents;
    const closingCents = closing?.amountCents ?? lastCents;
    return { lastCents, segments: splitSegments(chronology, opening?.amountCents, closingCents) };
  });
  const { segments = [], lastCents = null } =
    findMaxBy(candidates, (candidate) => getShare(candidate.segments, isReconciled)) ?? {};
  if (isOcr) repairSegments(segments);
  else if (fileType === "pdf" && getShare(segments, isReconciled) > 0.8)
    restoreMinusSigns(segments);
  // One segment spans the whole file, so it singles out no row.
  const mismatches =
    segments.length > 1 ? segments.filter((segment) => !isReconciled(segment)) : [];
  for (const row of mismatches.flatMap((segment) => segment.rows))
    row.warnings.push("balance_mismatch");

  const running = lastCents === null ? undefined : { date: latestDate, amountCents: lastCents };
  const balance =
    closing ?? running ?? dailyBalances.at(-1) ?? listBalances(balances, "current").at(-1);
  const closingBalance = balance
    ? { date: balance.date ?? latestDate, amountCents: balance.amountCents }
    : null;
  const [first, last] = [segments[0], segments.at(-1)];
  const confirmedRows = new Set(segments.filter(isReconciled).flatMap(({ rows }) => rows));
  if (!first || !last) return { totalCheck: null, closingBalance, confirmedRows };
  const changeCents = sumValues(segments.flatMap(({ rows }) => rows.map((row) => row.amountCents)));
  return {
    totalCheck: {
      kind: "balance",
      expectedCents: last.endCents,
      actualCents: first.startCents + changeCents,
    },
    closingBalance,
    confirmedRows,
  };
}
