import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Button, Notice, Text } from "@/shared/design";
import { useRelativeDates } from "@/shared/hooks";

interface BookingNoticeProps {
  week: Schema<"CalendarWeek">;
}

/** Says why the booking link offers no times, if it offers none. */
export function BookingNotice({
  week: { connection, busyTimes, availability },
}: BookingNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (connection.status === "relink_required")
    return (
      <Notice
        tone="warning"
        message={t("calendar.google.relinkNotice")}
        onPress={() => navigation.navigate("Settings")}
      />
    );
  if (busyTimes === null)
    return <Notice tone="warning" message={t("calendar.google.unavailableNotice")} />;
  if (availability.ranges.length > 0) return null;
  return (
    <Notice
      tone="info"
      icon="clock-edit-outline"
      message={t("calendar.noAvailability")}
      onPress={() => navigation.navigate("Availability")}
    />
  );
}

export function SyncStatus({
  connection: { status, lastSyncAt },
}: {
  connection: Schema<"CalendarConnection">;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useRelativeDates();
  if (status === "unlinked")
    return (
      <Button
        variant="text"
        icon="calendar-sync-outline"
        label={t("calendar.google.link")}
        onPress={() => navigation.navigate("Settings")}
      />
    );
  if (status !== "linked" || lastSyncAt === null) return null;
  return (
    <Text variant="caption" color="onSurfaceVariant" align="center">
      {t("calendar.google.synced", { time: formatInstant(lastSyncAt) })}
    </Text>
  );
}
