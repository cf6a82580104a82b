import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { CategoryAvatar, getCategoryAppearance } from "@/features/categories";
import { useOpenCategoryTransactions } from "@/features/limits";
import type { Schema } from "@/services/api";
import { Card, DonutChart, MoneyText, ProgressRow } from "@/shared/design";
import { useColors, useMoneyFormatter, useOpenClientSection } from "@/shared/hooks";
import type { OverviewCardProps } from "./OverviewCardProps";

type CategorySpending = Schema<"Overview">["categories"][number];

export function SpendingCard({ clientId, overview }: OverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatMoney = useMoneyFormatter();
  const openClientSection = useOpenClientSection();
  const openTransactions = useOpenCategoryTransactions(clientId, overview.month);
  const rows = overview.categories.map((spending) => ({
    ...spending,
    label: spending.category.name,
    cents: spending.expenseCents,
    tint: colors.category[getCategoryAppearance(spending.category).accent].chart,
  }));
  // A category whose refunds exceed its purchases has a row and no slice.
  const slices = rows.filter((row) => row.cents > 0);
  const largestCents = Math.max(1, ...slices.map((slice) => slice.cents));
  const sortedRows = [...rows].sort((a, b) => b.overCents - a.overCents || b.cents - a.cents);

  function describeLimit({ limitCents, overCents }: CategorySpending): string | undefined {
    if (limitCents === null) return undefined;
    const limit = formatMoney(limitCents);
    return overCents > 0
      ? t("overview.overLimit", { amount: formatMoney(overCents), limit })
      : t("overview.limit", { limit });
  }

  return (
    <Card
      isList
      title={t("overview.spendingByCategory")}
      action={{ label: t("limits.title"), onPress: () => openClientSection(clientId, "Limits") }}
    >
      <View style={styles.chart}>
        <DonutChart
          total={{ label: t("overview.expense"), cents: overview.expenseCents }}
          slices={slices}
        />
      </View>
      {sortedRows.map((row) => (
        <ProgressRow
          key={row.category.id}
          leading={<CategoryAvatar category={row.category} />}
          title={row.label}
          figure={
            <MoneyText cents={row.cents} color={row.overCents > 0 ? "negative" : "onSurface"} />
          }
          fraction={row.cents / largestCents}
          tint={row.overCents > 0 ? colors.negative : row.tint}
          caption={describeLimit(row)}
          onPress={() => openTransactions(row.category)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { paddingVertical: spacing.md } });
