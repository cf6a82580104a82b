import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Chip, IconButton } from "../design";
import { useDateFormatter, useIsTextLarge } from "../hooks";
import { addMonths, playSelectionHaptic } from "../utils";
import { ModalSheet } from "./ModalSheet";
import { MonthGrid, type MonthChoiceProps } from "./MonthGrid";

interface MonthPickerProps extends MonthChoiceProps {
  /** Up to two `IconButton`s at the end of the row. */
  actions?: ReactNode;
}

export function MonthPicker({ month, onChange, actions }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isTextLarge = useIsTextLarge();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function shiftMonth(monthCount: number): void {
    playSelectionHaptic();
    onChange(addMonths(month, monthCount));
  }

  function handleGridChange(newMonth: string): void {
    setIsSheetOpen(false);
    onChange(newMonth);
  }

  return (
    <View style={styles.row}>
      <Chip
        icon={actions && isTextLarge ? undefined : "calendar-month-outline"}
        label={formatDate(month, actions || isTextLarge ? "shortMonthLabel" : "monthLabel")}
        onPress={() => setIsSheetOpen(true)}
      />
      <View style={[styles.arrows, !actions && styles.trailingArrows]}>
        <IconButton
          icon="chevron-left"
          label={t("common.previousMonth")}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t("common.nextMonth")}
          onPress={() => shiftMonth(1)}
        />
      </View>
      {actions}
      {isSheetOpen && (
        <ModalSheet title={t("common.chooseMonth")} onClose={() => setIsSheetOpen(false)}>
          <MonthGrid month={month} onChange={handleGridChange} />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  arrows: { flexGrow: 1, flexDirection: "row" },
  trailingArrows: { justifyContent: "flex-end" },
});
