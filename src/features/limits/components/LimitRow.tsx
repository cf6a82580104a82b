import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryAvatar } from "@/features/categories";
import type { Schema } from "@/services/api";
import { MoneyText, ProgressRow, Text } from "@/shared/design";
import { useColors, useMoneyFormatter } from "@/shared/hooks";

const TEXT_COLOR_BY_STATUS = { within: "onSurface", near: "warning", over: "negative" } as const;

interface LimitRowProps {
  limit: Schema<"Limit">;
  /** False for a month with no data, whose spending is unknown and not zero. */
  hasTransactions: boolean;
  onPress(): void;
}

export function LimitRow({ limit, hasTransactions, onPress }: LimitRowProps): ReactNode {
  const { category, status, monthlyCents, spentCents, leftCents, overCents } = limit;
  const { t } = useTranslation();
  const colors = useColors();
  const formatMoney = useMoneyFormatter();
  const tints = {
    within: colors.primary,
    near: colors.category.amber.chart,
    over: colors.negative,
  };
  const remainder = (
    <Text variant="button" color={TEXT_COLOR_BY_STATUS[status]}>
      {status === "over"
        ? t("limits.over", { amount: formatMoney(overCents) })
        : t("limits.left", { amount: formatMoney(leftCents) })}
    </Text>
  );
  const usage = t("common.partOfTotal", {
    part: formatMoney(spentCents),
    total: formatMoney(monthlyCents),
  });
  return (
    <ProgressRow
      leading={<CategoryAvatar category={category} />}
      title={category.name}
      figure={hasTransactions ? remainder : <MoneyText variant="button" cents={monthlyCents} />}
      fraction={spentCents / monthlyCents}
      tint={tints[status]}
      caption={hasTransactions ? usage : t("common.noData")}
      onPress={onPress}
    />
  );
}
