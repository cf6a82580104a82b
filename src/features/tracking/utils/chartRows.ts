import type { Schema } from "@/services/api";
import { addMonths } from "@/shared/utils";

type MonthEntry = Schema<"MonthEntry">;

interface ChartRow {
  month: string;
  actualCents: number | null;
  projectedCents: number | null;
}

function findAmount(entries: MonthEntry[], month: string): number | null {
  return entries.find((entry) => entry.month === month)?.amountCents ?? null;
}

/** One row per month. The projected line starts at the actual amount of the month before it. */
export function createChartRows(trend: MonthEntry[], projection: MonthEntry[]): ChartRow[] {
  const baseMonth = projection[0] && addMonths(projection[0].month, -1);
  const months = new Set([...trend, ...projection].map((entry) => entry.month));
  return [...months].map((month) => ({
    month,
    actualCents: findAmount(trend, month),
    projectedCents: findAmount(month === baseMonth ? trend : projection, month),
  }));
}
