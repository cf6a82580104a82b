import { StyleSheet, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import { sharedStyles } from "./theme.ts";

interface LegendItemProps {
  color: string;
  label: string;
  value?: string;
}

export function LegendItem({ color, label, value }: LegendItemProps): ReactNode {
  return (
    <View style={styles.item}>
      <View style={[styles.marker, { backgroundColor: color }]} />
      <Text style={[sharedStyles.caption, value === undefined ? {} : sharedStyles.fill]}>
        {label}
      </Text>
      {value !== undefined && <Text style={styles.value}>{value}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: 4 },
  marker: { width: 6, height: 6, borderRadius: 3 },
  value: { fontSize: 8 },
});
