import { findInstitutionByCode, findNamedInstitution } from "../institutions.ts";
import { addMonths, findDates } from "../values/dates.ts";
import { ACCOUNT_OPERATION } from "../vocabulary.ts";
import type { DateResolver } from "./years.ts";

const ACCOUNT_NUMBER =
  /\b(?:conta(?: corrente| poupanca)?|c\/c|account(?: number)?)[ :.]*(?:n[º°o.]+ ?)?(?!\d\d\/\d\d\/)(?:[\d-]{3,} ?[|/] ?)*(\d[\d.-]{2,}[\dx])(?![\d,/])/;
const CARD_NUMBER = /(?:\bfinal:?|ending in|[x*•]{4})[ .]?(\d{4})\b/;
const CLOSING_LABEL = /fechamento|fechada em|fechou em|closing date/;

export function findInstitution(notes: string[], bankCode: number | undefined): string | null {
  const institutionByCode = findInstitutionByCode(bankCode);
  if (institutionByCode) return institutionByCode;
  for (const note of notes) {
    const institution = findNamedInstitution(note);
    // A note that names an operation describes a counterparty.
    if (institution && !ACCOUNT_OPERATION.test(note)) return institution;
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
