import { addMonths, findDates } from "../values/dates.ts";
import { ACCOUNT_OPERATION } from "../vocabulary.ts";
import type { DateResolver } from "./years.ts";

/** Display name, COMPE bank code and the pattern of the name in a normalized title. */
const INSTITUTIONS: [string, number, RegExp][] = [
  ["Banco do Brasil", 1, /banco do brasil|ourocard|sisbb/],
  ["Banco do Nordeste", 4, /banco do nordeste/],
  ["Banestes", 21, /banestes/],
  ["Santander", 33, /santander/],
  ["Banrisul", 41, /banrisul/],
  ["BRB", 70, /\bbrb\b/],
  ["Inter", 77, /banco inter(medium)?\b|^inter$/],
  ["Caixa", 104, /caixa economica|^caixa$|(cartoes|sac|alo) caixa/],
  ["Unicred", 136, /unicred/],
  ["Stone", 197, /^stone\b/],
  ["BTG Pactual", 208, /\bbtg\b/],
  ["Original", 212, /banco original/],
  ["Nubank", 260, /nubank|\bnu (pagamentos|financeira)|^nu\b/],
  ["Will Bank", 280, /\bwill ?(bank|financeira)/],
  ["PagBank", 290, /pagbank|pagseguro/],
  ["Mercado Pago", 323, /mercado ?pago/],
  ["C6 Bank", 336, /\bc6\b/],
  ["Itaú", 341, /\bitau(card)?\b/],
  ["XP", 348, /(banco|cartao|conta) xp|^xp\b/],
  ["PicPay", 380, /picpay/],
  ["Safra", 422, /banco safra|^safra\b/],
  ["Neon", 536, /neon pagamentos|banco neon|^neon\b/],
  ["Pan", 623, /banco pan\b/],
  ["Porto Bank", 724, /porto (seguro|bank)|portoseg/],
  ["Bradesco", 237, /bradesco/],
  ["Sicredi", 748, /sicredi/],
  ["Sicoob", 756, /sicoob|bancoob/],
];
const ACCOUNT_NUMBER =
  /\b(?:conta(?: corrente| poupanca)?|c\/c|account(?: number)?)[ :.]*(?:n[º°o.]+ ?)?(?!\d\d\/\d\d\/)(?:[\d-]{3,} ?[|/] ?)*(\d[\d.-]{2,}[\dx])(?![\d,/])/;
const CARD_NUMBER = /(?:\bfinal:?|ending in|[x*•]{4})[ .]?(\d{4})\b/;
const CLOSING_LABEL = /fechamento|fechada em|fechou em|closing date/;

export function findInstitution(notes: string[], bankCode: number | undefined): string | null {
  const institutionByCode = INSTITUTIONS.find(([, code]) => code === bankCode);
  if (institutionByCode) return institutionByCode[0];
  for (const note of notes) {
    const institution = INSTITUTIONS.find(([, , pattern]) => pattern.test(note));
    // A note that names an operation describes a counterparty.
    if (institution && !ACCOUNT_OPERATION.test(note)) return institution[0];
  }
  return null;
}

/** Returns the printed account number, or a card's last four digits. */
export function findAccountNumber(notes: string[], isCard: boolean): string | null {
  // Joined, because a number can wrap away from its label; short notes are logos.
  const text = notes.filter((note) => note.length > 4).join(" ");
  return (isCard ? CARD_NUMBER : ACCOUNT_NUMBER).exec(text)?.[1] ?? null;
}

/** Returns the printed closing date of this invoice, as opposed to the previous or the next one. */
export function findClosingDate(
  notes: string[],
  latestDate: string,
  resolveDate: DateResolver,
): string | null {
  const closingNotes = notes.filter(
    (note) => CLOSING_LABEL.test(note) && !/prox|anterior|next/.test(note),
  );
  const periodNotes = notes.filter((note) => /period|^transacoes de/.test(note));
  const dates = [
    ...closingNotes.flatMap((note) => findDates(note.slice(note.search(CLOSING_LABEL)))[0] ?? []),
    ...periodNotes.flatMap((note) => findDates(note)[1] ?? []),
  ].map(resolveDate);
  return dates.find((date) => date >= latestDate && date <= addMonths(latestDate, 2)) ?? null;
}
