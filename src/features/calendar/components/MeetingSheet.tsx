import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, ModalSheet, SheetRows } from "@/shared/components";
import { Button, Icon, ListRow } from "@/shared/design";
import { useCurrentMinute, useIsEducator, useOpenClientSection, useUser } from "@/shared/hooks";
import { getLocalDateTime, openExternalLink, showToast } from "@/shared/utils";
import { useCancelMeeting } from "../hooks/meetingQueries";
import { useIntervalText } from "../hooks/useIntervalText";
import { getAttendeeKind, type Meeting } from "../utils/meetings";
import { MeetingFormSheet } from "./MeetingFormSheet";

interface MeetingSheetProps {
  meeting: Meeting;
  onClose(): void;
}

function LocationRow({ location }: { location: string }): ReactNode {
  const { t } = useTranslation();
  if (location === "") return null;
  if (!/^https:\/\/\S+$/i.test(location))
    return <ListRow icon="map-marker-outline" title={t("calendar.location")} subtitle={location} />;
  return (
    <ListRow
      isCompact
      icon="video-outline"
      title={t("calendar.openLink")}
      subtitle={location}
      trailing={<Icon name="open-in-new" size={20} color="onSurfaceVariant" />}
      onPress={() => openExternalLink(location)}
    />
  );
}

function AttendeeRow({ meeting, onClose }: MeetingSheetProps): ReactNode {
  const { clientId, leadId } = meeting;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClientSection = useOpenClientSection();

  function openAttendee(): void {
    onClose();
    if (clientId) openClientSection(clientId, "Overview");
    if (leadId) navigation.navigate("EducatorTabs", { screen: "Leads", params: { leadId } });
  }

  return (
    <ListRow
      icon="account-outline"
      title={t(`calendar.openAttendee.${getAttendeeKind(meeting)}`)}
      trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
      onPress={openAttendee}
    />
  );
}

/** A meeting's details for either role, replaced by the sheet of the action that the user chooses. */
export function MeetingSheet({ meeting, onClose }: MeetingSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { educatorName, timeZone } = useUser();
  const now = useCurrentMinute();
  const describeInterval = useIntervalText();
  const cancelMeeting = useCancelMeeting(meeting.id);
  const [action, setAction] = useState<"reschedule" | "cancel" | null>(null);
  const isEducator = useIsEducator();
  const isChangeable = isEducator || getLocalDateTime(meeting.start, timeZone) > now;
  const name = isEducator ? meeting.attendeeName : educatorName;
  const { day, times } = describeInterval(meeting);

  function startRescheduling(): void {
    if (isEducator) return setAction("reschedule");
    onClose();
    navigation.navigate("Booking", { meetingId: meeting.id });
  }

  async function handleCancel(): Promise<void> {
    await cancelMeeting.mutateAsync();
    showToast(t("calendar.cancelled"));
    onClose();
  }

  if (action === "reschedule") return <MeetingFormSheet meeting={meeting} onClose={onClose} />;
  if (action === "cancel") {
    const hasEnded = getLocalDateTime(meeting.end, timeZone) <= now;
    return (
      <ConfirmSheet
        title={t("calendar.cancelQuestion")}
        message={hasEnded ? t("calendar.cancelPastMessage") : t("calendar.cancelMessage", { name })}
        confirmLabel={t("calendar.cancel")}
        dismissLabel={t("calendar.keep")}
        onConfirm={handleCancel}
        onClose={() => setAction(null)}
      />
    );
  }

  const footer = (
    <>
      <Button requiresConnection label={t("calendar.reschedule")} onPress={startRescheduling} />
      <Button
        requiresConnection
        variant="dangerText"
        label={t("calendar.cancel")}
        onPress={() => setAction("cancel")}
      />
    </>
  );
  return (
    <ModalSheet title={name} footer={isChangeable && footer} onClose={onClose}>
      <SheetRows>
        <ListRow icon="clock-outline" title={day} subtitle={times} />
        <LocationRow location={meeting.location} />
        {isEducator && <AttendeeRow meeting={meeting} onClose={onClose} />}
      </SheetRows>
    </ModalSheet>
  );
}
