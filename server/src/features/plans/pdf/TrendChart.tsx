import { G, Line, Rect, StyleSheet, Svg, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import { formatMonth } from "../../../locales/formatMonth.ts";
import type { MonthFigures } from "../../../planning/index.ts";
import { LegendItem } from "./LegendItem.tsx";
import { usePdfLanguage } from "./PdfLanguage.ts";
import { colors, FONT_FAMILY, sharedStyles } from "./theme.ts";

const WIDTH = 240;
const HEIGHT = 116;
const PLOT = { left: 40, top: 12, bottom: 103 };
const BAR_WIDTH = 10;
const MIN_AXIS_CENTS = 10_000;

/** Rounds up so that the axis and its midpoint are round amounts. */
function calculateAxisCents(trend: MonthFigures[]): number {
  const maxCents = Math.max(
    MIN_AXIS_CENTS,
    ...trend.flatMap((total) => [total.incomeCents, total.expenseCents]),
  );
  const stepCents = 2 * 10 ** Math.floor(Math.log10(maxCents / 2));
  return Math.ceil(maxCents / stepCents) * stepCents;
}

export function TrendChart({ trend }: { trend: MonthFigures[] }): ReactNode {
  const { t, language } = usePdfLanguage();
  const axisCents = calculateAxisCents(trend);
  const columnWidth = (WIDTH - PLOT.left) / trend.length;
  const getY = (cents: number): number =>
    PLOT.bottom - (cents / axisCents) * (PLOT.bottom - PLOT.top);

  function renderBar(x: number, cents: number, color: string): ReactNode {
    const y = Math.min(getY(cents), PLOT.bottom - 1);
    return (
      cents > 0 && <Rect x={x} y={y} width={BAR_WIDTH} height={PLOT.bottom - y} fill={color} />
    );
  }

  return (
    <View style={styles.chart}>
      <View style={sharedStyles.row}>
        <Text style={[sharedStyles.heading, sharedStyles.fill]}>{t("planPdf.trend")}</Text>
        <LegendItem color={colors.income} label={t("planPdf.income")} />
        <LegendItem color={colors.expense} label={t("planPdf.expenses")} />
      </View>
      <Svg width={WIDTH} height={HEIGHT}>
        {[0, axisCents / 2, axisCents].map((cents) => (
          <G key={cents}>
            <Line
              x1={PLOT.left}
              x2={WIDTH}
              y1={getY(cents)}
              y2={getY(cents)}
              stroke={colors.outline}
              strokeWidth={0.5}
            />
            <Text x={0} y={getY(cents) + 2} fill={colors.muted} style={styles.label}>
              {t("planPdf.axisAmount", { amount: cents / 100 })}
            </Text>
          </G>
        ))}
        {trend.map(({ month, incomeCents, expenseCents, transactionCount }, index) => {
          const x = PLOT.left + (index + 0.5) * columnWidth;
          return (
            <G key={month}>
              {renderBar(x - BAR_WIDTH - 1, incomeCents, colors.income)}
              {renderBar(x + 1, expenseCents, colors.expense)}
              {transactionCount === 0 && (
                <Text
                  x={x}
                  y={PLOT.bottom - 4}
                  textAnchor="middle"
                  fill={colors.muted}
                  style={styles.noData}
                >
                  {t("planPdf.noData")}
                </Text>
              )}
              <Text
                x={x}
                y={HEIGHT - 2}
                textAnchor="middle"
                fill={colors.muted}
                style={styles.label}
              >
                {formatMonth(month, language, "shortMonth")}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: WIDTH },
  label: { fontFamily: FONT_FAMILY, fontSize: 7 },
  noData: { fontFamily: FONT_FAMILY, fontSize: 5.5 },
});
