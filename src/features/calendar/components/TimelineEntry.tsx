import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, spacing, type ColorName } from "@/constants/theme";
import { Icon, Text, Touchable } from "@/shared/design";
import { useColors, useDateFormatter } from "@/shared/hooks";
import { getInitials } from "@/shared/utils";
import { getAttendeeKind, type Meeting } from "../utils/meetings";
import {
  formatMinuteOfDay,
  getMinuteOffset,
  type TimelineBlock,
  type TimelineLayout,
} from "../utils/timeline";

const ENTRY_GAP = 2;
const TWO_LINE_HEIGHT = 42;

type EntryKind = "client" | "lead" | "busy";

const COLORS_BY_KIND: Record<EntryKind, { background: ColorName; foreground: ColorName }> = {
  client: { background: "primaryContainer", foreground: "onPrimaryContainer" },
  lead: { background: "tertiaryContainer", foreground: "onTertiaryContainer" },
  busy: { background: "surfaceContainerHigh", foreground: "onSurfaceVariant" },
};

interface TimelineEntryProps {
  block: TimelineBlock;
  layout: TimelineLayout;
  /** The column has room only for initials. */
  isNarrow: boolean;
  onOpenMeeting(meeting: Meeting): void;
}

export function TimelineEntry({
  block,
  layout,
  isNarrow,
  onOpenMeeting,
}: TimelineEntryProps): ReactNode {
  const { date, startMinute, endMinute, meeting } = block;
  const { t } = useTranslation();
  const colors = useColors();
  const formatDate = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const kind = meeting ? getAttendeeKind(meeting) : "busy";
  const { background, foreground } = COLORS_BY_KIND[kind];
  const title = meeting?.attendeeName ?? t("calendar.busy");
  const details = `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)} · ${t(`calendar.kinds.${kind}`)}`;
  const top = getMinuteOffset(layout, startMinute) + ENTRY_GAP;
  const height = Math.max(ENTRY_GAP, getMinuteOffset(layout, endMinute) - top - 1);

  const frameProps = {
    "aria-label": `${title}, ${formatDate(date, "dayHeading")}, ${details}`,
    style: [
      styles.entry,
      isNarrow ? styles.narrow : styles.wide,
      { top, height, backgroundColor: colors[background] },
    ],
  };
  const narrowContent = meeting ? (
    <Text variant="label" color={foreground}>
      {getInitials(title)}
    </Text>
  ) : (
    <Icon name="minus-circle-outline" size={16} color={foreground} />
  );
  const content = isNarrow ? (
    narrowContent
  ) : (
    <>
      <Text variant="button" color={foreground} numberOfLines={1}>
        {title}
      </Text>
      {height >= TWO_LINE_HEIGHT * fontScale && (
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
    position: "absolute",
    left: ENTRY_GAP,
    right: ENTRY_GAP,
    justifyContent: "center",
    borderRadius: radius.field,
    overflow: "hidden",
  },
  narrow: { alignItems: "center" },
  wide: { paddingHorizontal: spacing.md },
});
