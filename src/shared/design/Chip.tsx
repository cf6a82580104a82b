import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, sizes } from "@/constants/theme";
import { useColors } from "../hooks";
import { playSelectionHaptic } from "../utils";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type ActionProps } from "./Touchable";

const ICON_SIZE = 18;

interface ChipProps extends ActionProps {
  label: string;
  icon?: IconName;
  iconTint?: string;
  /** Leave it unset for a chip that acts as a button. */
  isSelected?: boolean;
  /** The chip opens a list of options. */
  hasMenu?: boolean;
  /** Tints a chip that acts as a button, to mark the main action. */
  isTonal?: boolean;
}

export function Chip({
  label,
  icon,
  iconTint,
  isSelected,
  hasMenu,
  isTonal,
  onPress,
  ...actionProps
}: ChipProps): ReactNode {
  const colors = useColors();
  const leadingIcon = isSelected ? "check" : icon;
  const isTinted = isSelected || isTonal;
  const color = isTinted ? "onSecondaryContainer" : "onSurface";
  const isOption = isSelected !== undefined && !hasMenu;
  const tintedStyle = {
    backgroundColor: colors.secondaryContainer,
    borderColor: colors.secondaryContainer,
  };

  function handlePress(): void {
    playSelectionHaptic();
    onPress?.();
  }

  return (
    <Touchable
      {...actionProps}
      role={isOption ? "radio" : "button"}
      aria-checked={isOption ? isSelected : undefined}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isTinted ? tintedStyle : { borderColor: colors.outlineVariant }]}>
        {leadingIcon && (
          <Icon
            name={leadingIcon}
            size={ICON_SIZE}
            color={color}
            tint={isSelected ? undefined : iconTint}
          />
        )}
        <Text variant="button" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="menu-down" size={ICON_SIZE} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: "center",
    borderRadius: radius.field,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
