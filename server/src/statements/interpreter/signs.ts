import { findMaxBy, getShare } from "../statistics.ts";
import type { Sign } from "../values/amounts.ts";
import { BILL_PAYMENT, CARD_CREDIT, isCardCredit, parseDirection } from "../vocabulary.ts";
import type { Entry } from "./entries.ts";

const INCOMING_OPERATION =
  /\b(recebid[ao]|recebimento|entrada|salario|credito|cred|deposito|rendimentos?|resgate|estorn\w+|reembolso|salary|deposit|received)\b/;
const OUTGOING_OPERATION =
  /\b(enviad[ao]|envio|saida|compra|pagamento|pagto|debito|saque|tarifa|aplicacao|recarga|purchase|payment|sent)\b/;

function parseOperationSign(label: string): Sign {
  if (INCOMING_OPERATION.test(label.replace("cartao de credito", ""))) return 1;
  return OUTGOING_OPERATION.test(label) ? -1 : 0;
}

/** Operation names act as a direction column where nearly every row has one, as in "Pix enviado". */
function getOperationSigns(entries: Entry[]): Sign[] | null {
  // Without a header, a direction column ends the description.
  const directions = entries.map(({ label }) => parseDirection(/\w{5,}$/.exec(label)?.[0] ?? ""));
  if (directions.every(Boolean) && new Set(directions).size === 2) return directions;
  const signs = entries.map(({ label }) => parseOperationSign(label));
  const namesDirections = entries.some(({ label }) => /\b(enviad|recebid)[ao]\b/.test(label));
  return namesDirections && getShare(signs, Boolean) >= 0.8 ? signs : null;
}

/** Trusts an operation name where the file's other rows show that names and signs agree. */
function fillUnknownSigns(entries: Entry[], signs: Sign[]): Sign[] {
  if (!signs.includes(0) || getShare(signs, Boolean) < 0.8) return signs;
  const operationSigns = entries.map(({ label }) => parseOperationSign(label));
  const hasConflict = signs.some((sign, index) => sign * (operationSigns[index] ?? 0) < 0);
  return hasConflict ? signs : signs.map((sign, index) => sign || (operationSigns[index] ?? 0));
}

function getCardSigns(entries: Entry[]): Sign[] {
  const purchases = entries.filter(({ label }) => !isCardCredit(label));
  const purchaseSign = findMaxBy<Sign>([0, -1, 1], (sign) =>
    getShare(purchases, ({ amount }) => amount.sign === sign),
  );
  const isMarkedCredit = ({ amount }: Entry): boolean =>
    amount.direction > 0 || amount.sign !== purchaseSign;
  // Wording decides only for a kind of credit that the file never marks.
  const unmarkedPatterns = [BILL_PAYMENT, CARD_CREDIT].filter(
    (pattern) =>
      purchaseSign === 0 &&
      !entries.some((entry) => isMarkedCredit(entry) && pattern.test(entry.label)),
  );
  const usesHeadings =
    !entries.some(isMarkedCredit) &&
    getShare(purchases, (entry) => entry.headingDirection > 0) < 0.5;
  return entries.map((entry) => {
    if (isMarkedCredit(entry) || (usesHeadings && entry.headingDirection > 0)) return 1;
    return entry.amount.direction === 0 &&
      unmarkedPatterns.some((pattern) => pattern.test(entry.label))
      ? 1
      : -1;
  });
}

interface BalanceChain {
  signs: Sign[];
  overdrawnCount: number;
}

/**
 * `entries` is in chronological order. An overdrawn balance may be printed without its minus;
 * `firstSign` is the sign to assume for the first balance where `openingCents` does not settle it.
 */
