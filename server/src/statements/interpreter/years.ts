import { StatementError } from "../StatementError.ts";
import {
  addMonths,
  type DateParts,
  findDates,
  formatDate,
  formatFullDate,
  getLatestDate,
  MONTH_SOURCE,
  parseMonth,
} from "../values/dates.ts";
import type { ClassifiedLines } from "./entries.ts";

/** Formats a printed date as YYYY-MM-DD, supplying the year where it is missing. */
export type DateResolver = (parts: DateParts) => string;

/** In order of trust. */
const REFERENCE_LABELS = [
  /venc|due date/,
  /period|\d (a|ate|to) \d/,
  /fecha|emiss|emitid|gerad|closing/,
];
/** Dates of an overdraft contract, reward points or a yearly notice, which can be years away. */
const UNRELATED_DATE =
  /\b(cheque especial|d[oe] limite|pontos|milhas|valid\w+|vigencia|contrato|quitacao|a vencer)\b(?:(?!vencimento|periodo:).)*/;
const MONTH_WITH_YEAR = new RegExp(
  String.raw`(?<![\w/.])(?:(${MONTH_SOURCE})\.?(?: de | ?[/-] ?| )|(0[1-9]|1[0-2])/)(20\d{2}|(?<=[a-z]/)\d{2})\b`,
  "g",
);
/** Rows may be dated shortly after the date that a title prints. */
const TOLERANCE_MONTH_COUNT = 1;
const MAX_NOTE_COUNT = 500;

function findLatestFullDate(notes: string[]): string {
  return getLatestDate(notes.flatMap(findDates).map(formatFullDate));
}

function findLatestMonthEnd(notes: string[]): string {
  const matches = notes.flatMap((note) => [...note.matchAll(MONTH_WITH_YEAR)]);
  return getLatestDate(
    matches.map(([, name, digits = "", year = ""]) =>
      formatDate(Number(year.padStart(4, "20")), parseMonth(name ?? digits), 31),
    ),
  );
}

/** Returns the end of the twelve months in which every date without a year lies. */
function findWindowEnd(
  rowDates: DateParts[],
  allNotes: string[],
  isCard: boolean,
  lastMonth: string | undefined,
): string | undefined {
  const notes = allNotes.slice(0, MAX_NOTE_COUNT).map((note) => note.replace(UNRELATED_DATE, ""));
  const fullDates = rowDates.flatMap((parts) => formatFullDate(parts) ?? []).sort();
  const medianDate = fullDates[Math.floor(fullDates.length / 2)];
  const [dueDate, periodEnd, issueDate] = REFERENCE_LABELS.map((label) =>
    findLatestFullDate(notes.filter((note) => label.test(note))),
  );
  // On an account, a due date is that of its overdraft.
  if (isCard && dueDate) return getLatestDate([dueDate, periodEnd ?? null]);
  if (periodEnd) return periodEnd;
  if (medianDate) return addMonths(medianDate, 6);
  const referenceDate =
    (lastMonth && `${lastMonth}-31`) ||
    issueDate ||
    findLatestMonthEnd(notes) ||
    findLatestFullDate(notes);
  const coversWholeYear = new Set(rowDates.map(({ month }) => month)).size === 12;
  if (referenceDate) return addMonths(referenceDate, coversWholeYear ? 0 : TOLERANCE_MONTH_COUNT);

  const year = /(?<![\d.,/-]|(?:final|agencia|conta):? )20\d{2}(?![\d,/-])/.exec(
    notes.join(" "),
  )?.[0];
  return year && `${year}-12-31`;
}

/**
 * A missing year comes from the document's other dates and titles or from `lastMonth`, never from
 * the clock. As a last resort it is guessed from `savedDate`, and the entries are flagged in place.
 */
export function createDateResolver(
  { entries, notes }: ClassifiedLines,
  isCard: boolean,
  { savedDate, lastMonth }: { savedDate?: string; lastMonth?: string },
): DateResolver {
  const rowDates = entries.map((entry) => entry.date);
  let windowEnd: string | undefined;
  const datesByParts = new Map<DateParts, string>();

  function guessWindowEnd(): string {
    if (!savedDate)
      throw new StatementError("year_missing", "dates have no year and no title states one");
    for (const { amount } of entries) amount.isDoubtful = true;
    return addMonths(savedDate, TOLERANCE_MONTH_COUNT);
  }

  function resolveDate({ day, month, year }: DateParts): string {
    if (year !== null) return formatDate(year, month, day);
    windowEnd ??= findWindowEnd(rowDates, notes, isCard, lastMonth) ?? guessWindowEnd();
    const endYear = Number(windowEnd.slice(0, 4));
    const date = formatDate(endYear, month, day);
    return date <= windowEnd ? date : formatDate(endYear - 1, month, day);
  }

  return (parts) => {
    const date = datesByParts.get(parts) ?? resolveDate(parts);
    datesByParts.set(parts, date);
    return date;
  };
}
