import { cleanText, type SourceDocument } from "../sourceDocument.ts";
import type { Statement, StatementRow } from "../types.ts";
import type { Sign } from "../values/amounts.ts";
import { getLatestDate } from "../values/dates.ts";
import { checkBalances } from "./balanceCheck.ts";
import { flagDetachedRows, flagRow, flagTitleRows } from "./detachedRows.ts";
import { type ClassifiedLines, type Entry, type PrintedBalance } from "./entries.ts";
import { parseInstallment, shiftInstallmentDates } from "./installments.ts";
import { findClosingDate } from "./metadata.ts";
import { inferSignFromLabel, resolveSigns } from "./signs.ts";
import { calculateInvoiceCents, checkInvoiceTotal, checkSheetTotals } from "./totalCheck.ts";
import type { DateResolver } from "./years.ts";

type Summary = Pick<Statement, "totalCheck" | "closingBalance" | "invoice">;

interface CheckedSummary extends Summary {
  /** The rows that a matching total or pair of balances covers. */
  confirmedRows: Set<StatementRow>;
}

export interface Context extends ClassifiedLines {
  isCard: boolean;
  document: SourceDocument;
  resolveDate: DateResolver;
}

/** One way to read a document's entries as rows. */
export interface Reading {
  rows: StatementRow[];
  summary: Summary;
  confirmedRows: Set<StatementRow>;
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

export function createReading(context: Context): Reading {
  const { isCard, entries, balances, resolveDate } = context;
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
  return { rows, summary, confirmedRows, hasSigns: signs !== null, unreadLines };
}
