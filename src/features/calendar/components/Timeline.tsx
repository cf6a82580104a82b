import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { Card, Text, Touchable } from "@/shared/design";
import { useColors, useCurrentMinute, useIsOffline, useUser } from "@/shared/hooks";
import type { Meeting } from "../utils/meetings";
import {
  calculateTimelineLayout,
  formatMinuteOfDay,
  getMinuteOfDay,
  getMinuteOffset,
  type TimelineLayout,
} from "../utils/timeline";
import { TimelineEntry } from "./TimelineEntry";

/** The space on each side of the day columns. The left one holds the hours. */
export const WEEK_COLUMN_INSETS = { paddingLeft: 52, paddingRight: spacing.sm };

interface TimelineHandlers {
  onOpenMeeting(meeting: Meeting): void;
  /** Called for a free hour of the day view, with its time as HH:mm. */
  onSelectTime(time: string): void;
}

interface DayColumnProps extends TimelineHandlers {
  date: string;
  layout: TimelineLayout;
  isNarrow: boolean;
}

function DayColumn({
  date,
  layout,
  isNarrow,
  onOpenMeeting,
  onSelectTime,
}: DayColumnProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const now = useCurrentMinute();
  const blocks = layout.blocks.filter((block) => block.date === date);
  const hourStyle = [
    styles.hour,
    isNarrow && styles.narrowHour,
    { height: layout.hourHeight, borderColor: colors.surfaceContainerHigh },
  ];

  function renderHour(hour: number): ReactNode {
    const time = formatMinuteOfDay(hour * 60);
    const isTaken = blocks.some(
      (block) => block.startMinute < (hour + 1) * 60 && block.endMinute > hour * 60,
    );
    if (isNarrow || isOffline || isTaken || `${date}T${time}` < now)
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

  return (
    <View style={styles.column}>
      {layout.hours.map(renderHour)}
      {blocks.map((block, index) => (
        <TimelineEntry
          key={block.meeting?.id ?? index}
          block={block}
          layout={layout}
          isNarrow={isNarrow}
          onOpenMeeting={onOpenMeeting}
        />
      ))}
      {now.startsWith(date) && (
        <View
          style={[
            styles.nowLine,
            { top: getMinuteOffset(layout, getMinuteOfDay(now)), backgroundColor: colors.negative },
          ]}
        />
      )}
    </View>
  );
}

interface TimelineProps extends TimelineHandlers {
  week: Schema<"CalendarWeek">;
  /** One date, or all seven of the week. */
  dates: string[];
}

export function Timeline({ week, dates, ...handlers }: TimelineProps): ReactNode {
  const { timeZone } = useUser();
  const { fontScale } = useWindowDimensions();
  const layout = calculateTimelineLayout(week, dates, timeZone, fontScale);
  return (
    <Card isList style={styles.card}>
      <View aria-hidden style={styles.hourLabels}>
        {layout.hours.map((hour) => (
          <Text
            key={hour}
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={{ height: layout.hourHeight }}
          >
            {formatMinuteOfDay(hour * 60)}
          </Text>
        ))}
      </View>
      {dates.map((date) => (
        <DayColumn
          key={date}
          date={date}
          layout={layout}
          isNarrow={dates.length > 1}
          {...handlers}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    paddingVertical: spacing.xl,
    paddingRight: WEEK_COLUMN_INSETS.paddingRight,
  },
  hourLabels: { width: WEEK_COLUMN_INSETS.paddingLeft, marginTop: -spacing.sm },
  column: { flex: 1, overflow: "hidden" },
  hour: { borderTopWidth: 1 },
  narrowHour: { borderLeftWidth: 1 },
  nowLine: { position: "absolute", left: 0, right: 0, height: 2, pointerEvents: "none" },
});
