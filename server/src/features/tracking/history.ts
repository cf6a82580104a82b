import { groupItems, sumValues } from "../../utils/collections.ts";
import { addMonths, listMonths } from "../../utils/dates.ts";
import type { MonthEntry } from "./schemas.ts";

const CHART_MONTH_COUNT = 12;
const AVERAGED_CHANGE_COUNT = 6;

/** A tracked record's entries, as seen from `month`. */
export interface History {
  month: string;
  entries: MonthEntry[];
  trend: MonthEntry[];
  amountCents: number;
  changeCents: number | null;
  /** Projections start after this month. */
  baseMonth: string;
  /** The mean monthly change in up to 6 months that end with `baseMonth`; null with one month. */
  averageChangeCents: number | null;
}

function calculateAverageChange(trend: MonthEntry[]): number | null {
  const [first, last] = [trend.at(0), trend.at(-1)];
  if (!first || !last || first === last) return null;
  return Math.round((last.amountCents - first.amountCents) / (trend.length - 1));
}

/** `entries` must be oldest first. Returns null if the first one is after `month`. */
export function calculateHistory(
  entries: MonthEntry[],
  month: string,
  currentMonth: string,
): History | null {
  const trend = listMonths(month, CHART_MONTH_COUNT).flatMap((trendMonth) => {
    const entry = entries.findLast((candidate) => candidate.month <= trendMonth);
    return entry ? { month: trendMonth, amountCents: entry.amountCents } : [];
  });
  const latest = trend.at(-1);
  if (!latest) return null;
  // Until the current month has an entry, its payment or deposit is still to come.
  const isEntryDue = month === currentMonth && !entries.some((entry) => entry.month === month);
  const settledTrend = isEntryDue ? trend.slice(0, -1) : trend;
  return {
    month,
    entries,
    trend,
    amountCents: latest.amountCents,
    changeCents: calculateAverageChange(trend.slice(-2)),
    baseMonth: isEntryDue ? addMonths(month, -1) : month,
    averageChangeCents: calculateAverageChange(settledTrend.slice(-AVERAGED_CHANGE_COUNT - 1)),
  };
}

/** Assigns `amounts` to the months after `baseMonth`, as far as a chart shows. */
export function createProjection(baseMonth: string, amounts: number[]): MonthEntry[] {
  return amounts
    .slice(0, CHART_MONTH_COUNT)
    .map((amountCents, index) => ({ month: addMonths(baseMonth, index + 1), amountCents }));
}

export function sumTrends(records: { trend: MonthEntry[] }[]): MonthEntry[] {
  const entriesByMonth = groupItems(
    records.flatMap(({ trend }) => trend),
    ({ month }) => month,
  );
  return [...entriesByMonth]
    .map(([month, entries]) => ({
      month,
      amountCents: sumValues(entries, (entry) => entry.amountCents),
    }))
    .sort((a, b) => a.month.localeCompare(b.month));
}
