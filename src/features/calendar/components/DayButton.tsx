import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, REDUCED_FONT_SCALE, spacing } from "@/constants/theme";
import { Text, Touchable } from "@/shared/design";
import { useColors, useDateFormatter } from "@/shared/hooks";
import { playSelectionHaptic } from "@/shared/utils";

interface DayButtonProps {
  date: string;
  /** Leave it unset for a day that acts as a button. */
  isSelected?: boolean;
  isToday?: boolean;
  /** Read by screen readers after the date. */
  description?: string;
  style: StyleProp<ViewStyle>;
  onSelect(date: string): void;
  /** A mark under the number. */
  children?: ReactNode;
}

export function DayButton({
  date,
  isSelected,
  isToday,
  description,
  style,
  onSelect,
  children,
}: DayButtonProps): ReactNode {
  const colors = useColors();
  const formatDate = useDateFormatter();
  const circleStyle = {
    borderColor: isSelected || isToday ? colors.primary : "transparent",
    backgroundColor: isSelected ? colors.primary : "transparent",
  };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={[formatDate(date, "dayHeading"), description].filter(Boolean).join(", ")}
      onPress={() => {
        playSelectionHaptic();
        onSelect(date);
      }}
      style={[styles.button, style]}
    >
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={REDUCED_FONT_SCALE}
      >
        {formatDate(date, "weekdayLabel")}
      </Text>
      <View style={[styles.circle, circleStyle]}>
        <Text
          variant="title"
          color={isSelected ? "onPrimary" : "onSurface"}
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  circle: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
