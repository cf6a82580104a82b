import type { ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useFontScale, useMoneyFormatter } from "../../hooks";
import { MoneyText } from "../MoneyText";
import { Text } from "../Text";
import { useTouchedIndex } from "./useTouchedIndex";

/** At the default text size. The ring grows with the amount inside it. */
const BASE_SIZE = 184;
const STROKE_WIDTH = 16;
const GAP_LENGTH = 3;

export interface DonutSlice {
  label: string;
  tint: string;
  /** Positive. */
  cents: number;
}

interface DonutChartProps {
  /** Shown in the centre until a slice is touched. */
  total: Omit<DonutSlice, "tint">;
  slices: DonutSlice[];
}

function sumSlices(slices: DonutSlice[]): number {
  return slices.reduce((sum, slice) => sum + slice.cents, 0);
}

export function DonutChart({ total, slices }: DonutChartProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const size = BASE_SIZE * useFontScale();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const sumCents = sumSlices(slices);
  const arcs = slices.map((slice, index) => ({
    ...slice,
    start: sumSlices(slices.slice(0, index)) / sumCents,
    fraction: slice.cents / sumCents,
  }));

  function findIndex({ nativeEvent }: GestureResponderEvent): number {
    const turnFraction =
      (Math.atan2(nativeEvent.locationX - center, center - nativeEvent.locationY) / (2 * Math.PI) +
        1) %
      1;
    return arcs.filter((arc) => arc.start <= turnFraction).length - 1;
  }

  const { touchedIndex, touchHandlers } = useTouchedIndex(findIndex);
  const centerFigure = slices[touchedIndex ?? -1] ?? total;
  const summary = [total, ...slices]
    .map(({ label, cents }) => `${label}: ${formatMoney(cents)}`)
    .join(". ");
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart} {...touchHandlers}>
      <View style={[styles.drawing, { width: size, height: size }]}>
        <Svg width={size} height={size} style={styles.ring}>
          {arcs.map(({ tint, start, fraction }, index) => (
            <Circle
              key={index}
              cx={center}
              cy={center}
              r={radius}
              fill="none"
              stroke={tint}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[
                Math.max(1, fraction * circumference - (arcs.length > 1 ? GAP_LENGTH : 0)),
                circumference,
              ]}
              strokeDashoffset={-start * circumference}
              opacity={touchedIndex === null || touchedIndex === index ? 1 : 0.35}
            />
          ))}
        </Svg>
        <Text variant="caption" color="onSurfaceVariant" align="center" numberOfLines={2}>
          {centerFigure.label}
        </Text>
        <MoneyText variant="title" cents={centerFigure.cents} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: "center" },
  drawing: {
    padding: STROKE_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  // A circle's stroke starts at three o'clock.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
