import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextVariant } from "@/constants/theme";
import { MoneyText, Text } from "@/shared/design";

/** Null is "No data", and never zero. */
export function OptionalAmount({
  cents,
  variant,
}: {
  cents: number | null;
  variant?: TextVariant;
}): ReactNode {
  const { t } = useTranslation();
  if (cents === null) return <Text color="onSurfaceVariant">{t("common.noData")}</Text>;
  return <MoneyText variant={variant} cents={cents} />;
}
