import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { DISABLED_OPACITY } from "@/constants/theme";
import { useColors, useIsOffline } from "../hooks";

/** The props that every pressable primitive accepts. */
export interface ActionProps {
  onPress?(): void;
  isDisabled?: boolean;
  /** Disables the control offline. Set it on everything that writes. */
  requiresConnection?: boolean;
}

interface TouchableProps extends ActionProps, Omit<PressableProps, "onPress" | "disabled"> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with Material's pressed layer and disabled look. */
export function Touchable({
  isDisabled,
  requiresConnection,
  onPress,
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const colors = useColors();
  const isOffline = useIsOffline();
  const disabled = Boolean(isDisabled || (requiresConnection && isOffline));
  const layerStyle = {
    backgroundColor: colors.onSurface,
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
  };
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={[style, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.pressedLayer, layerStyle]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  pressedLayer: { opacity: 0.1, pointerEvents: "none" },
});
