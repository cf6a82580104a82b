import { normalizeText } from "../../utils/text.ts";
import { memoizeByText } from "../memoize.ts";

export interface DateParts {
  day: number;
  month: number;
  year: number | null;
}

export type DateOrder = "day_first" | "month_first";

const MONTH_NAMES = [
  "janeiro|january|jan",
  "fevereiro|february|fev|feb",
  "marco|march|mar",
  "abril|april|abr|apr",
  "maio|mai|may",
  "junho|june|jun",
  "julho|july|jul",
  "agosto|august|ago|aug",
  "setembro|september|sept|set|sep",
  "outubro|october|out|oct",
  "novembro|november|nov",
  "dezembro|december|dez|dec",
];
export const MONTH_SOURCE = MONTH_NAMES.join("|");

const WEEKDAY =
  "(?:(?:segunda|terca|quarta|quinta|sexta)(?:[- ]feira)?|sabado|domingo|seg|ter|qua|qui|sex|sab|dom" +
  "|hoje|ontem|(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tue|wed|thu|fri|sat|sun)\\.?";
const TIME = String.raw`\d{1,2}[:h]\d{2}(?::\d{2}(?:\.\d+)?)?h? ?(?:[ap]m|z|utc|[+-]\d{2}:?\d{2})?`;
const SUFFIX = String.raw`(?:[ ,(-]+${WEEKDAY}\)?)?(?:(?:t|[ ,•·|-]+(?:as )?)${TIME})?`;
const NAMED_MONTH = String.raw`(?<month>${MONTH_SOURCE})\.?`;
const FULL_YEAR = String.raw`(?:19|20)\d{2}`;
const SEPARATOR = "(?: de | ?[/.-] ?|,? )";
const DATE_PATTERNS = [
  // In "16/9 - 99 Taxi", the spaced dash ends the date.
  String.raw`(?<first>\d{1,2}) ?(?<mark>[/.-]) ?(?<second>\d{1,2})(?: ?\k<mark> ?|[/.-])(?<year>${FULL_YEAR}|\d{2})`,
  String.raw`(?<year>${FULL_YEAR})[/.-](?<month>\d{1,2})[/.-](?<day>\d{1,2})`,
  String.raw`(?<first>\d{1,2}) ?/ ?(?<second>\d{1,2})`,
  String.raw`(?<year>20\d{2})(?<month>0\d|1[0-2])(?<day>\d{2})(?:\d{6})?`,
  String.raw`(?<day>\d{2})(?<month>\d{2})(?<year>20\d{2})`,
  String.raw`(?<day>\d{1,2})[º°]?${SEPARATOR}?${NAMED_MONTH}(?:${SEPARATOR}?(?<year>${FULL_YEAR}|\d{2}))?`,
  String.raw`${NAMED_MONTH} (?<day>\d{1,2})(?:st|nd|rd|th)?(?:,? (?<year>${FULL_YEAR}))?`,
].map((source) => new RegExp(`^'?(?:${WEEKDAY}[ ,-]+|dia:? )?${source}${SUFFIX}$`));

/** Rules out most names and amounts before the costlier normalization. */
const DATE_START = new RegExp(
  String.raw`^\s*'?(?:\d(?![\d.]*,\d\d)|dia|ter|s[aá]b|${WEEKDAY}|${MONTH_SOURCE})`,
  "i",
);
const MAX_DATE_LENGTH = 60;
const MAX_DATE_WORD_COUNT = 8;
const LEAP_YEAR = 2000;
const DAY_MS = 86_400_000;

export function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((names) => names.split("|").includes(text)) + 1;
}

function parseYear(text: string | undefined): number | null {
  if (text === undefined) return null;
  if (text.length === 4) return Number(text);
  return Number(text) + (Number(text) < 70 ? 2000 : 1900);
}

