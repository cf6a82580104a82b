// Dates are YYYY-MM-DD strings and months are YYYY-MM strings. Neither has a time zone.

export const DEFAULT_TIME_ZONE = "America/Sao_Paulo";
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getLocalDate(instant: Date, timeZone: string): string {
  // The Swedish locale writes dates as YYYY-MM-DD.
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat("sv-SE", { timeZone });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  return dateFormat.format(instant);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getLocalMonth(instant: Date, timeZone: string): string {
  return getMonth(getLocalDate(instant, timeZone));
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Negative when `lastMonth` is before `firstMonth`. */
export function countMonthsBetween(firstMonth: string, lastMonth: string): number {
  const getMonthIndex = (month: string): number =>
    12 * Number(month.slice(0, 4)) + Number(month.slice(5));
  return getMonthIndex(lastMonth) - getMonthIndex(firstMonth);
}

/** Returns `monthCount` consecutive months that end with `lastMonth`. */
export function listMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(lastMonth, index + 1 - monthCount),
  );
}

/** Returns the number of days since 1970-01-01. */
export function getEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
