import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";

interface ChipGroupProps {
  /** One line that scrolls past the page gutter, in place of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ isScrollable, children }: ChipGroupProps): ReactNode {
  if (!isScrollable) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
