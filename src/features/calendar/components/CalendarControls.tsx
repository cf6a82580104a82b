import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { DateGrid, ModalSheet } from "@/shared/components";
import { Button, IconButton, SegmentedControl } from "@/shared/design";
import { useToday } from "@/shared/hooks";
import { playSelectionHaptic } from "@/shared/utils";
import { addDays } from "../utils/days";

export type CalendarView = "day" | "week";

interface CalendarControlsProps {
  view: CalendarView;
  date: string;
  onViewChange(view: CalendarView): void;
  onDateChange(date: string): void;
}

export function CalendarControls({
  view,
  date,
  onViewChange,
  onDateChange,
}: CalendarControlsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function shiftWeek(weekCount: number): void {
    playSelectionHaptic();
    onDateChange(addDays(date, 7 * weekCount));
  }

  function selectDate(newDate: string): void {
    setIsSheetOpen(false);
    onDateChange(newDate);
  }

  return (
    <View style={styles.row}>
      <View style={styles.views}>
        <SegmentedControl
          label={t("calendar.view")}
          value={view}
          onChange={onViewChange}
          options={[
            { value: "day", label: t("calendar.day") },
            { value: "week", label: t("calendar.week") },
          ]}
        />
      </View>
      <IconButton
        icon="chevron-left"
        label={t("calendar.previousWeek")}
        onPress={() => shiftWeek(-1)}
      />
      <IconButton
        icon="calendar-month-outline"
        label={t("calendar.goToDate")}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        icon="chevron-right"
        label={t("calendar.nextWeek")}
        onPress={() => shiftWeek(1)}
      />
      {isSheetOpen && (
        <ModalSheet
          title={t("calendar.goToDate")}
          footer={
            <Button variant="tonal" label={t("calendar.today")} onPress={() => selectDate(today)} />
          }
          onClose={() => setIsSheetOpen(false)}
        >
          <DateGrid date={date} onChange={selectDate} />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  views: { flex: 1, marginRight: spacing.sm },
});
