import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { radius, sizes, spacing, type ColorName } from "@/constants/theme";
import { useColors, useIsTextLarge } from "../hooks";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type ActionProps } from "./Touchable";

type ButtonVariant = "filled" | "tonal" | "text" | "danger" | "dangerText";

const VARIANTS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "onSecondaryContainer", background: "secondaryContainer" },
  text: { foreground: "primary" },
  danger: { foreground: "card", background: "negative" },
  dangerText: { foreground: "negative" },
};

export interface ButtonProps extends ActionProps {
  label: string;
  /** A view has one `filled` button. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = "filled",
  icon,
  isLoading,
  onPress,
  style,
  ...actionProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  // A large label needs the icon's room.
  const showsIcon = !useIsTextLarge();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      {...actionProps}
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.textButton,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && showsIcon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant={background ? "amount" : "button"}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  textButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
