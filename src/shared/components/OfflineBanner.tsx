import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Icon, Row, Text } from "../design";
import { useColors, useIsOffline } from "../hooks";

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (!useIsOffline()) return null;
  return (
    <Row
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: colors.inverseSurface }]}
    >
      <Icon name="cloud-off-outline" size={20} color="inverseOnSurface" />
      <Text color="inverseOnSurface" style={styles.message}>
        {t("common.offlineBanner")}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  message: { flex: 1 },
});
