import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Stack } from "../design";

/** Search, month and filter controls that stay above a list in all of its states. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs" style={styles.toolbar}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
