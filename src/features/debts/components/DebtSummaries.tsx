import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HistoryChart, type RecordPage, type TotalsCardProps } from "@/features/tracking";
import type { Schema } from "@/services/api";
import { HeroCard, MoneyText, Notice, Stack, StatGroup, type Stat } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";
import { formatDecimal } from "@/shared/utils";

type Debt = Schema<"Debt">;

const TONE_BY_STATUS = {
  paid_off: "positive",
  decreasing: "info",
  not_decreasing: "warning",
  unknown: "neutral",
} as const;

/** Leaves out a figure that is unknown. */
function listCostStats(
  {
    monthlyPaymentCents,
    monthlyInterestCents,
  }: Pick<Debt, "monthlyPaymentCents" | "monthlyInterestCents">,
  t: TFunction,
): Stat[] {
  return [
    { label: t("debts.monthlyPayment"), cents: monthlyPaymentCents },
    { label: t("debts.monthlyInterest"), cents: monthlyInterestCents },
  ].flatMap(({ label, cents }) =>
    cents === null ? [] : { label, value: <MoneyText cents={cents} /> },
  );
}

export function DebtTotalsCard({
  totals,
  trend,
}: TotalsCardProps<RecordPage<"debts">["totals"]>): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const stats = listCostStats(totals, t);
  if (totals.payoffMonth)
    stats.push({
      label: t("debts.debtFree"),
      value: formatDate(totals.payoffMonth, "shortMonthLabel"),
    });
  return (
    <HeroCard label={t("debts.total")} cents={totals.balanceCents}>
      {stats.length > 0 && <StatGroup stats={stats} />}
      <HistoryChart resource="debts" trend={trend} />
    </HeroCard>
  );
}

export function DebtSummary({ record: debt }: { record: Debt }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const stats = listCostStats(debt, t);
  if (debt.rate !== null)
    stats.push({
      label: t("debts.rate"),
      value: t("debts.monthlyRate", { rate: formatDecimal(debt.rate) }),
    });
  return (
    <Stack gap="sm">
      <MoneyText variant="hero" cents={debt.balanceCents} />
      {stats.length > 0 && <StatGroup stats={stats} />}
      <Notice
        tone={TONE_BY_STATUS[debt.status]}
        message={t(`debts.projection.${debt.status}`, {
          month: debt.payoffMonth && formatDate(debt.payoffMonth, "month"),
        })}
      />
    </Stack>
  );
}
