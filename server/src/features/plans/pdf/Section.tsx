import { StyleSheet, Text, View } from "@react-pdf/renderer";
import type { ReactElement, ReactNode } from "react";
import { colors, sharedStyles } from "./theme.ts";

interface SectionProps {
  title: string;
  note?: string;
  /** A page can break only between rows. Each needs a key. */
  rows: ReactElement[];
}

/** Keeps the title on the page of the first row. Renders nothing without rows. */
export function Section({ title, note, rows }: SectionProps): ReactNode {
  return rows.map((row, index) => (
    <View key={row.key} wrap={false}>
      {index === 0 && (
        <View style={[sharedStyles.row, styles.header]}>
          <Text style={[sharedStyles.heading, sharedStyles.fill]}>{title}</Text>
          {note !== undefined && <Text style={styles.note}>{note}</Text>}
        </View>
      )}
      {row}
    </View>
  ));
}

const styles = StyleSheet.create({
  header: { marginTop: 17 },
  note: { fontWeight: 500, color: colors.primary },
});
