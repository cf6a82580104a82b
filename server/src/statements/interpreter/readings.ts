import { cleanText, type SourceDocument } from "../sourceDocument.ts";
import type { Statement, StatementRow } from "../types.ts";
import type { Sign } from "../values/amounts.ts";
import { getLatestDate } from "../values/dates.ts";
import { checkBalances } from "./balanceCheck.ts";
import { flagDetachedRows, flagRow, flagTitleRows } from "./detachedRows.ts";
import { type ClassifiedLines, dropLines, type Entry, type PrintedBalance } from "./entries.ts";
import { parseInstallment, shiftInstallmentDates } from "./installments.ts";
import { findClosingDate } from "./metadata.ts";
import { inferSignFromLabel, resolveSigns } from "./signs.ts";
import {
  findNextInstallments,
  findRestatedBalances,
  findRestatedTotals,
  listForeignTableCandidates,
  listSurplusCandidates,
  MAX_TABLE_COUNT,
} from "./surplusEntries.ts";
import { calculateInvoiceCents, checkInvoiceTotal, checkSheetTotals } from "./totalCheck.ts";
import type { DateResolver } from "./years.ts";

type Summary = Pick<Statement, "totalCheck" | "closingBalance" | "invoice">;

interface CheckedSummary extends Summary {
  /** The rows that a matching total or pair of balances covers. */
  confirmedRows: Set<StatementRow>;
}

interface Context extends ClassifiedLines {
  document: SourceDocument;
  resolveDate: DateResolver;
}

/** One way to read a document's entries as rows. */
interface Reading {
  rows: StatementRow[];
  summary: Summary;
  hasSigns: boolean;
  unreadLines: string[];
}

/** An advertisement or a remark accounts for this many. */
const MAX_STRAY_LINE_COUNT = 2;

function createRow(entry: Entry, date: string, sign: Sign, isCard: boolean): StatementRow {
  const { line, amount, label } = entry;
  const isDoubtful = line.isDoubtful || amount.isDoubtful;
  const warning = line.warning ?? (isDoubtful ? "doubtful_value" : null);
  const { installmentNumber, installmentCount } = parseInstallment(entry, isCard);
  return {
    statementDate: date,
    date,
    description: cleanText(line.description || line.category),
    amountCents: (sign || inferSignFromLabel(label)) * amount.absoluteCents,
    installmentNumber,
    installmentCount,
    sourceCategory: line.category ? cleanText(line.category) : null,
    mcc: /^\d{3,4}$/.test(line.mcc) ? Number(line.mcc) : null,
    warnings: warning ? [warning] : [],
  };
}

function findOpeningCents(balances: PrintedBalance[]): number | undefined {
  return balances.find(({ kind }) => kind === "opening")?.amountCents;
}

function summarizeCard(
  rows: StatementRow[],
  { document, notes, resolveDate }: Context,
): CheckedSummary {
  const latestPrintedDate = getLatestDate(rows.map((row) => row.statementDate));
  const closingDate =
    document.metadata?.closingDate ??
    findClosingDate(notes, latestPrintedDate, resolveDate) ??
    getLatestDate(rows.map((row) => row.date));
  const totalCheck = checkInvoiceTotal(rows, notes);
  const isConfirmed = totalCheck !== null && totalCheck.actualCents === totalCheck.expectedCents;
  return {
    totalCheck,
    confirmedRows: new Set(isConfirmed ? rows : []),
    closingBalance: document.metadata?.closingBalance ?? null,
    invoice: { closingDate, totalCents: Math.max(0, calculateInvoiceCents(rows, notes)) },
  };
}

function summarizeAccount(
  rows: StatementRow[],
  { document, entries, balances, notes, resolveDate }: Context,
): CheckedSummary {
  const { totalCheck, closingBalance, confirmedRows } = checkBalances(
    rows.map((row, index) => ({ row, balanceCents: entries[index]?.balanceCents ?? null })),
    balances.map((balance) => ({ ...balance, date: balance.date && resolveDate(balance.date) })),
    document,
  );
  return {
    totalCheck: totalCheck ?? checkSheetTotals(rows, notes, findOpeningCents(balances)),
    closingBalance: document.metadata?.closingBalance ?? closingBalance,
    invoice: null,
    confirmedRows,
  };
}

