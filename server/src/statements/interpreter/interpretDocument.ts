import { createHash } from "node:crypto";
import { assertWithinLimit } from "../limits.ts";
import { cleanText, type SourceDocument } from "../sourceDocument.ts";
import { StatementError } from "../StatementError.ts";
import {
  type ParseOptions,
  type Statement,
  STATEMENT_WARNINGS,
  type StatementRow,
  type StatementWarning,
} from "../types.ts";
import type { Sign } from "../values/amounts.ts";
import { getLatestDate } from "../values/dates.ts";
import { FOREIGN_CURRENCY_TITLE } from "../vocabulary.ts";
import { detectAccountType } from "./accountType.ts";
import { checkBalances } from "./balanceCheck.ts";
import { flagDetachedRows } from "./detachedRows.ts";
import {
  type ClassifiedLines,
  classifyLines,
  type Entry,
  MAX_UNREAD_LINE_COUNT,
  type PrintedBalance,
} from "./entries.ts";
import { parseInstallment, shiftInstallmentDates } from "./installments.ts";
import { findAccountNumber, findClosingDate, findInstitution } from "./metadata.ts";
import { inferSignFromLabel, resolveSigns } from "./signs.ts";
import { findNextInstallments, listSurplusCandidates } from "./surplusEntries.ts";
import { calculateInvoiceCents, checkInvoiceTotal, checkSheetTotals } from "./totalCheck.ts";
import { createDateResolver, type DateResolver } from "./years.ts";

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
  if (!isCard && context.document.fileType === "pdf") flagDetachedRows(rows, entries);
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

/** Reports as unread lines the rows of a PDF that its total omits or that a later bill charges. */
function selectReading(context: Context, isCard: boolean): Reading {
  const reading = createReading(context, isCard);
  if (!reading.hasSigns || context.document.fileType !== "pdf") return reading;
  if (isCard && !reading.summary.totalCheck)
    return createReading(omitEntries(context, findNextInstallments(context.entries)), isCard);
  const differenceCents = getDifferenceCents(reading);
  if (differenceCents === 0) return reading;
  const amountsCents = reading.rows.map((row) => row.amountCents);
  for (const surplus of listSurplusCandidates(context.entries, amountsCents, differenceCents)) {
    const alternative = createReading(omitEntries(context, surplus), isCard);
    if (getDifferenceCents(alternative) === 0) return alternative;
  }
  return reading;
}

/** Turns the lines of any format into a statement. */
export function interpretDocument(document: SourceDocument, options: ParseOptions): Statement {
  const { fileType, lines, metadata } = document;
  const classified = classifyLines(lines);
  const { entries, notes } = classified;
  if (!entries[0]) throw new StatementError("no_transactions", "no line has a date and an amount");
  assertWithinLimit("too_many_rows", entries.length);

  const { headerText } = entries[0];
  const accountType =
    metadata?.accountType ?? detectAccountType(classified, headerText, options.accountType);
  const isCard = accountType === "credit_card";
  // On a card invoice, such a title heads only the foreign values of its purchases.
  if (!isCard && notes.some((note) => FOREIGN_CURRENCY_TITLE.test(note))) {
    for (const { line } of entries) line.warning ??= "foreign_currency";
  }
  const resolveDate = createDateResolver(classified, isCard, metadata?.savedDate);
  const { rows, summary, hasSigns, unreadLines } = selectReading(
    { ...classified, document, resolveDate },
    isCard,
  );
  const isMismatch = summary.totalCheck?.expectedCents !== summary.totalCheck?.actualCents;
  // Unsigned rows get their signs later, so a difference at this stage means nothing.
  if (isMismatch && !hasSigns) summary.totalCheck = null;
  const activeWarnings: Record<StatementWarning, boolean> = {
    total_mismatch: isMismatch && hasSigns,
    unread_lines: unreadLines.length > 0,
    unsigned_amounts: !hasSigns,
    ocr_used: document.isOcr ?? false,
  };
  const institution = findInstitution(notes, metadata?.bankCode);
  return {
    fileType,
    accountType,
    institution,
    accountNumber: metadata?.accountNumber ?? findAccountNumber(notes, isCard),
    layoutKey: createHash("sha256")
      .update([fileType, institution, headerText].join("|"))
      .digest("hex")
      .slice(0, 16),
    rows,
    ...summary,
    warnings: STATEMENT_WARNINGS.filter((warning) => activeWarnings[warning]),
    unreadLines: unreadLines.slice(0, MAX_UNREAD_LINE_COUNT).map(cleanText),
  };
}
