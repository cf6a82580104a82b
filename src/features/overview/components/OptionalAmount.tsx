import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MoneyText, Text } from "@/shared/design";

/** Null is "No data", and never zero. */
export function OptionalAmount({ cents }: { cents: number | null }): ReactNode {
  const { t } = useTranslation();
  if (cents === null) return <Text color="onSurfaceVariant">{t("common.noData")}</Text>;
  return <MoneyText cents={cents} />;
}
