import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@/constants/theme";
import { IconButton, Stack, Text } from "../design";
import { useColors, useIsTextLarge } from "../hooks";
import { OfflineBanner } from "./OfflineBanner";

interface ScreenLayoutProps {
  title: string;
  /** Up to two `IconButton`s. */
  actions?: ReactNode;
  /** The screen is a task that the user closes, so the header shows a cross in place of the arrow. */
  isModal?: boolean;
  /** Buttons fixed at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Header, offline banner and safe areas. A screen outside the bottom tabs gets a back button. */
export function ScreenLayout({
  title,
  actions,
  isModal,
  footer,
  children,
}: ScreenLayoutProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: insets.top,
          paddingBottom: footer ? 0 : bottomInset,
          backgroundColor: colors.background,
        },
      ]}
    >
      <View style={styles.header}>
        {!isInTabs && (
          <IconButton
            icon={isModal ? "close" : "arrow-left"}
            label={t(isModal ? "common.close" : "common.back")}
            onPress={navigation.goBack}
          />
        )}
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={isTextLarge ? 2 : 1}
          style={[styles.fill, { paddingLeft: isInTabs ? spacing.md : spacing.xs }]}
        >
          {title}
        </Text>
        {actions}
      </View>
      <OfflineBanner />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <Stack
          gap="sm"
          style={[
            styles.footer,
            {
              paddingBottom: bottomInset + spacing.md,
              backgroundColor: colors.surfaceContainerHigh,
            },
          ]}
        >
          {footer}
        </Stack>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
