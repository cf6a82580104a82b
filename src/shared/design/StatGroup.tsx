import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing, type TextVariant } from "@/constants/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Stat {
  label: string;
  /** Text, or a `MoneyText`. */
  value: ReactNode;
  onPress?(): void;
}

interface StatGroupProps {
  stats: Stat[];
  valueVariant?: TextVariant;
}

/** Labelled figures side by side. They wrap when they do not fit. */
export function StatGroup({ stats, valueVariant = "amount" }: StatGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {stats.map(({ label, value, onPress }) => {
        const content = (
          <>
            <Text variant="caption" color="onSurfaceVariant">
              {label}
            </Text>
            <Text variant={valueVariant}>{value}</Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={onPress} style={styles.stat}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={styles.stat}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
  stat: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    borderRadius: radius.field,
  },
});
