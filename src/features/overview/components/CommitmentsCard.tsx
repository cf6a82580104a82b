import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { Avatar, Card, ListRow, MoneyText, Stack, StatGroup, Text } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";

const LISTED_MONTH_COUNT = 3;

export function CommitmentsCard({
  commitments,
}: {
  commitments: Schema<"Commitments">;
}): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const monthStats = commitments.months
    .slice(0, LISTED_MONTH_COUNT)
    .map(({ month, amountCents }) => ({
      label: formatDate(month, "shortMonthLabel"),
      value: <MoneyText cents={amountCents} />,
    }));
  return (
    <Card
      isList
      title={t("overview.commitments")}
      accessory={<MoneyText cents={commitments.totalCents} />}
    >
      <Stack gap="xs" style={styles.summary}>
        <Text color="onSurfaceVariant">{t("overview.commitmentsDescription")}</Text>
        <StatGroup stats={monthStats} />
      </Stack>
      {commitments.purchases.map((purchase, index) => (
        <ListRow
          key={index}
          leading={<Avatar icon="calendar-sync-outline" accent="violet" />}
          title={purchase.merchantName}
          subtitle={t("overview.remainingInstallments", {
            count: purchase.remainingCount,
            month: formatDate(purchase.lastMonth, "shortMonth"),
          })}
          figure={<MoneyText cents={purchase.installmentCents} />}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: spacing.lg } });
