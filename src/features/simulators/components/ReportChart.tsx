import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChartLegend, LineChart } from "@/shared/design";
import { useColors } from "@/shared/hooks";
import { MONTHS_PER_YEAR } from "../calculations/interest";
import type { Report } from "../utils/simulation";

/** More points than this add no detail on a phone and slow down a slider. */
const MAX_INTERVAL_COUNT = 60;
const MIN_MONTHS_FOR_YEAR_LABELS = 60;

export function ReportChart({
  report: { headline, lines, firstMonth = 0 },
}: {
  report: Report;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const lastIndex = lines[0].values.length - 1;
  const intervalCount = Math.min(lastIndex, MAX_INTERVAL_COUNT);
  const indexes = Array.from({ length: intervalCount + 1 }, (_, step) =>
    Math.round((step * lastIndex) / Math.max(1, intervalCount)),
  );

  function formatAxisLabel(month: number): string {
    if (month === 0) return t("simulators.now");
    const usesYears = lastIndex >= MIN_MONTHS_FOR_YEAR_LABELS && month >= MONTHS_PER_YEAR;
    return usesYears
      ? t("simulators.yearsShort", { value: Math.round(month / MONTHS_PER_YEAR) })
      : t("simulators.monthsShort", { value: month });
  }

  const points = indexes.map((index) => ({
    axisLabel: formatAxisLabel(firstMonth + index),
    label: t("simulators.monthNumber", { month: firstMonth + index }),
  }));
  const series = lines.map(({ label, values }, lineIndex) => ({
    label,
    values: indexes.map((index) => values[index] ?? null),
    tint: lineIndex === 0 ? colors.primary : colors.category.orange.chart,
    isDashed: lineIndex > 0,
  }));
  return (
    <>
      <LineChart title={headline.label} points={points} series={series} />
      <ChartLegend series={series} />
    </>
  );
}
