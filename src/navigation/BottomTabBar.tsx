import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "@/constants/theme";
import { Icon, Text, Touchable, type IconName } from "@/shared/design";
import { useColors } from "@/shared/hooks";
import { playSelectionHaptic } from "@/shared/utils";

/** Six labels share the width of a small phone. */
const MAX_LABEL_SCALE = 1.1;

export function createTabOptions(
  title: string,
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? activeIcon : icon} tint={color} size={size} />
    ),
  };
}

export function BottomTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surfaceContainer },
      ]}
    >
      {state.routes.map((route, index) => {
        const focused = index === state.index;
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const color = focused ? "onSurface" : "onSurfaceVariant";
        function openTab(): void {
          playSelectionHaptic();
          navigation.navigate(route.name);
        }
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            onPress={openTab}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, focused && { backgroundColor: colors.secondaryContainer }]}
            >
              {tabBarIcon?.({ focused, color: colors[color], size: 24 })}
            </View>
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.xs },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderRadius: radius.card,
  },
  indicator: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    overflow: "hidden",
  },
});
