import { normalizeText } from "../../utils/text.ts";
import { findMaxBy, sumValues } from "../statistics.ts";
import type { StatementRow, TotalCheck } from "../types.ts";
import { findAmounts } from "../values/amounts.ts";
import { BILL_PAYMENT, CARD_CREDIT, INVOICE_TOTAL, PREVIOUS_BILL } from "../vocabulary.ts";

const SHEET_TOTALS = [
  /^(total( geral| do mes| do periodo)?|totais|soma|sobrou)(?=:? (r\$|[-+(\d]))/,
  /^total (d[aeo]s? )?(entradas|creditos|receitas|credits|income)/,
  /^total (d[aeo]s? )?(saidas|debitos|despesas|gastos?|debits|expenses)/,
];

function sumCents(rows: StatementRow[]): number {
  return sumValues(rows.map((row) => row.amountCents));
}

/** Returns, for each note that has `label`, the absolute amounts printed after it. */
function findLabelledAmounts(notes: string[], label: RegExp): number[][] {
  return notes.flatMap((note) => {
    const index = note.search(label);
    return index < 0 ? [] : [findAmounts(note.slice(index)).map(Math.abs)];
  });
}

function findFirstAmounts(notes: string[], label: RegExp): number[] {
  return findLabelledAmounts(notes, label).flatMap((amounts) => amounts.find(Boolean) ?? []);
}

/** Returns purchases minus refunds: the previous bill's payment is no part of an invoice. */
export function calculateInvoiceCents(rows: StatementRow[], notes: string[]): number {
  const previousTotals = findFirstAmounts(notes, PREVIOUS_BILL);
  const isPayment = ({ amountCents, description }: StatementRow): boolean => {
    if (amountCents <= 0) return false;
    const label = normalizeText(description);
    if (BILL_PAYMENT.test(label)) return true;
    const mayBePayment =
      /\b(pagamento|pagto|pgto)\b/.test(label) || previousTotals.includes(amountCents);
    return mayBePayment && !CARD_CREDIT.test(label);
  };
  return 0 - sumCents(rows.filter((row) => !isPayment(row)));
}

/** Returns the net of the total rows that each print their credits and their debits, if any. */
function findNetTotal(notes: string[]): number[] {
  const totalRows = findLabelledAmounts(notes, /^total(?= [-\d])/);
  if (totalRows.every((amounts) => amounts.length < 2)) return [];
  const nets = totalRows.map(([first = 0, debit]) => (debit === undefined ? first : debit - first));
  return [Math.abs(sumValues(nets))];
}

export function findPrintedTotals(notes: string[]): number[] {
  return findFirstAmounts(notes, INVOICE_TOTAL);
}

export function checkInvoiceTotal(rows: StatementRow[], notes: string[]): TotalCheck | null {
  const totals = findPrintedTotals(notes);
  const subtotals = findFirstAmounts(notes, /\bsubtotal|^total (d[eo]|deste|para) (cartao|final)/);
  const printedTotals = [
    ...totals,
    ...[[...new Set(totals)], subtotals].filter((amounts) => amounts.length > 0).map(sumValues),
    ...findNetTotal(notes),
    // A total row may print the dollar column first.
    ...findLabelledAmounts(notes, /^total:?(?= [-\d])/).flatMap((amounts) => amounts.slice(1)),
  ];
  const [firstTotal] = printedTotals;
  if (firstTotal === undefined) return null;
  const actualCents = calculateInvoiceCents(rows, notes);
  // The amount due also carries whatever the payments left of the previous bill.
  const amountsDue = [0, ...findFirstAmounts(notes, PREVIOUS_BILL)].map(
    (previousCents) => previousCents - sumCents(rows),
  );
  const isMatch = printedTotals.some(
    (cents) => cents === actualCents || amountsDue.map(Math.abs).includes(cents),
  );
  return { kind: "total", expectedCents: isMatch ? actualCents : firstTotal, actualCents };
}

/** Compares each printed total with the nearest of money in, money out, their net, their sum and the closing balance. */
export function checkSheetTotals(
  rows: StatementRow[],
  notes: string[],
  openingCents?: number,
): TotalCheck | null {
  const inCents = sumCents(rows.filter((row) => row.amountCents > 0));
  const outCents = inCents - sumCents(rows);
  const sums = [inCents, outCents, Math.abs(inCents - outCents), inCents + outCents];
  const closingBalances = openingCents ? [Math.abs(openingCents + inCents - outCents)] : [];
  const createCheck = (expectedCents: number, candidates: number[]): TotalCheck => ({
    kind: "total",
    expectedCents,
    actualCents:
      findMaxBy([...candidates, ...closingBalances], (cents) => -Math.abs(cents - expectedCents)) ??
      0,
  });
  const checks = SHEET_TOTALS.flatMap((label) => {
    const totalLines = findLabelledAmounts(notes, label);
    const amounts = totalLines.flatMap((lineAmounts) => lineAmounts.slice(0, 2));
    const candidates = amounts.length === 2 ? [inCents, outCents] : sums;
    if (totalLines.length === 1) return amounts.map((cents) => createCheck(cents, candidates));
    // Repeated totals cover sections of unknown extent, so they can confirm but not contradict.
    return [...amounts, sumValues(amounts)]
      .filter((cents) => cents > 0 && sums.includes(cents))
      .map((cents) => createCheck(cents, sums));
  });
  return checks.find((check) => check.expectedCents !== check.actualCents) ?? checks[0] ?? null;
}
