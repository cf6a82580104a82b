import { useDateFormatter } from "../../hooks";
import type { ChartPoint } from "./types";

export function useMonthPoints(items: { month: string }[]): ChartPoint[] {
  const formatDate = useDateFormatter();
  const axisFormat = items.length > 12 ? "monthAndYearAxis" : "monthAxis";
  return items.map(({ month }) => ({
    axisLabel: formatDate(month, axisFormat),
    label: formatDate(month, "monthLabel"),
  }));
}
