import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FLOATING_SHADOW, radius, spacing } from "@/constants/theme";
import { useColors } from "../../hooks";
import { MoneyText } from "../MoneyText";
import { Row } from "../Row";
import { Stack } from "../Stack";
import { Text } from "../Text";
import { SeriesMarker } from "./ChartLegend";
import type { ChartProps } from "./types";

interface ChartTooltipProps extends Pick<ChartProps, "points" | "series"> {
  index: number;
}

/** Sits in the half of the chart that the finger is not in. */
export function ChartTooltip({ points, series, index }: ChartTooltipProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const sideStyle = index < points.length / 2 ? styles.right : styles.left;
  return (
    <Stack
      gap="xs"
      style={[styles.tooltip, sideStyle, { backgroundColor: colors.surfaceContainerHigh }]}
    >
      <Text variant="label">{points[index]?.label}</Text>
      {series.map(({ label, tint, values }) => {
        const cents = values[index] ?? null;
        return (
          <Row key={label} gap="xs">
            <SeriesMarker tint={tint} />
            <Text variant="caption" style={styles.label}>
              {label}
            </Text>
            {cents === null ? (
              <Text variant="label">{t("common.noData")}</Text>
            ) : (
              <MoneyText variant="label" cents={cents} />
            )}
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: "absolute",
    top: 0,
    padding: spacing.sm,
    borderRadius: radius.field,
    boxShadow: FLOATING_SHADOW,
  },
  left: { left: 0 },
  right: { right: 0 },
  label: { flexGrow: 1, marginRight: spacing.xs },
});
