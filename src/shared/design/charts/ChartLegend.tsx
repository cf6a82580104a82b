import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { Row } from "../Row";
import { Text } from "../Text";
import type { ChartSeries } from "./types";

export function SeriesMarker({ tint }: { tint: string }): ReactNode {
  return <View style={[styles.marker, { backgroundColor: tint }]} />;
}

export function ChartLegend({
  series,
}: {
  series: Pick<ChartSeries, "label" | "tint">[];
}): ReactNode {
  return (
    <Row canWrap gap="md" style={styles.legend}>
      {series.map(({ label, tint }) => (
        <Row key={label} gap="xs">
          <SeriesMarker tint={tint} />
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
  marker: { width: 8, height: 8, borderRadius: radius.full },
});
