import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, sizes } from "@/constants/theme";
import { Text, Touchable } from "@/shared/design";
import { useColors } from "@/shared/hooks";
import { playSelectionHaptic } from "@/shared/utils";

const CELL_PADDING = 3;

interface ChoiceGridProps {
  /** Read by screen readers. */
  label: string;
  columnCount: number;
  options: { value: string; label: string }[];
  value: string | undefined;
  onChange(value: string): void;
}

/** A single choice among many short options, such as hours. */
export function ChoiceGrid({
  label,
  columnCount,
  options,
  value,
  onChange,
}: ChoiceGridProps): ReactNode {
  const { primary, outlineVariant } = useColors();

  function selectValue(newValue: string): void {
    playSelectionHaptic();
    onChange(newValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorStyle = isSelected
          ? { backgroundColor: primary, borderColor: primary }
          : { borderColor: outlineVariant };
        return (
          <View
            key={option.value}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={[styles.option, colorStyle]}
            >
              <Text variant="amount" color={isSelected ? "onPrimary" : "onSurface"}>
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
