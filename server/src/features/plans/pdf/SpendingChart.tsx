import { Path, StyleSheet, Svg, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import type { CategoryFigures } from "../../../planning/index.ts";
import { sumValues } from "../../../utils/collections.ts";
import { formatCents } from "../../../utils/money.ts";
import { LegendItem } from "./LegendItem.tsx";
import { usePdfLanguage } from "./PdfLanguage.ts";
import { colors, sharedStyles } from "./theme.ts";

const SIZE = 94;
const RING_WIDTH = 14;
const RADIUS = (SIZE - RING_WIDTH) / 2 - 1;
/** The space between segments, as a share of the circle. */
const GAP_SHARE = 0.006;

interface Segment {
  name: string;
  expenseCents: number;
  color: string;
}

function sumExpenses(items: { expenseCents: number }[]): number {
  return sumValues(items, (item) => item.expenseCents);
}

/** Returns one segment per chart colour, and one for all the remaining categories. */
function listSegments(categories: CategoryFigures[], otherName: string): Segment[] {
  const segments = colors.categories.flatMap((color, index): Segment[] => {
    const category = categories[index];
    return category ? [{ ...category, color }] : [];
  });
  const expenseCents = sumExpenses(categories.slice(segments.length));
  return expenseCents > 0
    ? [...segments, { name: otherName, expenseCents, color: colors.otherCategories }]
    : segments;
}

/** `share` runs clockwise from the top of the ring, 0-1. */
function formatPoint(share: number): string {
  const angle = 2 * Math.PI * share;
  return `${SIZE / 2 + RADIUS * Math.sin(angle)} ${SIZE / 2 - RADIUS * Math.cos(angle)}`;
}

function createArcPath(startShare: number, share: number): string {
  const visibleShare = Math.max(share - GAP_SHARE, GAP_SHARE / 2);
  const largeArcFlag = visibleShare > 0.5 ? 1 : 0;
  return `M ${formatPoint(startShare)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(startShare + visibleShare)}`;
}

export function SpendingChart({ categories }: { categories: CategoryFigures[] }): ReactNode {
  const { t } = usePdfLanguage();
  const segments = listSegments(categories, t("planPdf.otherCategories"));
  const totalCents = sumExpenses(segments);
  if (segments.length === 0) return null;
  return (
    <View style={sharedStyles.fill}>
      <Text style={sharedStyles.heading}>{t("planPdf.spending")}</Text>
      <View style={styles.body}>
        <Svg width={SIZE} height={SIZE}>
          {segments.map(({ color, expenseCents }, index) => (
            <Path
              key={color}
              d={createArcPath(
                sumExpenses(segments.slice(0, index)) / totalCents,
                expenseCents / totalCents,
              )}
              fill="none"
              stroke={color}
              strokeWidth={RING_WIDTH}
            />
          ))}
        </Svg>
        <View style={styles.legend}>
          {segments.map(({ color, name, expenseCents }) => (
            <LegendItem key={color} color={color} label={name} value={formatCents(expenseCents)} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", alignItems: "center", gap: 12, marginTop: 12 },
  legend: { flex: 1, gap: 6 },
});
