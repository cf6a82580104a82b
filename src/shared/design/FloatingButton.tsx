import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FLOATING_SHADOW, radius, spacing } from "@/constants/theme";
import { useColors } from "../hooks";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  isIconOnly?: boolean;
  onPress(): void;
}

/** The screen's main creating action, which is disabled offline. */
export function FloatingButton({
  label,
  icon = "plus",
  isIconOnly,
  onPress,
}: FloatingButtonProps): ReactNode {
  const colors = useColors();
  // The opaque frame keeps the list from showing through a disabled button.
  return (
    <View style={[styles.frame, { backgroundColor: colors.card }]}>
      <Touchable
        requiresConnection
        aria-label={label}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors.primaryContainer }]}
      >
        <Icon name={icon} color="onPrimaryContainer" />
        {!isIconOnly && (
          <Text variant="button" color="onPrimaryContainer">
            {label}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
});
