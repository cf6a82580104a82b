import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "@/constants/theme";
import { Text } from "@/shared/design";
import { useAmountMask, useColors } from "@/shared/hooks";

/** A transaction's description as the bank printed it. */
export function BankText({ text }: { text: string }): ReactNode {
  const colors = useColors();
  const maskText = useAmountMask();
  return (
    <View style={[styles.box, { backgroundColor: colors.background }]}>
      <Text selectable variant="caption" color="onSurfaceVariant">
        {maskText(text)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { padding: spacing.md, borderRadius: radius.field } });
