import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, TONES, type Tone } from "@/constants/theme";
import { useColors } from "../hooks";
import { Text } from "./Text";

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="label" color={TONES[tone].foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
});
