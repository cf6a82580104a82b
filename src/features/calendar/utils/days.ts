import dayjs from "dayjs";

/** Includes both dates. */
export interface DatePeriod {
  firstDate: string;
  lastDate: string;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, "day").format("YYYY-MM-DD");
}

/** Weeks start on Sunday, as on Brazilian calendars. */
export function getWeekStart(date: string): string {
  return addDays(date, -dayjs(date).day());
}

export function listDates({ firstDate, lastDate }: DatePeriod): string[] {
  const dayCount = dayjs(lastDate).diff(firstDate, "day") + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function listWeekDates(date: string): string[] {
  const firstDate = getWeekStart(date);
  return listDates({ firstDate, lastDate: addDays(firstDate, 6) });
}

/** Joins consecutive dates of a sorted list. */
export function groupIntoPeriods(dates: string[]): DatePeriod[] {
  const periods: DatePeriod[] = [];
  for (const date of dates) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.lastDate === addDays(date, -1)) lastPeriod.lastDate = date;
    else periods.push({ firstDate: date, lastDate: date });
  }
  return periods;
}
