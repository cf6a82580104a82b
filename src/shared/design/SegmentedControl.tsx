import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, REDUCED_FONT_SCALE, sizes, spacing } from "@/constants/theme";
import { useColors, useIsTextLarge } from "../hooks";
import { playSelectionHaptic } from "../utils";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  // With large text, each segment takes the width that its label needs.
  const flexBasis = useIsTextLarge() ? "auto" : (`${100 / options.length}%` as const);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { borderColor: colors.outline }]}
    >
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
          style={[
            styles.segment,
            { flexBasis, borderColor: index > 0 ? colors.outline : "transparent" },
            option.value === value && { backgroundColor: colors.secondaryContainer },
          ]}
        >
          <Text
            variant="button"
            align="center"
            style={styles.label}
            maxFontSizeMultiplier={REDUCED_FONT_SCALE}
            color={option.value === value ? "onSecondaryContainer" : "onSurface"}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", borderWidth: 1, borderRadius: radius.full, overflow: "hidden" },
  // Numbered segments stay equal in width.
  label: { fontVariant: ["tabular-nums"] },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    borderLeftWidth: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
