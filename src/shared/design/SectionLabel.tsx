import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Text } from "./Text";

/** The coloured label above a group's card. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="button" color="primary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: -spacing.xs },
});
