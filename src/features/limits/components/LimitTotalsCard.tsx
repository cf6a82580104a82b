import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HeroCard, ProgressBar, Text } from "@/shared/design";
import { useColors, useDateFormatter, useMoneyFormatter } from "@/shared/hooks";
import type { LimitList } from "../hooks/limitQueries";

export function LimitTotalsCard({ list }: { list: LimitList }): ReactNode {
  const { monthlyCents, spentCents, leftCents, overCents } = list.totals;
  const { t } = useTranslation();
  const colors = useColors();
  const formatDate = useDateFormatter();
  const formatMoney = useMoneyFormatter();

  if (!list.hasTransactions) {
    return (
      <HeroCard label={t("limits.total")} cents={monthlyCents}>
        <Text color="onSurfaceVariant">
          {t("overview.emptyTitle", { month: formatDate(list.month, "monthName") })}
        </Text>
      </HeroCard>
    );
  }
  const isOver = overCents > 0;
  return (
    <HeroCard
      label={t(isOver ? "limits.totalOver" : "limits.totalLeft")}
      cents={isOver ? overCents : leftCents}
    >
      <ProgressBar
        fraction={spentCents / monthlyCents}
        tint={isOver ? colors.negative : undefined}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {t("common.partOfTotal", {
          part: formatMoney(spentCents),
          total: formatMoney(monthlyCents),
        })}
      </Text>
    </HeroCard>
  );
}
