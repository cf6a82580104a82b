import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";
import { useColors } from "../hooks";

export function Spinner(props: ActivityIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} {...props} />;
}
