import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LimitRow, useOpenCategoryTransactions } from "@/features/limits";
import { Card } from "@/shared/design";
import { useDateFormatter, useOpenClientSection } from "@/shared/hooks";
import type { ClientCardProps } from "./HomeCardProps";

export function MonthLimitsCard({ clientId, home }: ClientCardProps): ReactNode {
  const { month, transactionCount } = home.monthTotals;
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const openClientSection = useOpenClientSection();
  const openTransactions = useOpenCategoryTransactions(clientId, month);
  return (
    <Card
      isList
      title={t("home.monthLimits", { month: formatDate(month, "monthName") })}
      action={{
        label: t("common.seeAll"),
        onPress: () => openClientSection(clientId, "Limits", month),
      }}
    >
      {home.limits.map((limit) => (
        <LimitRow
          key={limit.id}
          limit={limit}
          hasTransactions={transactionCount > 0}
          onPress={() => openTransactions(limit.category)}
        />
      ))}
    </Card>
  );
}
