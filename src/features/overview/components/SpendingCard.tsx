import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { CategoryAvatar, getCategoryAppearance } from "@/features/categories";
import { Card, DonutChart, MoneyText, ProgressRow } from "@/shared/design";
import { useColors } from "@/shared/hooks";
import type { OverviewCardProps } from "./OverviewCardProps";

export function SpendingCard({ clientId, overview }: OverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const rows = overview.categories.map(({ category, expenseCents }) => ({
    category,
    label: category.name,
    cents: expenseCents,
    tint: colors.category[getCategoryAppearance(category).accent].chart,
  }));
  // A category whose refunds exceed its purchases has a row and no slice.
  const slices = rows.filter((row) => row.cents > 0);
  const largestCents = Math.max(1, ...slices.map((slice) => slice.cents));
  return (
    <Card isList title={t("overview.spendingByCategory")}>
      <View style={styles.chart}>
        <DonutChart
          total={{ label: t("overview.expense"), cents: overview.expenseCents }}
          slices={slices}
        />
      </View>
      {rows.map(({ category, cents, tint }) => (
        <ProgressRow
          key={category.id}
          leading={<CategoryAvatar category={category} />}
          title={category.name}
          trailing={<MoneyText cents={cents} />}
          fraction={cents / largestCents}
          tint={tint}
          onPress={() =>
            navigation.navigate("TransactionList", {
              clientId,
              title: category.name,
              filter: { month: overview.month, categoryId: category.id },
            })
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { paddingVertical: spacing.md } });
