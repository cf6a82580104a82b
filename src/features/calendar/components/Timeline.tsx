import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { Card, Text, Touchable } from "@/shared/design";
import { useColors, useCurrentMinute, useFontScale, useIsOffline, useUser } from "@/shared/hooks";
import type { Meeting } from "../utils/meetings";
import {
  calculateTimelineLayout,
  ENTRY_GAP,
  formatMinuteOfDay,
  getMinuteOfDay,
  getMinuteOffset,
  type TimelineBlock,
} from "../utils/timeline";
import { CalendarEntry } from "./CalendarEntry";

const TWO_LINE_HEIGHT = 42;

interface TimelineProps {
  week: Schema<"CalendarWeek">;
  date: string;
  onOpenMeeting(meeting: Meeting): void;
  /** Called for a free hour, with its time as HH:mm. */
  onSelectTime(time: string): void;
}

/** The day view. */
export function Timeline({ week, date, onOpenMeeting, onSelectTime }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const now = useCurrentMinute();
  const { timeZone } = useUser();
  const fontScale = useFontScale();
  const layout = calculateTimelineLayout(week, date, timeZone, fontScale);
  const hourStyle = [
    styles.hour,
    { height: layout.hourHeight, borderColor: colors.surfaceContainerHigh },
  ];

  function renderHour(hour: number): ReactNode {
    const time = formatMinuteOfDay(hour * 60);
    const isTaken = layout.blocks.some(
      (block) => block.startMinute < (hour + 1) * 60 && block.endMinute > hour * 60,
    );
    if (isOffline || isTaken || `${date}T${time}` < now)
      return <View key={hour} style={hourStyle} />;
    return (
      <Touchable
        key={hour}
        aria-label={t("calendar.newMeetingAt", { time })}
        onPress={() => onSelectTime(time)}
      >
        <View style={hourStyle} />
      </Touchable>
    );
  }

  function renderEntry(block: TimelineBlock, index: number): ReactNode {
    const top = getMinuteOffset(layout, block.startMinute) + ENTRY_GAP;
    const height = Math.max(ENTRY_GAP, getMinuteOffset(layout, block.endMinute) - top);
    return (
      <CalendarEntry
        key={block.meeting?.id ?? index}
        block={block}
        isSingleLine={height < TWO_LINE_HEIGHT * fontScale}
        style={[styles.entry, { top, height }]}
        onOpenMeeting={onOpenMeeting}
      />
    );
  }

  return (
    <Card isList style={styles.card}>
      <View aria-hidden style={styles.hourLabels}>
        {layout.hours.map((hour) => (
          <Text
            key={hour}
            variant="caption"
            color="onSurfaceVariant"
            style={{ height: layout.hourHeight }}
          >
            {formatMinuteOfDay(hour * 60)}
          </Text>
        ))}
      </View>
      <View style={styles.column}>
        {layout.hours.map(renderHour)}
        {layout.blocks.map(renderEntry)}
        {now.startsWith(date) && (
          <View
            style={[
              styles.nowLine,
              {
                top: getMinuteOffset(layout, getMinuteOfDay(now)),
                backgroundColor: colors.negative,
              },
            ]}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingVertical: spacing.xl, paddingRight: spacing.sm },
  hourLabels: { marginTop: -spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.sm },
  column: { flex: 1, overflow: "hidden" },
  hour: { borderTopWidth: 1 },
  entry: { position: "absolute", left: ENTRY_GAP, right: ENTRY_GAP },
  nowLine: { position: "absolute", left: 0, right: 0, height: 2, pointerEvents: "none" },
});
