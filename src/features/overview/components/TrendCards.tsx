import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { BarChart, Card, ChartLegend, LineChart, useMonthPoints } from "@/shared/design";
import { useColors } from "@/shared/hooks";

const BAR_MONTH_COUNT = 6;

type Trend = Schema<"MonthTotals">[];

function getValues(
  trend: Trend,
  field: "incomeCents" | "expenseCents" | "balanceCents",
): (number | null)[] {
  return trend.map((totals) => (totals.transactionCount > 0 ? totals[field] : null));
}

export function MonthlyBarsCard({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const recentMonths = trend.slice(-BAR_MONTH_COUNT);
  const points = useMonthPoints(recentMonths);
  const series = [
    {
      label: t("overview.income"),
      tint: colors.primary,
      values: getValues(recentMonths, "incomeCents"),
    },
    {
      label: t("overview.expense"),
      tint: colors.category.orange.chart,
      values: getValues(recentMonths, "expenseCents"),
    },
  ];
  return (
    <Card title={t("overview.byMonth")} accessory={<ChartLegend series={series} />}>
      <BarChart title={t("overview.byMonth")} points={points} series={series} />
    </Card>
  );
}

export function BalanceTrendCard({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const points = useMonthPoints(trend);
  const series = [
    {
      label: t("overview.balance"),
      tint: colors.primary,
      values: getValues(trend, "balanceCents"),
    },
  ];
  return (
    <Card title={t("overview.trend")}>
      <LineChart title={t("overview.trend")} points={points} series={series} />
    </Card>
  );
}
