import type { ReactNode } from "react";
import { StyleSheet, type FlexStyle } from "react-native";
import { Stack, type StackProps } from "./Stack";

interface RowProps extends StackProps {
  justify?: FlexStyle["justifyContent"];
  /** Moves a child that does not fit to the next line. */
  canWrap?: boolean;
}

/** Lays out its children side by side, centred vertically. */
export function Row({ gap = "sm", justify, canWrap, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, canWrap && styles.wrapping, { justifyContent: justify }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
});
