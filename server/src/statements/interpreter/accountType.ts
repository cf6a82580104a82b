import { getShare } from "../statistics.ts";
import type { StatementAccountType } from "../types.ts";
import { ACCOUNT_OPERATION, BILL_PAYMENT, INVOICE_TITLE, isCardCredit } from "../vocabulary.ts";
import type { ClassifiedLines, Entry } from "./entries.ts";
import { hasNegativeCredits } from "./signs.ts";

const CARD_HEADER =
  /(final|nome|numero) [dn]o cartao|portador|card ?(holder|member|number)|^date (category )?title amount$/;
const PURCHASE_HEADER = /\bparcela|estabelecimento|us\$|dolar|\bcartao\b/;
const ACCOUNT_TITLE = /extrato (d[ae] )?conta|^conta corrente|extrato bancario/;
const SAVINGS_TITLE = /^(extrato (d[ae] )?)?(conta )?poupanca\b|\bconta:? poupanca|savings account/;

const MIN_PURCHASE_COUNT = 5;

function hasCardRows(entries: Entry[], headerText: string, notes: string[]): boolean {
  const credits = entries.filter(({ label }) => isCardCredit(label));
  const hasCardContext =
    PURCHASE_HEADER.test(headerText) ||
    notes.some((note) => /\b(cartao|fatura|vencimento)\b/.test(note));
  if (hasCardContext && hasNegativeCredits(entries)) return true;
  if (credits.length === 0) return false;
  const arePurchasesNegative =
    getShare(entries, ({ amount }) => amount.sign < 0 || amount.direction < 0) > 0.5;
  // A few deposits and a "Pagamento de fatura" debit are an account, not a card.
  const isLongList = entries.filter(({ amount }) => amount.sign >= 0).length >= MIN_PURCHASE_COUNT;
  const hasOtherDebits =
    !arePurchasesNegative &&
    getShare(
      entries.filter(({ amount }) => amount.sign < 0),
      ({ label }) => !isCardCredit(label),
    ) > 0.6;
  const hasCardCredit = credits.some(({ label, amount }) => {
    if (!arePurchasesNegative)
      return hasCardContext
        ? amount.sign < 0 || BILL_PAYMENT.test(label)
        : amount.sign < 0 && (isLongList || !label.includes("fatura"));
    const isMoneyIn = amount.sign >= 0 && amount.direction >= 0;
    return isMoneyIn && BILL_PAYMENT.test(label) && (hasCardContext || label.includes("fatura"));
  });
  return (
    hasCardCredit &&
    (hasCardContext || !hasOtherDebits) &&
    getShare(entries, ({ label }) => ACCOUNT_OPERATION.test(label) && !BILL_PAYMENT.test(label)) <
      0.1
  );
}

/** Titles and running balances decide first, then the user's choice, then the rows themselves. */
export function detectAccountType(
  { entries, balances, notes }: ClassifiedLines,
  headerText: string,
  selectedType: StatementAccountType | undefined,
): StatementAccountType {
  const hasRunningBalance =
    entries.some((entry) => entry.balanceCents !== null) ||
    balances.filter(({ kind }) => kind === "daily").length > 1;
  const invoiceNoteCount = notes.filter((note) => INVOICE_TITLE.test(note)).length;
  const accountNoteCount = notes.filter((note) => ACCOUNT_TITLE.test(note)).length;
  const hasCardTitle = invoiceNoteCount > accountNoteCount || CARD_HEADER.test(headerText);
  if (hasCardTitle && (!hasRunningBalance || hasCardRows(entries, headerText, notes)))
    return "credit_card";
  if (notes.some((note) => SAVINGS_TITLE.test(note))) return "savings";
  if (accountNoteCount > 0) return selectedType === "savings" ? "savings" : "checking";
  return (
    selectedType ??
    (!hasRunningBalance && hasCardRows(entries, headerText, notes) ? "credit_card" : "checking")
  );
}
