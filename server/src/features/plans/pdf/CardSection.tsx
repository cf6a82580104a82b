import { StyleSheet, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import { splitIntoBatches } from "../../../utils/collections.ts";
import { formatCents } from "../../../utils/money.ts";
import { Section } from "./Section.tsx";
import { colors, GAP, sharedStyles } from "./theme.ts";

const COLUMN_COUNT = 3;

export interface CardProps {
  title: string;
  amountCents: number;
  /** The filled part of the bar, 0-100. */
  barPercent: number;
  caption: string;
  status: string;
  /** Of the bar and the status. */
  color: string;
}

function Card({ title, amountCents, barPercent, caption, status, color }: CardProps): ReactNode {
  return (
    <View style={styles.card}>
      <Text style={[styles.title, sharedStyles.singleLine]}>{title}</Text>
      <Text style={styles.amount}>{formatCents(amountCents)}</Text>
      <View style={styles.track}>
        {barPercent > 0 && (
          <View style={[styles.bar, { width: `${barPercent}%`, backgroundColor: color }]} />
        )}
      </View>
      <Text style={[styles.status, { color }]}>{status}</Text>
      <Text style={sharedStyles.caption}>{caption}</Text>
    </View>
  );
}

interface CardSectionProps {
  title: string;
  cards: CardProps[];
  /** Without it, a section with no cards is left out. */
  emptyText?: string;
}

export function CardSection({ title, cards, emptyText }: CardSectionProps): ReactNode {
  if (cards.length === 0 && emptyText) {
    const row = (
      <Text key="empty" style={styles.empty}>
        {emptyText}
      </Text>
    );
    return <Section title={title} rows={[row]} />;
  }
  const rows = splitIntoBatches(cards, COLUMN_COUNT).map((rowCards, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {rowCards.map((card, index) => (
        <Card key={index} {...card} />
      ))}
    </View>
  ));
  return <Section title={title} rows={rows} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP, marginTop: 6 },
  card: {
    flex: 1,
    paddingVertical: 7,
    paddingHorizontal: 9,
    borderRadius: 10,
    borderWidth: 0.6,
    borderColor: colors.outline,
  },
  empty: { marginTop: 4, color: colors.muted },
  title: { fontWeight: 500 },
  amount: { fontSize: 13 },
  track: { height: 4, marginVertical: 4, borderRadius: 2, backgroundColor: colors.track },
  bar: { height: 4, borderRadius: 2 },
  status: { fontSize: 8, fontWeight: 500 },
});
