import { addDays, getLocalDate, MINUTE_MS } from "../../utils/dates.ts";
import { getInstant, hasOverlap, type Interval } from "../../utils/intervals.ts";
import type { Practice } from "../practice/service.ts";

export const BOOKING_DAY_COUNT = 30;

type Schedule = Pick<Practice, "ranges" | "blockedDates" | "slotMinutes" | "timeZone">;

export interface BookingDay {
  date: string;
  slots: Interval[];
}

/** Booking opens tomorrow, in the educator's time zone. */
export function getFirstBookingDate(now: Date, timeZone: string): string {
  return addDays(getLocalDate(now, timeZone), 1);
}

/** Drops a remainder that is shorter than `durationMs`. */
function splitInterval({ start, end }: Interval, durationMs: number): Interval[] {
  const slots: Interval[] = [];
  for (let time = start.getTime(); time + durationMs <= end.getTime(); time += durationMs) {
    slots.push({ start: new Date(time), end: new Date(time + durationMs) });
  }
  return slots;
}

function listDaySlots(
  { ranges, blockedDates, slotMinutes, timeZone }: Schedule,
  date: string,
): Interval[] {
  if (blockedDates.includes(date)) return [];
  const weekday = new Date(date).getUTCDay();
  return ranges
    .filter((range) => range.weekday === weekday)
    .sort((a, b) => a.start.localeCompare(b.start))
    .map(({ start, end }) => ({
      start: getInstant(date, start, timeZone),
      end: getInstant(date, end, timeZone),
    }))
    .flatMap((interval) => splitInterval(interval, slotMinutes * MINUTE_MS));
}

/** Returns each of the 30 bookable days with its free slots, which may be none. */
export function calculateBookingDays(
  schedule: Schedule,
  busyTimes: Interval[],
  now: Date,
): BookingDay[] {
  const firstDate = getFirstBookingDate(now, schedule.timeZone);
  return Array.from({ length: BOOKING_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(firstDate, dayIndex);
    return {
      date,
      slots: listDaySlots(schedule, date).filter(
        (slot) => !busyTimes.some((busyTime) => hasOverlap(slot, busyTime)),
      ),
    };
  });
}
