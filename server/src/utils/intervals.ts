import { DateTime } from "luxon";
import { addDays } from "./dates.ts";

/** `end` is exclusive. */
export interface Interval {
  start: Date;
  end: Date;
}

export function hasOverlap(a: Interval, b: Interval): boolean {
  return a.start.getTime() < b.end.getTime() && b.start.getTime() < a.end.getTime();
}

export function isSameInterval(a: Interval, b: Interval): boolean {
  return a.start.getTime() === b.start.getTime() && a.end.getTime() === b.end.getTime();
}

/** Returns the parts of `intervals` that no interval of `removedIntervals` covers. */
export function subtractIntervals(intervals: Interval[], removedIntervals: Interval[]): Interval[] {
  return removedIntervals.reduce(
    (remaining, removed) => remaining.flatMap((interval) => subtractInterval(interval, removed)),
    intervals,
  );
}

function subtractInterval(interval: Interval, removed: Interval): Interval[] {
  if (!hasOverlap(interval, removed)) return [interval];
  return [
    { start: interval.start, end: removed.start },
    { start: removed.end, end: interval.end },
  ].filter(({ start, end }) => start < end);
}

/** Returns the instant at which the clocks of `timeZone` show `time` (HH:mm) on `date`. */
export function getInstant(date: string, time: string, timeZone: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}

export function getDaysInterval(firstDate: string, dayCount: number, timeZone: string): Interval {
  return {
    start: getInstant(firstDate, "00:00", timeZone),
    end: getInstant(addDays(firstDate, dayCount), "00:00", timeZone),
  };
}
