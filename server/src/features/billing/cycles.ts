import { DateTime } from "luxon";
import type { ChargeRecord } from "../../db/tables/billing.ts";
import { addDays } from "../../utils/dates.ts";

/** Pix Automático takes a cycle's charge 2 to 10 days before it is due. */
export const MIN_LEAD_DAYS = 3;
const MAX_LEAD_DAYS = 7;
const MONTH_COUNT_BY_INTERVAL = { monthly: 1, quarterly: 3 };

type Schedule = Pick<ChargeRecord, "firstDueDate" | "interval">;

/** Counts from the first due date, so that the 31st returns after a shorter month. */
export function getCycleDate({ firstDueDate, interval }: Schedule, cycleIndex: number): string {
  if (!firstDueDate || !interval) throw new Error("charge has no firstDueDate or interval");
  return DateTime.fromISO(firstDueDate, { zone: "utc" })
    .plus({ months: cycleIndex * MONTH_COUNT_BY_INTERVAL[interval] })
    .toFormat("yyyy-MM-dd");
}

/** Returns the latest cycle that is near enough to be created. A late one is due as soon as the bank allows. */
export function getCurrentCycle(
  schedule: Schedule,
  today: string,
): { cycleIndex: number; dueDate: string } {
  let cycleIndex = 0;
  while (getCycleDate(schedule, cycleIndex + 1) <= addDays(today, MAX_LEAD_DAYS)) cycleIndex++;
  const cycleDate = getCycleDate(schedule, cycleIndex);
  const earliestDate = addDays(today, MIN_LEAD_DAYS);
  return { cycleIndex, dueDate: cycleDate > earliestDate ? cycleDate : earliestDate };
}
