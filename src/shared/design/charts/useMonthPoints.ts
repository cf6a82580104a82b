import { useDateFormatter } from "../../hooks";
import type { ChartPoint } from "./types";

export function useMonthPoints(items: { month: string }[]): ChartPoint[] {
  const formatDate = useDateFormatter();
  return items.map(({ month }) => ({
    axisLabel: formatDate(month, "monthAxis"),
    label: formatDate(month, "monthLabel"),
  }));
}
