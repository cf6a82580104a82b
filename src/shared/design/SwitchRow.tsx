import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { radius } from "@/constants/theme";
import { useColors } from "../hooks";
import { playSelectionHaptic } from "../utils";
import { ListRow, type ListRowProps } from "./ListRow";

const ANIMATION = { duration: 150 };

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "isDisabled" | "requiresConnection"
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that toggles as a whole, with a Material 3 switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? 22 : 2, ANIMATION) },
      { scale: withTiming(isOn ? 1 : 0.7, ANIMATION) },
    ],
  }));
  const trackStyle = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHigh, borderColor: colors.outline };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? colors.onPrimary : colors.outline },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.full,
  },
  thumb: { width: 24, height: 24, borderRadius: radius.full },
});