function countMonthDays(year: number, month: number): number {
  return (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY_MS;
}

/** Parses a whole cell. A weekday, time or zone is ignored: printed dates are never converted. */
export function parseDate(text: string, order: DateOrder = "day_first"): DateParts | null {
  if (text.length > MAX_DATE_LENGTH || !DATE_START.test(text) || !/\d/.test(text)) return null;
  const normalizedText = normalizeText(text);
  for (const pattern of DATE_PATTERNS) {
    const groups = pattern.exec(normalizedText)?.groups;
    if (!groups) continue;
    const { first = "", second = "" } = groups;
    const day = Number(groups.day ?? (order === "day_first" ? first : second));
    const month = parseMonth(groups.month ?? (order === "day_first" ? second : first));
    const year = parseYear(groups.year);
    const isValidDay = day >= 1 && day <= countMonthDays(year ?? LEAP_YEAR, month);
    if (month >= 1 && month <= 12 && isValidDay) return { day, month, year };
  }
  return null;
}

export const isDate = memoizeByText(
  (text) => (parseDate(text) ?? parseDate(text, "month_first")) !== null,
);

/** Decides for a whole column; day first when both orders fit. */
export function detectDateOrder(cells: string[]): DateOrder {
  const countDates = (order: DateOrder): number =>
    cells.filter((cell) => parseDate(cell, order)).length;
  return countDates("month_first") > countDates("day_first") ? "month_first" : "day_first";
}

/** Splits "12 DEZ Padaria" into its date and the remaining text. */
export function splitLeadingDate(text: string): { date: string; remainder: string } | null {
  if (!DATE_START.test(text)) return null;
  const words = text.split(" ");
  for (let count = Math.min(words.length, MAX_DATE_WORD_COUNT); count > 0; count--) {
    const date = words.slice(0, count).join(" ");
    // In "12 DEZ 99 Taxi", 99 belongs to the description.
    const endsInShortYear = count > 2 && count < words.length && /\p{L}\.? \d{2}$/u.test(date);
    if (!endsInShortYear && isDate(date)) return { date, remainder: words.slice(count).join(" ") };
  }
  return null;
}

/** Returns the dates inside running text, in order. */
export function findDates(text: string): DateParts[] {
  const words = text.replace(/[.,;:)](?= |$)|\(|(?<=\p{L}):/gu, " ").split(/\s+/);
  const dates: DateParts[] = [];
  for (let index = 0; index < words.length; index++) {
    const match = splitLeadingDate(words.slice(index, index + MAX_DATE_WORD_COUNT).join(" "));
    // Eight bare digits in running text are an identifier.
    const date = match && !/^\d+$/.test(match.date) && parseDate(match.date);
    if (!date) continue;
    dates.push(date);
    index += match.date.split(" ").length - 1;
  }
  return dates;
}

/** Formats as YYYY-MM-DD. `month` may overflow, and `day` is clamped to the month's end. */
export function formatDate(year: number, month: number, day: number): string {
  const monthIndex = year * 12 + month - 1;
  const monthText = String((monthIndex % 12) + 1).padStart(2, "0");
  const dayText = String(Math.min(day, countMonthDays(year, month))).padStart(2, "0");
  return `${Math.floor(monthIndex / 12)}-${monthText}-${dayText}`;
}

/** Returns null where the year is not printed. */
export function formatFullDate(parts: DateParts | null | undefined): string | null {
  return parts?.year ? formatDate(parts.year, parts.month, parts.day) : null;
}

export function addMonths(date: string, monthCount: number): string {
  const [year = 0, month = 0, day = 0] = date.split("-").map(Number);
  return formatDate(year, month + monthCount, day);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns "" for an empty list. */
export function getLatestDate(dates: (string | null)[]): string {
  return dates.reduce<string>((latest, date) => (date && date > latest ? date : latest), "");
}

/** Converts a spreadsheet day number of the 1900 date system to YYYY-MM-DD. */
export function formatSerialDate(serial: number): string {
  return new Date(Date.UTC(1899, 11, 30) + Math.floor(serial) * DAY_MS).toISOString().slice(0, 10);
}
