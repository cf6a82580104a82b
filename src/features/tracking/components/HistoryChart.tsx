import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChartLegend, LineChart, Stack, useMonthPoints, type LineSeries } from "@/shared/design";
import { useColors } from "@/shared/hooks";
import type { TrackedRecord, TrackedResource } from "../types";
import { createChartRows } from "../utils/chartRows";

interface HistoryChartProps extends Pick<TrackedRecord, "trend" | "projection"> {
  resource: TrackedResource;
}

/** The amount by month, continued by its projection. A single month draws nothing. */
export function HistoryChart({ resource, trend, projection = [] }: HistoryChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const rows = createChartRows(trend, projection);
  const points = useMonthPoints(rows);
  if (rows.length < 2) return null;

  const actualSeries: LineSeries = {
    label: t(`${resource}.amount`),
    tint: colors.primary,
    values: rows.map((row) => row.actualCents),
  };
  const projectedSeries: LineSeries = {
    label: t("tracking.projection"),
    tint: colors.category.orange.chart,
    values: rows.map((row) => row.projectedCents),
    isDashed: true,
  };
  const series = projection.length > 0 ? [actualSeries, projectedSeries] : [actualSeries];
  return (
    <Stack gap="sm">
      <ChartLegend series={series} />
      <LineChart title={t("overview.byMonth")} points={points} series={series} />
    </Stack>
  );
}
