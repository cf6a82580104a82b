import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryAvatar } from "@/features/categories";
import { useOpenCategoryTransactions } from "@/features/limits";
import type { Schema } from "@/services/api";
import { Card, MoneyText, ProgressRow } from "@/shared/design";
import { useColors, useMoneyFormatter } from "@/shared/hooks";
import type { PlanProps } from "../hooks/planQueries";

type TopCategory = NonNullable<Schema<"Plan">["topCategories"]>["items"][number];

/** The most overspent categories by their excess or, if none is overspent, the largest ones. */
export function TopCategoriesCard({ path, plan }: PlanProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatMoney = useMoneyFormatter();
  const openTransactions = useOpenCategoryTransactions(path.clientId, plan.month);
  if (!plan.topCategories?.items.length) return null;

  const { kind, items } = plan.topCategories;
  const getCents = (item: TopCategory): number =>
    kind === "overspent" ? item.excessCents : item.expenseCents;
  const largestCents = Math.max(...items.map(getCents));

  function describeExcess({ limitCents, averageCents }: TopCategory): string {
    return limitCents === null
      ? t("plans.overAverage", { amount: formatMoney(averageCents ?? 0) })
      : t("plans.overLimit", { amount: formatMoney(limitCents) });
  }

  return (
    <Card isList title={t(`plans.topCategories.${kind}`)}>
      {items.map((item) => (
        <ProgressRow
          key={item.category.id}
          leading={<CategoryAvatar category={item.category} />}
          title={item.category.name}
          figure={<MoneyText cents={getCents(item)} />}
          fraction={getCents(item) / largestCents}
          tint={colors.category.orange.chart}
          caption={kind === "overspent" ? describeExcess(item) : undefined}
          onPress={() => openTransactions(item.category)}
        />
      ))}
    </Card>
  );
}
