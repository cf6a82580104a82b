import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeOut, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "@/constants/theme";
import { IconButton, Text } from "../design";
import { useBackButton, useColors } from "../hooks";
import { registerOpenSheet } from "../stores/sheetStore";
import { SheetFooter, SheetFooterContext } from "./SheetFooter";
import { OpenPickerContext, useActiveFieldScroll } from "./useActiveFieldScroll";

const SCRIM_OPACITY = 0.45;

export interface ModalSheetProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s or a badge beside the title. */
  actions?: ReactNode;
  /** Buttons that stay visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The parent must unmount the sheet. */
  onClose(): void;
  /** Keeps the sheet open, and is called in place of `onClose` when the user tries to leave. */
  onCloseAttempt?(): void;
  children?: ReactNode;
}

function SheetHandle(): ReactNode {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />;
}

function SheetOverlay({
  title,
  subtitle,
  actions,
  footer,
  onClose,
  onCloseAttempt,
  children,
}: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef, handleViewportLayout, scrollToActiveField, pickerProps } =
    useActiveFieldScroll(footerHeight);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: SCRIM_OPACITY * Math.min(1, animatedIndex.get() + 1),
  }));

  function requestClose(): void {
    Keyboard.dismiss();
    if (onCloseAttempt) onCloseAttempt();
    else onClose();
  }
  useBackButton(requestClose);
  useEffect(() => {
    // The keyboard of a search field on the screen would cover the sheet.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    return registerOpenSheet();
  }, []);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      exiting={FadeOut.duration(150)}
      onAccessibilityEscape={requestClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={requestClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.scrim, scrimStyle]} />
      </Pressable>
      <SheetFooterContext value={{ content: footer, onHeightChange: setFooterHeight }}>
        <BottomSheet
          // The default is one accessibility element, which hides the content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          topInset={insets.top + spacing.xxl}
          enablePanDownToClose={!onCloseAttempt}
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          handleComponent={SheetHandle}
          footerComponent={SheetFooter}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: colors.card }]}
          onClose={onClose}
        >
          <BottomSheetScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            onLayout={handleViewportLayout}
          >
            <View
              ref={contentRef}
              onFocus={scrollToActiveField}
              style={[
                styles.content,
                { paddingBottom: footer ? footerHeight + spacing.xs : insets.bottom + spacing.lg },
              ]}
            >
              <View>
                <View style={styles.header}>
                  <Text role="heading" variant="sheetTitle" style={styles.title}>
                    {title}
                  </Text>
                  {actions}
                  <IconButton icon="close" label={t("common.close")} onPress={requestClose} />
                </View>
                {subtitle !== undefined && <Text color="onSurfaceVariant">{subtitle}</Text>}
              </View>
              <OpenPickerContext value={pickerProps}>{children}</OpenPickerContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetFooterContext>
    </Animated.View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. Sheets never stack: keep the open sheet in one
 * state value. The content renders at the app's root, outside the contexts of its screen.
 */
export function ModalSheet(props: ModalSheetProps): ReactNode {
  // A link or a notification can open another screen, which the sheet must not cover.
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  );
}

/** Lets `ListRow`s inside a sheet align with its gutter. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: "black" },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: "center",
    width: 32,
    height: 4,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radius.full,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
  header: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
  rows: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
