import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { useColors } from "../hooks";

interface ProgressBarProps {
  /** Clamped to 0-1. */
  fraction: number;
  /** A colour value; the primary colour by default. */
  tint?: string;
}

/** Decorative: the text beside it must state the figure. */
export function ProgressBar({ fraction, tint }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, fraction * 100 || 0));
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceContainerHigh }]}>
      <View
        style={[styles.track, { width: `${percent}%`, backgroundColor: tint ?? colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.full, overflow: "hidden" },
});
