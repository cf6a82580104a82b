import { REVIEW_THRESHOLD, type Categorization } from "../../categorization/index.ts";
import { findNamedInstitution } from "../../statements/index.ts";
import { sumValues } from "../../utils/collections.ts";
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
  institution: string | null;
  closingDate: string;
  totalCents: number;
  /** Its file shares no row with an earlier one. */
  hasOnlyNewRows: boolean;
}

interface OpenInvoice extends Pick<Invoice, "accountId" | "institution" | "closingDate"> {
  unpaidCents: number;
}

function isSameInvoice(a: Invoice, b: Invoice): boolean {
  const dayCount = Math.abs(getEpochDay(a.closingDate) - getEpochDay(b.closingDate));
  return a.accountId === b.accountId && dayCount < MIN_CLOSING_DISTANCE_DAYS;
}

/** Adds up the separate files of an invoice, and counts overlapping ones once. Returns the latest invoice first. */
function mergeInvoices(invoices: Invoice[]): OpenInvoice[] {
  const remainingInvoices = new Set(
    invoices.toSorted(
      (a, b) => b.totalCents - a.totalCents || a.closingDate.localeCompare(b.closingDate),
    ),
  );
  const openInvoices: OpenInvoice[] = [];
  for (const invoice of remainingInvoices) {
    const parts = [...remainingInvoices].filter((other) => isSameInvoice(invoice, other));
    const newCents = sumValues(parts, (part) => (part.hasOnlyNewRows ? part.totalCents : 0));
    openInvoices.push({ ...invoice, unpaidCents: Math.max(invoice.totalCents, newCents) });
    for (const part of parts) remainingInvoices.delete(part);
  }
  return openInvoices.sort((a, b) => b.closingDate.localeCompare(a.closingDate));
}

function isWithinPaymentPeriod(invoice: OpenInvoice, payment: TransferRow): boolean {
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

function applyCredits(credits: Iterable<TransferRow>, invoices: OpenInvoice[]): void {
  for (const credit of credits) {
    // A credit dated on an invoice's closing day is printed on that invoice and pays the previous one.
    const invoice = invoices.find(
      (candidate) =>
        candidate.accountId === credit.accountId &&
        candidate.closingDate < credit.statementDate &&
        isWithinPaymentPeriod(candidate, credit),
    );
    if (invoice) invoice.unpaidCents -= credit.amountCents;
  }
}

/** A smaller debit that names another issuer is the bill of another card. */
function canPayPart(invoice: OpenInvoice, debit: TransferRow): boolean {
  const issuer = findNamedInstitution(normalizeText(debit.description));
  const isOtherIssuer = issuer && invoice.institution && issuer !== invoice.institution;
  return -debit.amountCents <= invoice.unpaidCents && !isOtherIssuer;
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
        isWithinPaymentPeriod(candidate, debit) &&
        (mode === "exact" ? paidCents === candidate.unpaidCents : canPayPart(candidate, debit)),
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

  const openInvoices = mergeInvoices(invoices);
  applyCredits(creditPairs.values(), openInvoices);
  const unpairedDebits = listUnpairedRows(debits, namedPairs.keys());
  const exactDebits = payInvoices(unpairedDebits, openInvoices, "exact");
  const exactBills = payInvoices(listUnpairedRows(bills, billPairs.keys()), openInvoices, "exact");
  // A credit with no debit of its amount was paid from an account that is not tracked.
  const untrackedCredits = listUnpairedRows(credits, creditPairs.values()).filter(
    (credit) => !unpairedDebits.some((debit) => debit.amountCents === -credit.amountCents),
  );
  applyCredits(untrackedCredits, openInvoices);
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
