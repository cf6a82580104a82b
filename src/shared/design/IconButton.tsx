import type { ReactNode } from "react";
import { StyleSheet, type AccessibilityProps } from "react-native";
import { radius, sizes, type ColorName } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type ActionProps } from "./Touchable";

interface IconButtonProps extends ActionProps, Pick<AccessibilityProps, "role" | "aria-checked"> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, ...actionProps }: IconButtonProps): ReactNode {
  return (
    <Touchable {...actionProps} aria-label={label} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
});
