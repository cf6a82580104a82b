import { cleanText, type SourceDocument } from "../sourceDocument.ts";
import type { Statement, StatementRow } from "../types.ts";
import type { Sign } from "../values/amounts.ts";
import { getLatestDate } from "../values/dates.ts";
import { checkBalances } from "./balanceCheck.ts";
import { flagDetachedRows, flagRow, flagTitleRows } from "./detachedRows.ts";
import { type ClassifiedLines, dropTables, type Entry, type PrintedBalance } from "./entries.ts";
import { parseInstallment, shiftInstallmentDates } from "./installments.ts";
import { findClosingDate } from "./metadata.ts";
import { inferSignFromLabel, resolveSigns } from "./signs.ts";
import {
  findNextInstallments,
  findRestatedBalances,
  findRestatedTotals,
  listSurplusCandidates,
} from "./surplusEntries.ts";
import { calculateInvoiceCents, checkInvoiceTotal, checkSheetTotals } from "./totalCheck.ts";
import type { DateResolver } from "./years.ts";

type Summary = Pick<Statement, "totalCheck" | "closingBalance" | "invoice">;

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
const MAX_TABLE_COUNT = 10;

function createRow(entry: Entry, date: string, sign: Sign, isCard: boolean): StatementRow {
  const { line, amount, label } = entry;
  const isDoubtful = line.isDoubtful || amount.isDoubtful || sign === 0;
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

function summarizeCard(rows: StatementRow[], { document, notes, resolveDate }: Context): Summary {
  const latestPrintedDate = getLatestDate(rows.map((row) => row.statementDate));
  const closingDate =
    document.metadata?.closingDate ??
    findClosingDate(notes, latestPrintedDate, resolveDate) ??
    getLatestDate(rows.map((row) => row.date));
  return {
    totalCheck: checkInvoiceTotal(rows, notes),
    closingBalance: document.metadata?.closingBalance ?? null,
    invoice: { closingDate, totalCents: Math.max(0, calculateInvoiceCents(rows, notes)) },
  };
}

function summarizeAccount(
  rows: StatementRow[],
  { document, entries, balances, notes, resolveDate }: Context,
): Summary {
  const { totalCheck, closingBalance } = checkBalances(
    rows.map((row, index) => ({ row, balanceCents: entries[index]?.balanceCents ?? null })),
    balances.map((balance) => ({ ...balance, date: balance.date && resolveDate(balance.date) })),
    document,
  );
  return {
    totalCheck: totalCheck ?? checkSheetTotals(rows, notes, findOpeningCents(balances)),
    closingBalance: document.metadata?.closingBalance ?? closingBalance,
    invoice: null,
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
  const summary = isCard ? summarizeCard(rows, context) : summarizeAccount(rows, context);
  const { totalCheck } = summary;
  // Running balances say nothing of the rows after the last one.
  if (totalCheck?.kind !== "total" || totalCheck.actualCents !== totalCheck.expectedCents)
    rows.filter((_, index) => entries[index]?.mayBeScheduled).forEach(flagRow);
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
  const { entries, balances } = context;
  const headerTexts = new Set([...entries, ...balances].map((item) => item.headerText));
  for (const headerText of [...headerTexts].slice(1, MAX_TABLE_COUNT).reverse()) {
    const surplus = entries.filter((entry) => entry.headerText === headerText);
    if (surplus.length > entries.length / 2) continue;
    const remainder = dropTables(omitEntries(context, surplus), (text) => text === headerText);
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
