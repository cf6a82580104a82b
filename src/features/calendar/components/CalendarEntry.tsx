import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing, type ColorName } from "@/constants/theme";
import { Text, Touchable } from "@/shared/design";
import { useColors, useDateFormatter } from "@/shared/hooks";
import { getAttendeeKind, type Meeting } from "../utils/meetings";
import { formatMinuteOfDay, type TimelineBlock } from "../utils/timeline";

type EntryKind = "client" | "lead" | "busy";

const COLORS_BY_KIND: Record<EntryKind, { background: ColorName; foreground: ColorName }> = {
  client: { background: "primaryContainer", foreground: "onPrimaryContainer" },
  lead: { background: "tertiaryContainer", foreground: "onTertiaryContainer" },
  busy: { background: "surfaceContainerHigh", foreground: "onSurfaceVariant" },
};

interface CalendarEntryProps {
  block: TimelineBlock;
  /** The entry has room only for its title. */
  isSingleLine?: boolean;
  style: StyleProp<ViewStyle>;
  onOpenMeeting(meeting: Meeting): void;
}

/** A meeting or a busy time, in the day or week view. */
export function CalendarEntry({
  block: { date, startMinute, endMinute, meeting },
  isSingleLine,
  style,
  onOpenMeeting,
}: CalendarEntryProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatDate = useDateFormatter();
  const kind = meeting ? getAttendeeKind(meeting) : "busy";
  const { background, foreground } = COLORS_BY_KIND[kind];
  const title = meeting?.attendeeName ?? t("calendar.busy");
  const details = `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)} · ${t(`calendar.kinds.${kind}`)}`;
  const frameProps = {
    "aria-label": `${title}, ${formatDate(date, "dayHeading")}, ${details}`,
    style: [styles.entry, { backgroundColor: colors[background] }, style],
  };
  const content = (
    <>
      <Text variant="button" color={foreground} numberOfLines={1}>
        {title}
      </Text>
      {!isSingleLine && (
        <Text variant="caption" color={foreground} numberOfLines={1}>
          {details}
        </Text>
      )}
    </>
  );
  if (!meeting)
    return (
      <View accessible role="note" {...frameProps}>
        {content}
      </View>
    );
  return (
    <Touchable {...frameProps} onPress={() => onOpenMeeting(meeting)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: {
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    overflow: "hidden",
  },
});
