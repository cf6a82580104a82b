import type { Schema } from "@/services/api";
import { formatMinuteOfDay, getMinuteOfDay } from "./timeline";

export type WeeklyRange = Schema<"WeeklyRange">;

const DEFAULT_HOURS = [
  { start: "09:00", end: "12:00" },
  { start: "14:00", end: "18:00" },
];
const LATEST_SUGGESTED_START_MINUTE = 22 * 60;

export function getDayRanges(ranges: WeeklyRange[], weekday: number): WeeklyRange[] {
  return ranges.filter((range) => range.weekday === weekday);
}

/** Gives `weekday` the hours of the first open day, or else office hours. */
export function openWeekday(ranges: WeeklyRange[], weekday: number): WeeklyRange[] {
  const hours = ranges[0] ? getDayRanges(ranges, ranges[0].weekday) : DEFAULT_HOURS;
  return [...ranges, ...hours.map((range) => ({ ...range, weekday }))];
}

export function closeWeekday(ranges: WeeklyRange[], weekday: number): WeeklyRange[] {
  return ranges.filter((range) => range.weekday !== weekday);
}

export function copyToOpenDays(ranges: WeeklyRange[], sourceWeekday: number): WeeklyRange[] {
  const openWeekdays = [...new Set(ranges.map((range) => range.weekday))];
  return openWeekdays.flatMap((weekday) =>
    getDayRanges(ranges, sourceWeekday).map((range) => ({ ...range, weekday })),
  );
}

/** Returns one hour that starts an hour after `lastRange`. */
export function suggestNextRange({ weekday, end }: WeeklyRange): WeeklyRange {
  const startMinute = Math.min(getMinuteOfDay(end) + 60, LATEST_SUGGESTED_START_MINUTE);
  return {
    weekday,
    start: formatMinuteOfDay(startMinute),
    end: formatMinuteOfDay(startMinute + 60),
  };
}
