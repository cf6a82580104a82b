import { sizes } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { getLocalDateTime } from "@/shared/utils";
import { getDurationMinutes, type Interval, type Meeting } from "./meetings";

const DAY_MINUTES = 24 * 60;
const DEFAULT_FIRST_HOUR = 8;
const DEFAULT_END_HOUR = 19;
const MIN_HOUR_HEIGHT = 60;
const MAX_HOUR_HEIGHT = 184;

/** The space between consecutive entries of the timeline. */
export const ENTRY_GAP = 2;

/** The part of a meeting or busy time that falls on one day. */
export interface TimelineBlock {
  date: string;
  startMinute: number;
  endMinute: number;
  /** Null for a busy time. */
  meeting: Meeting | null;
}

export interface TimelineLayout {
  blocks: TimelineBlock[];
  firstHour: number;
  hours: number[];
  hourHeight: number;
}

/** `time` ends with HH:mm. */
export function getMinuteOfDay(time: string): number {
  return Number(time.slice(-5, -3)) * 60 + Number(time.slice(-2));
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
}

/** Returns the parts of meetings and busy times that fall on `date`, in order of start. */
export function listDayBlocks(
  { meetings, busyTimes }: Schema<"CalendarWeek">,
  date: string,
  timeZone: string,
): TimelineBlock[] {
  function cutToDay(interval: Interval, meeting: Meeting | null): TimelineBlock[] {
    const start = getLocalDateTime(interval.start, timeZone);
    const end = getLocalDateTime(interval.end, timeZone);
    if (start >= `${date}T24:00` || end <= `${date}T00:00`) return [];
    const startMinute = start.startsWith(date) ? getMinuteOfDay(start) : 0;
    const endMinute = end.startsWith(date) ? getMinuteOfDay(end) : DAY_MINUTES;
    return [{ date, meeting, startMinute, endMinute }];
  }

  return [
    ...(busyTimes ?? []).flatMap((busyTime) => cutToDay(busyTime, null)),
    ...meetings.flatMap((meeting) => cutToDay(meeting, meeting)),
  ].sort((a, b) => a.startMinute - b.startMinute);
}

/**
 * The hours span the working day, the availability and every meeting; busy times are cut to them.
 * An hour is tall enough for two lines of text, and for the shortest meeting to be a touch target.
 */
export function calculateTimelineLayout(
  week: Schema<"CalendarWeek">,
  date: string,
  timeZone: string,
  fontScale = 1,
): TimelineLayout {
  const blocks = listDayBlocks(week, date, timeZone);
  const minutes = [
    ...blocks.flatMap((block) => (block.meeting ? [block.startMinute, block.endMinute] : [])),
    ...week.availability.ranges.flatMap((range) => [range.start, range.end]).map(getMinuteOfDay),
  ];
  const firstHour = Math.floor(Math.min(DEFAULT_FIRST_HOUR * 60, ...minutes) / 60);
  const endHour = Math.ceil(Math.max(DEFAULT_END_HOUR * 60, ...minutes) / 60);
  const shortestMinutes = Math.min(...week.meetings.map(getDurationMinutes));
  return {
    blocks: blocks
      .map((block) => ({
        ...block,
        startMinute: Math.max(block.startMinute, firstHour * 60),
        endMinute: Math.min(block.endMinute, endHour * 60),
      }))
      .filter((block) => block.startMinute < block.endMinute),
    firstHour,
    hours: Array.from({ length: endHour - firstHour }, (_, index) => firstHour + index),
    hourHeight: Math.min(
      MAX_HOUR_HEIGHT,
      Math.max(
        MIN_HOUR_HEIGHT * fontScale,
        ((sizes.touchTarget + ENTRY_GAP) * 60) / shortestMinutes,
      ),
    ),
  };
}

export function getMinuteOffset(
  { firstHour, hourHeight }: TimelineLayout,
  minuteOfDay: number,
): number {
  return (minuteOfDay / 60 - firstHour) * hourHeight;
}
