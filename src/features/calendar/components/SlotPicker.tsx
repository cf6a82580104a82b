import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { REDUCED_FONT_SCALE, spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { Card, Text } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";
import { useIntervalText } from "../hooks/useIntervalText";
import { ChoiceGrid } from "./ChoiceGrid";
import { DayButton } from "./DayButton";

interface SlotPickerProps {
  days: Schema<"BookingDay">[];
  timeZoneName: string;
  selectedStart: string | undefined;
  onChange(start: string | undefined): void;
}

export function SlotPicker({
  days,
  timeZoneName,
  selectedStart,
  onChange,
}: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const describeInterval = useIntervalText();
  const [selectedDate, setSelectedDate] = useState<string>();
  const openDay = days.find((day) => day.date === selectedDate) ?? days[0];
  if (!openDay) return null;

  function selectDate(date: string): void {
    setSelectedDate(date);
    onChange(undefined);
  }

  return (
    <>
      <Card isList title={t("booking.chooseDay")}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label={t("calendar.day")} style={styles.days}>
            {days.map(({ date }) => (
              <DayButton
                key={date}
                date={date}
                isSelected={date === openDay.date}
                style={styles.day}
                onSelect={selectDate}
              >
                <Text
                  variant="caption"
                  color="onSurfaceVariant"
                  maxFontSizeMultiplier={REDUCED_FONT_SCALE}
                >
                  {formatDate(date, "monthAxis")}
                </Text>
              </DayButton>
            ))}
          </View>
        </ScrollView>
      </Card>
      <Card title={formatDate(openDay.date, "dayHeading")}>
        <ChoiceGrid
          label={t("calendar.time")}
          columnCount={3}
          value={selectedStart}
          onChange={onChange}
          options={openDay.slots.map((slot) => ({
            value: slot.start,
            label: describeInterval(slot).startTime,
          }))}
        />
        <Text variant="caption" color="onSurfaceVariant">
          {timeZoneName}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", padding: spacing.sm },
  day: { width: 58 },
});
