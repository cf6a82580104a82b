import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { G, Line, Svg, Text as SvgText } from "react-native-svg";
import { fonts, REDUCED_FONT_SCALE } from "@/constants/theme";
import { useColors, useFontScale, useMoneyFormatter } from "../../hooks";
import { usePreferencesStore } from "../../stores/preferencesStore";
import { formatCompactCents } from "../../utils";
import { ChartTooltip } from "./ChartTooltip";
import { calculateTicks, selectLabelIndexes } from "./scale";
import type { ChartProps, PlotScale } from "./types";
import { useTouchedIndex } from "./useTouchedIndex";

const HEIGHT = 150;
const MARGIN = { top: 10, right: 16, bottom: 24, left: 40 };
const MAX_AXIS_LABEL_COUNT = 6;
const LABEL_FONT_SIZE = 11;
const MAX_SUMMARY_POINT_COUNT = 12;

interface ChartFrameProps extends ChartProps {
  renderPlot(scale: PlotScale): ReactNode;
}

function useChartSummary({ title, points, series }: ChartProps): string {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const formatValue = (cents: number | null): string =>
    cents === null ? t("common.noData") : formatMoney(cents);
  const sentences = selectLabelIndexes(points.length, MAX_SUMMARY_POINT_COUNT).map(
    (index) =>
      `${points[index]?.label}: ${series.map(({ label, values }) => `${label} ${formatValue(values[index] ?? null)}`).join(", ")}`,
  );
  return [title, ...sentences].join(". ");
}

/** The axes, touch handling and text summary that bar and line charts share. */
export function ChartFrame({ renderPlot, ...chart }: ChartFrameProps): ReactNode {
  const { points, series } = chart;
  const colors = useColors();
  const summary = useChartSummary(chart);
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);
  const [width, setWidth] = useState(0);
  // SVG text ignores the phone's text size.
  const labelScale = Math.min(useFontScale(), REDUCED_FONT_SCALE);
  const marginLeft = MARGIN.left * labelScale;

  const ticks = calculateTicks(
    series.flatMap(({ values }) => values.filter((value) => value !== null)),
  );
  const [minimum, maximum] = [Math.min(...ticks), Math.max(...ticks)];
  const bandWidth = (width - marginLeft - MARGIN.right) / points.length;
  const getX = (index: number): number => marginLeft + (index + 0.5) * bandWidth;
  const getY = (cents: number): number =>
    MARGIN.top + ((maximum - cents) / (maximum - minimum)) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const findIndex = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.min(
      points.length - 1,
      Math.max(0, Math.floor((nativeEvent.locationX - marginLeft) / bandWidth)),
    );
  const { touchedIndex, touchHandlers } = useTouchedIndex(findIndex);
  const labelProps = {
    fill: colors.onSurfaceVariant,
    fontFamily: fonts.regular,
    fontSize: LABEL_FONT_SIZE * labelScale,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      {...touchHandlers}
    >
      <View style={styles.drawing}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line
                  x1={marginLeft}
                  x2={width}
                  y1={getY(tick)}
                  y2={getY(tick)}
                  stroke={tick === 0 ? colors.outlineVariant : colors.surfaceContainerHigh}
                />
                <SvgText {...labelProps} x={0} y={getY(tick) + 4}>
                  {areAmountsHidden ? "••" : formatCompactCents(tick)}
                </SvgText>
              </G>
            ))}
            {selectLabelIndexes(points.length, MAX_AXIS_LABEL_COUNT).map((index) => (
              <SvgText
                key={index}
                {...labelProps}
                x={getX(index)}
                y={HEIGHT - 5}
                textAnchor="middle"
              >
                {points[index]?.axisLabel}
              </SvgText>
            ))}
            {renderPlot({ getX, getY, bandWidth, touchedIndex })}
          </Svg>
        )}
        {touchedIndex !== null && (
          <ChartTooltip points={points} series={series} index={touchedIndex} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches must land on the wrapper, so that `locationX` is relative to the whole chart.
  drawing: { height: HEIGHT, pointerEvents: "none" },
});
