import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Card, ListRow, MoneyText } from "@/shared/design";
import { useDateFormatter, useOpenClientSection } from "@/shared/hooks";
import type { ClientCardProps } from "./HomeCardProps";

/** The month's balance and the total of debts, as far as each has data. */
export function MonthSummaryCard({
  clientId,
  home: { monthTotals, debtTotals },
}: ClientCardProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const openClientSection = useOpenClientSection();
  const hasTransactions = monthTotals.transactionCount > 0;
  if (!hasTransactions && !debtTotals) return null;
  return (
    <Card isList>
      {hasTransactions && (
        <ListRow
          leading={<Avatar icon="scale-balance" accent="blue" />}
          title={t("overview.balance")}
          subtitle={formatDate(monthTotals.month, "monthLabel")}
          figure={<MoneyText cents={monthTotals.balanceCents} meaning="balance" />}
          onPress={() => openClientSection(clientId, "Overview", monthTotals.month)}
        />
      )}
      {debtTotals && (
        <ListRow
          leading={<Avatar icon="cash-clock" accent="amber" />}
          title={t("debts.title")}
          subtitle={
            debtTotals.payoffMonth
              ? t("debts.status.decreasing", {
                  month: formatDate(debtTotals.payoffMonth, "shortMonth"),
                })
              : undefined
          }
          figure={<MoneyText cents={debtTotals.balanceCents} />}
          onPress={() => openClientSection(clientId, "Debts")}
        />
      )}
    </Card>
  );
}
