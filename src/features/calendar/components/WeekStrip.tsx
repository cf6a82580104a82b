import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { useColors, useToday, useUser } from "@/shared/hooks";
import { getLocalDate } from "@/shared/utils";
import type { Meeting } from "../utils/meetings";
import { DayButton } from "./DayButton";

interface WeekStripProps {
  dates: string[];
  selectedDate: string;
  meetings: Meeting[];
  onSelect(date: string): void;
}

export function WeekStrip({ dates, selectedDate, meetings, onSelect }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const { timeZone } = useUser();
  const meetingDates = meetings.map((meeting) => getLocalDate(meeting.start, timeZone));
  return (
    <View role="radiogroup" aria-label={t("calendar.day")} style={styles.strip}>
      {dates.map((date) => {
        const count = meetingDates.filter((meetingDate) => meetingDate === date).length;
        return (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            description={t("calendar.meetingCount", { count })}
            style={styles.day}
            onSelect={onSelect}
          >
            <View
              style={[styles.dot, { backgroundColor: count > 0 ? colors.primary : "transparent" }]}
            />
          </DayButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  day: { flex: 1 },
  dot: { width: 5, height: 5, borderRadius: radius.full },
});
