import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Icon, ListRow, type BadgeProps } from "@/shared/design";
import { useUser } from "@/shared/hooks";
import { getFirstName } from "@/shared/utils";
import { useIntervalText } from "../hooks/useIntervalText";
import { getAttendeeKind, type Meeting } from "../utils/meetings";
import { MeetingSheet } from "./MeetingSheet";

/** Leads with the attendee for an educator, and with the day for a client. Opens the meeting's sheet. */
export function MeetingRow({
  meeting,
  badge,
}: {
  meeting: Meeting;
  badge?: BadgeProps;
}): ReactNode {
  const { t } = useTranslation();
  const { role, educatorName } = useUser();
  const describeInterval = useIntervalText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { day, times } = describeInterval(meeting);
  const content =
    role === "educator"
      ? {
          leading: <Avatar name={meeting.attendeeName} />,
          title: meeting.attendeeName,
          subtitle: `${times} · ${t(`calendar.kinds.${getAttendeeKind(meeting)}`)}`,
        }
      : {
          leading: <Avatar icon="calendar-check-outline" accent="teal" />,
          title: day,
          subtitle: `${times} · ${getFirstName(educatorName)}`,
        };
  return (
    <>
      <ListRow
        {...content}
        badge={badge}
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MeetingSheet meeting={meeting} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
