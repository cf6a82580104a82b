import { REVIEW_THRESHOLD, type Categorization } from "../../categorization/index.ts";
import { getEpochDay } from "../../utils/dates.ts";
import { normalizeText } from "../../utils/text.ts";
import { listUnpairedRows, pairRows } from "./pairRows.ts";
import type { TransferRow } from "./transferRow.ts";

const MAX_CREDIT_DISTANCE_DAYS = 5;
const MAX_DAYS_AFTER_CLOSING = 35;
/** Two imports of one card that close nearer than this are the same invoice. */
const MIN_CLOSING_DISTANCE_DAYS = 15;
const BILL_PATTERN = /boleto|titulo|pagamento|pagto|pgto/;
const ISSUER_PATTERN = /\b(banco|\w*bank|\w+card|cartao|cartoes|pagamentos)\b/;
const CONFIDENCE = 0.95;
const UNIDENTIFIED_BILL_CONFIDENCE = 0.5;

export interface Invoice {
  accountId: string | null;
  closingDate: string;
  totalCents: number;
}

interface OpenInvoice extends Invoice {
  unpaidCents: number;
}

/** Keeps the largest total among repeated imports of an invoice. Returns the latest invoice first. */
function listDistinctInvoices(invoices: Invoice[]): OpenInvoice[] {
  const distinctInvoices: OpenInvoice[] = [];
  const sortedInvoices = invoices.toSorted(
    (a, b) => b.totalCents - a.totalCents || a.closingDate.localeCompare(b.closingDate),
  );
  for (const invoice of sortedInvoices) {
    const isRepeated = distinctInvoices.some(
      (other) =>
        other.accountId === invoice.accountId &&
        Math.abs(getEpochDay(other.closingDate) - getEpochDay(invoice.closingDate)) <
          MIN_CLOSING_DISTANCE_DAYS,
    );
    if (!isRepeated) distinctInvoices.push({ ...invoice, unpaidCents: invoice.totalCents });
  }
  return distinctInvoices.sort((a, b) => b.closingDate.localeCompare(a.closingDate));
}

function isWithinPaymentPeriod(invoice: Invoice, payment: TransferRow): boolean {
  const dayCount = getEpochDay(payment.statementDate) - getEpochDay(invoice.closingDate);
  return dayCount >= 0 && dayCount <= MAX_DAYS_AFTER_CLOSING;
}

function pairWithCredits(
  debits: TransferRow[],
  credits: TransferRow[],
): Map<TransferRow, TransferRow> {
  return pairRows(
    { rows: debits, getKey: (row) => -row.amountCents },
    { rows: credits, getKey: (row) => row.amountCents },
    { maxDayDistance: MAX_CREDIT_DISTANCE_DAYS },
  );
}

/** A card bill paid from another bank often reads only "Pagamento de boleto", or is a PIX to the issuer. */
function isUnidentifiedBill(row: TransferRow): boolean {
  if (row.suggestedConfidence >= REVIEW_THRESHOLD) return false;
  if (row.operation === "transfer") return ISSUER_PATTERN.test(row.counterpartyName ?? "");
  return row.operation === "other" && BILL_PATTERN.test(normalizeText(row.description));
}

/** Applies `debits` to the unpaid totals of `invoices`. Returns those that fit. */
function payInvoices(
  debits: TransferRow[],
  invoices: OpenInvoice[],
  mode: "exact" | "partial",
): TransferRow[] {
  const appliedDebits: TransferRow[] = [];
  for (const debit of debits) {
    const paidCents = -debit.amountCents;
    const invoice = invoices.find(
      (candidate) =>
        (mode === "exact"
          ? paidCents === candidate.unpaidCents
          : paidCents <= candidate.unpaidCents) && isWithinPaymentPeriod(candidate, debit),
    );
    if (!invoice) continue;
    invoice.unpaidCents -= paidCents;
    appliedDebits.push(debit);
  }
  return appliedDebits;
}

/**
 * Categorizes card bill payments by transaction id. A debit is a transfer only when the card's
 * purchases are known, through a matching credit on the card or an imported invoice.
 */
export function matchCardPayments(
  rows: TransferRow[],
  invoices: Invoice[],
): Map<string, Categorization> {
  const credits = rows.filter(
    (row) => row.isCard && row.amountCents > 0 && row.operation === "card_payment",
  );
  const outflows = rows.filter((row) => !row.isCard && row.amountCents < 0);
  const debits = outflows.filter((row) => row.operation === "card_payment");

  const namedPairs = pairWithCredits(debits, credits);
  const bills = outflows.filter(isUnidentifiedBill);
  const billPairs = pairWithCredits(bills, listUnpairedRows(credits, namedPairs.values()));
  const creditPairs = new Map([...namedPairs, ...billPairs]);

  const openInvoices = listDistinctInvoices(invoices);
  for (const credit of creditPairs.values()) {
    // A credit dated on an invoice's closing day is printed on that invoice and pays the previous one.
    const invoice = openInvoices.find(
      (candidate) =>
        candidate.accountId === credit.accountId &&
        candidate.closingDate < credit.statementDate &&
        isWithinPaymentPeriod(candidate, credit),
    );
    if (invoice) invoice.unpaidCents -= credit.amountCents;
  }
  const unpairedDebits = listUnpairedRows(debits, namedPairs.keys());
  const exactDebits = payInvoices(unpairedDebits, openInvoices, "exact");
  const exactBills = payInvoices(listUnpairedRows(bills, billPairs.keys()), openInvoices, "exact");
  const partialDebits = payInvoices(
    listUnpairedRows(unpairedDebits, exactDebits),
    openInvoices,
    "partial",
  );

  const matches = new Map<string, Categorization>();
  for (const row of debits)
    matches.set(row.id, { categoryKey: "unitemized_card_bill", confidence: CONFIDENCE });
  for (const row of [...credits, ...creditPairs.keys(), ...exactDebits, ...partialDebits]) {
    matches.set(row.id, { categoryKey: "card_payment", confidence: CONFIDENCE });
  }
  for (const row of exactBills)
    matches.set(row.id, { categoryKey: "card_payment", confidence: UNIDENTIFIED_BILL_CONFIDENCE });
  return matches;
}
