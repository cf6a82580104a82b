import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { sizes, spacing } from "@/constants/theme";
import { useRefreshControl } from "../hooks";

/** Room under the focused field for its error and the button after it. */
const KEYBOARD_CLEARANCE = 140;

interface ScrollPageProps {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** A column of cards, with pull to refresh and room for a floating button. */
export function ScrollPage({ onRefresh, children }: ScrollPageProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.clearance]}
    >
      {children}
    </ScrollView>
  );
}

/** A `ScrollPage` for text fields, which keeps the focused one above the keyboard. */
export function FormPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  clearance: { paddingBottom: sizes.floatingButtonClearance },
});
