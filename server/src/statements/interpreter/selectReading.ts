import { dropLines, type Entry } from "./entries.ts";
import { type Context, createReading, type Reading } from "./readings.ts";
import {
  findNextInstallments,
  findRestatedBalances,
  findRestatedSums,
  findRestatedTotals,
  listForeignTableCandidates,
  listSurplusCandidates,
  MAX_TABLE_COUNT,
} from "./surplusEntries.ts";
import { findPrintedTotals } from "./totalCheck.ts";

function getDifferenceCents({ summary: { totalCheck } }: Reading): number {
  return totalCheck ? totalCheck.actualCents - totalCheck.expectedCents : 0;
}

function omitEntries(context: Context, surplus: Entry[]): Context {
  return {
    ...context,
    entries: context.entries.filter((entry) => !surplus.includes(entry)),
    unreadLines: [...context.unreadLines, ...surplus.map(({ line }) => line.text)],
  };
}

/** Drops the dated lines that only restate an invoice's printed total. */
function dropRestatedTotals(context: Context, reading: Reading): Reading | null {
  if (!context.isCard || getDifferenceCents(reading) === 0) return null;
  const charges = context.entries.filter((_, index) => (reading.rows[index]?.amountCents ?? 0) < 0);
  const restatements = findRestatedTotals(charges, findPrintedTotals(context.notes));
  if (restatements.length === 0) return null;
  const entries = context.entries.filter((entry) => !restatements.includes(entry));
  return selectReading({ ...context, entries });
}

/** Omits a dated line that equals the sum of an invoice with no total, or an account's balance. */
function omitRestatedSum(context: Context, reading: Reading): Reading | null {
  const { invoice, closingBalance, totalCheck } = reading.summary;
  if (invoice && totalCheck) return null;
  const restatements = invoice
    ? findRestatedSums(context.entries, invoice.totalCents)
    : findRestatedBalances(context.entries, closingBalance?.amountCents);
  if (restatements.length === 0) return null;
  const alternative = createReading(omitEntries(context, restatements));
  return getDifferenceCents(alternative) === 0 ? alternative : null;
}

/** Drops the undated lines after a ledger whose rows are all dated and confirmed by its balances. */
function dropTrailingSummary(context: Context, reading: Reading): Reading | null {
  const { entries } = context;
  const endIndex = reading.rows.findLastIndex((row) => reading.confirmedRows.has(row)) + 1;
  const [ledger, trailing] = [entries.slice(0, endIndex), entries.slice(endIndex)];
  const isSummary =
    trailing.length > 0 &&
    ledger.length > trailing.length &&
    getDifferenceCents(reading) === 0 &&
    ledger.every(({ line }) => line.date) &&
    trailing.every(({ line, amount }) => !line.date && amount.isDoubtful);
  return isSummary ? createReading({ ...context, entries: ledger }) : null;
}

/** Omits the one group of entries without which the printed total holds. */
function omitSurplus(context: Context, reading: Reading): Reading | null {
  if (context.isCard && !reading.summary.totalCheck)
    return createReading(omitEntries(context, findNextInstallments(context.entries)));
  const differenceCents = getDifferenceCents(reading);
  if (differenceCents === 0) return null;
  const amountsCents = reading.rows.map((row) => row.amountCents);
  for (const surplus of listSurplusCandidates(context.entries, amountsCents, differenceCents)) {
    const alternative = createReading(omitEntries(context, surplus));
    if (getDifferenceCents(alternative) === 0) return alternative;
  }
  return null;
}

/** Omits the one further table, with its own balances, without which the ledger's balances hold. */
function omitForeignTable(context: Context, reading: Reading): Reading | null {
  if (context.isCard || getDifferenceCents(reading) === 0) return null;
  for (const isForeign of listForeignTableCandidates(context)) {
    const surplus = context.entries.filter(isForeign);
    if (surplus.length > context.entries.length / 2) continue;
    const remainder = dropLines(omitEntries(context, surplus), isForeign);
    const alternative = createReading(remainder);
    if (alternative.summary.totalCheck && getDifferenceCents(alternative) === 0) return alternative;
  }
  return null;
}

/** Restores the rows under a supposed heading of scheduled rows, if the total needs them. */
function restoreScheduled(context: Context, reading: Reading): Reading | null {
  if (getDifferenceCents(reading) === 0) return null;
  const { entries, scheduledEntries } = context;
  const blockIndexes = [...new Set(scheduledEntries.map((entry) => entry.blockIndex))];
  for (const lastBlockIndex of blockIndexes.slice(0, MAX_TABLE_COUNT)) {
    const restored = entries
      .concat(scheduledEntries.filter((entry) => entry.blockIndex <= lastBlockIndex))
      .sort((first, second) => first.lineIndex - second.lineIndex);
    const alternative = createReading({ ...context, entries: restored });
    if (getDifferenceCents(alternative) === 0) return alternative;
  }
  return null;
}

/** Reads the entries as rows. Those of a PDF that its own figures rule out become unread lines. */
export function selectReading(context: Context): Reading {
  const reading = createReading(context);
  if (!reading.hasSigns || context.document.fileType !== "pdf") return reading;
  return (
    dropTrailingSummary(context, reading) ??
    dropRestatedTotals(context, reading) ??
    omitRestatedSum(context, reading) ??
    restoreScheduled(context, reading) ??
    omitSurplus(context, reading) ??
    omitForeignTable(context, reading) ??
    reading
  );
}
