import type { ReactNode } from "react";
import { StyleSheet, type FlexStyle } from "react-native";
import { Stack, type StackProps } from "./Stack";

interface RowProps extends StackProps {
  justify?: FlexStyle["justifyContent"];
}

/** Lays out its children side by side, centred vertically. */
export function Row({ gap = "sm", justify, style, ...props }: RowProps): ReactNode {
  return <Stack {...props} gap={gap} style={[styles.row, { justifyContent: justify }, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" } });
