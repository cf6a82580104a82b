import { BottomSheetFooter, type BottomSheetFooterProps } from "@gorhom/bottom-sheet";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { Stack } from "../design";
import { useColors } from "../hooks";

/** The sheet takes its footer as a component type, so the content reaches it through a context. */
export const SheetFooterContext = createContext<{
  content: ReactNode;
  onHeightChange(height: number): void;
} | null>(null);

export function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const footer = use(SheetFooterContext);
  if (!footer?.content) return null;
  return (
    <BottomSheetFooter {...props}>
      <Stack
        gap="sm"
        onLayout={(event) => footer.onHeightChange(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          { paddingBottom: insets.bottom + spacing.lg, backgroundColor: colors.card },
        ]}
      >
        {footer.content}
      </Stack>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.xxl, paddingTop: spacing.lg },
});