function createReading(context: Context, isCard: boolean): Reading {
  const { entries, balances, resolveDate } = context;
  const signs = resolveSigns(entries, isCard, findOpeningCents(balances));
  const rows = entries.map((entry, index) =>
    createRow(entry, resolveDate(entry.date), signs?.[index] ?? -1, isCard),
  );
  shiftInstallmentDates(
    rows,
    entries.every((entry) => entry.date.year === null),
  );
  const { confirmedRows, ...summary } = isCard
    ? summarizeCard(rows, context)
    : summarizeAccount(rows, context);
  for (const [index, row] of rows.entries()) {
    const isConfirmed = confirmedRows.has(row);
    if (signs?.[index] === 0 && !isConfirmed) flagRow(row);
    // An account's scheduled rows can print forecast balances, which confirm nothing.
    if (entries[index]?.mayBeScheduled && !(isCard && isConfirmed)) flagRow(row);
  }
  if (!isCard && context.document.fileType === "pdf") {
    flagDetachedRows(rows, entries);
    flagTitleRows(rows, entries);
  }
  const mayMissRows = !summary.totalCheck && context.strayLines.length > MAX_STRAY_LINE_COUNT;
  const unreadLines = context.unreadLines.concat(mayMissRows ? context.strayLines : []);
  return { rows, summary, hasSigns: signs !== null, unreadLines };
}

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

/** Omits the dated lines that only restate the invoice's total or the account's balance. */
function omitRestatements(context: Context, reading: Reading, isCard: boolean): Reading | null {
  const { entries } = context;
  const { invoice, closingBalance, totalCheck } = reading.summary;
  const restatements = isCard
    ? findRestatedTotals(entries, invoice?.totalCents ?? 0)
    : findRestatedBalances(entries, closingBalance?.amountCents);
  const isConfirmed = isCard && totalCheck !== null && getDifferenceCents(reading) === 0;
  if (restatements.length === 0 || isConfirmed) return null;
  const alternative = createReading(omitEntries(context, restatements), isCard);
  if (getDifferenceCents(alternative) !== 0) return null;
  // A printed total proves that the line is no purchase; a balance can be equal by chance.
  return isCard && totalCheck ? { ...alternative, unreadLines: reading.unreadLines } : alternative;
}

/** Omits the one group of entries without which the printed total holds. */
function omitSurplus(context: Context, reading: Reading, isCard: boolean): Reading | null {
  if (isCard && !reading.summary.totalCheck)
    return createReading(omitEntries(context, findNextInstallments(context.entries)), isCard);
  const differenceCents = getDifferenceCents(reading);
  if (differenceCents === 0) return null;
  const amountsCents = reading.rows.map((row) => row.amountCents);
  for (const surplus of listSurplusCandidates(context.entries, amountsCents, differenceCents)) {
    const alternative = createReading(omitEntries(context, surplus), isCard);
    if (getDifferenceCents(alternative) === 0) return alternative;
  }
  return null;
}

/** Omits the one further table, with its own balances, without which the ledger's balances hold. */
function omitForeignTable(context: Context, reading: Reading): Reading | null {
  if (getDifferenceCents(reading) === 0) return null;
  for (const isForeign of listForeignTableCandidates(context)) {
    const surplus = context.entries.filter(isForeign);
    if (surplus.length > context.entries.length / 2) continue;
    const remainder = dropLines(omitEntries(context, surplus), isForeign);
    const alternative = createReading(remainder, false);
    if (alternative.summary.totalCheck && getDifferenceCents(alternative) === 0) return alternative;
  }
  return null;
}

/** Restores the rows under a supposed heading of scheduled rows, if the total needs them. */
function restoreScheduled(context: Context, reading: Reading, isCard: boolean): Reading | null {
  if (getDifferenceCents(reading) === 0) return null;
  const { entries, scheduledEntries } = context;
  const blockIndexes = [...new Set(scheduledEntries.map((entry) => entry.blockIndex))];
  for (const lastBlockIndex of blockIndexes.slice(0, MAX_TABLE_COUNT)) {
    const restored = entries
      .concat(scheduledEntries.filter((entry) => entry.blockIndex <= lastBlockIndex))
      .sort((first, second) => first.lineIndex - second.lineIndex);
    const alternative = createReading({ ...context, entries: restored }, isCard);
    if (getDifferenceCents(alternative) === 0) return alternative;
  }
  return null;
}

/** Reads the entries as rows. Those of a PDF that its own figures rule out become unread lines. */
export function selectReading(context: Context, isCard: boolean): Reading {
  const reading = createReading(context, isCard);
  if (!reading.hasSigns || context.document.fileType !== "pdf") return reading;
  return (
    omitRestatements(context, reading, isCard) ??
    restoreScheduled(context, reading, isCard) ??
    omitSurplus(context, reading, isCard) ??
    (isCard ? null : omitForeignTable(context, reading)) ??
    reading
  );
}
