import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, sizes } from "@/constants/theme";
import { IconButton, Row, Text, Touchable } from "../design";
import { useColors, useDateFormatter } from "../hooks";
import { addMonths, playSelectionHaptic } from "../utils";

export interface MonthChoiceProps {
  month: string;
  onChange(month: string): void;
}

export function MonthGrid({ month: selectedMonth, onChange }: MonthChoiceProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatDate = useDateFormatter();
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t("common.previousYear")}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="title">{year}</Text>
        <IconButton
          icon="chevron-right"
          label={t("common.nextYear")}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <View style={styles.grid}>
        {months.map((month) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={month === selectedMonth}
            aria-label={formatDate(month, "monthLabel")}
            onPress={() => {
              playSelectionHaptic();
              onChange(month);
            }}
            style={[styles.cell, month === selectedMonth && { backgroundColor: colors.primary }]}
          >
            <Text variant="row" color={month === selectedMonth ? "onPrimary" : "onSurface"}>
              {formatDate(month, "monthAxis")}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    width: "25%",
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