function followBalances(entries: Entry[], openingCents: number, firstSign: Sign): BalanceChain {
  let previousCents = openingCents;
  let overdrawnCount = 0;
  const signs = entries.map(({ amount, balanceCents }, index) => {
    const printedCents = balanceCents ?? NaN;
    const nextCents = [printedCents, -Math.abs(printedCents)].find(
      (cents) => Math.abs(cents - previousCents) === amount.absoluteCents,
    );
    const sign = nextCents === undefined ? 0 : (Math.sign(nextCents - previousCents) as Sign);
    previousCents = nextCents ?? (index === 0 ? firstSign * printedCents : printedCents);
    if (previousCents !== printedCents) overdrawnCount++;
    return sign;
  });
  return { signs, overdrawnCount };
}

/** Takes each sign from the change of the running balance, in whichever row order fits. */
function getBalanceSigns(entries: Entry[], openingCents = 0): Sign[] {
  const chains = ([1, -1] as const).flatMap((firstSign) => {
    const newestFirst = followBalances(entries.toReversed(), openingCents, firstSign);
    newestFirst.signs.reverse();
    return [followBalances(entries, openingCents, firstSign), newestFirst];
  });
  // The mirror image of a chain fits as well, but needs more balances to be overdrawn.
  chains.sort((first, second) => first.overdrawnCount - second.overdrawnCount);
  return findMaxBy(chains, ({ signs }) => getShare(signs, Boolean))?.signs ?? [];
}

/** Tells whether every credit has a minus and no debit has one, as in the books of a card. */
export function hasNegativeCredits(entries: Entry[]): boolean {
  return (
    entries.some(({ amount }) => amount.direction > 0) &&
    entries.every(({ amount }) => amount.direction > 0 === amount.sign < 0)
  );
}

function getAccountSigns(entries: Entry[], openingCents: number | undefined): Sign[] | null {
  const debits = entries.filter(({ amount }) => amount.direction < 0);
  const areDebitsNegative = getShare(debits, ({ amount }) => amount.sign < 0) >= 0.5;
  const hasMinus = entries.some(({ amount }) => amount.sign < 0);
  const marksCredits = entries.some(({ amount }) => amount.sign > 0 || amount.direction > 0);
  const outgoing = entries.filter((entry) => entry.headingDirection < 0);
  // A title such as "Gastos" alone decides nothing: such sheets often list income too.
  const usesHeadings =
    entries.some((entry) => entry.headingDirection > 0) &&
    (!hasMinus || getShare(outgoing, ({ amount }) => amount.sign === 0) > 0.7);
  const hasBalances = entries.some((entry) => entry.balanceCents !== null);
  const balanceSigns = hasMinus || !hasBalances ? [] : getBalanceSigns(entries, openingCents);
  // Where only one direction is marked, an unmarked amount has the other.
  const marksDebits = hasMinus || debits.length > 0;
  const unmarkedSign = hasMinus
    ? 1
    : (Math.sign(Number(marksDebits) - Number(marksCredits)) as Sign);

  const areCreditsNegative = hasNegativeCredits(entries);

  const signs = entries.map(({ amount, headingDirection }, index): Sign => {
    if (areCreditsNegative && amount.direction > 0) return 1;
    const direction = amount.direction || (usesHeadings ? headingDirection : 0);
    // A minus among unsigned debits is a reversal.
    if (amount.sign < 0) return direction < 0 && !areDebitsNegative ? 1 : -1;
    return amount.direction || amount.sign || balanceSigns[index] || direction || unmarkedSign;
  });
  return signs.some(Boolean) ? fillUnknownSigns(entries, signs) : getOperationSigns(entries);
}

/** Returns each entry's sign (0 where it is unknown), or null for a file that states none. */
export function resolveSigns(
  entries: Entry[],
  isCard: boolean,
  openingCents: number | undefined,
): Sign[] | null {
  return isCard ? getCardSigns(entries) : getAccountSigns(entries, openingCents);
}

/** The last resort for one unmarked row in a file whose other rows have signs. */
export function inferSignFromLabel(label: string): Sign {
  return parseOperationSign(label) || -1;
}
