import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "@/constants/theme";
import { useColors } from "../hooks";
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
            index > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
            option.value === value && { backgroundColor: colors.secondaryContainer },
          ]}
        >
          <Text
            variant="button"
            align="center"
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
  segment: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
