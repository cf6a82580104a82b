import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { Card, Stack, Text } from "@/shared/design";
import { useColors, useToday, useUser } from "@/shared/hooks";
import type { Meeting } from "../utils/meetings";
import { listDayBlocks } from "../utils/timeline";
import { CalendarEntry } from "./CalendarEntry";
import { DayButton } from "./DayButton";

interface WeekAgendaProps {
  week: Schema<"CalendarWeek">;
  dates: string[];
  onOpenMeeting(meeting: Meeting): void;
  onSelectDate(date: string): void;
}

/** The week view. It has a row for each day, because seven columns are too narrow on a phone. */
export function WeekAgenda({
  week,
  dates,
  onOpenMeeting,
  onSelectDate,
}: WeekAgendaProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const { timeZone } = useUser();

  function renderDay(date: string, dayIndex: number): ReactNode {
    const blocks = listDayBlocks(week, date, timeZone);
    const isBlocked = week.availability.blockedDates.includes(date);
    return (
      <View
        key={date}
        style={[
          styles.day,
          dayIndex > 0 && styles.divider,
          { borderColor: colors.surfaceContainerHigh },
        ]}
      >
        <DayButton
          date={date}
          isToday={date === today}
          style={styles.date}
          onSelect={onSelectDate}
        />
        <Stack gap="xs" style={styles.entries}>
          {(isBlocked || blocks.length === 0) && (
            <Text color="onSurfaceVariant" style={styles.note}>
              {t(isBlocked ? "calendar.blocked" : "calendar.noMeetings")}
            </Text>
          )}
          {blocks.map((block, index) => (
            <CalendarEntry
              key={block.meeting?.id ?? index}
              block={block}
              style={styles.entry}
              onOpenMeeting={onOpenMeeting}
            />
          ))}
        </Stack>
      </View>
    );
  }

  return <Card isList>{dates.map(renderDay)}</Card>;
}

const styles = StyleSheet.create({
  day: { flexDirection: "row", paddingLeft: spacing.xs, paddingRight: spacing.sm },
  divider: { borderTopWidth: 1 },
  date: { width: 56, alignSelf: "flex-start", gap: 0 },
  entries: { flex: 1, justifyContent: "center", paddingVertical: spacing.sm },
  entry: { minHeight: sizes.button, paddingVertical: spacing.xs },
  note: { paddingHorizontal: spacing.md },
});
