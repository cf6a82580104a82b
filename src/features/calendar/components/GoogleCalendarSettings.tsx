import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AccentName } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { ConfirmSheet } from "@/shared/components";
import { Avatar, Card, ListRow, SectionLabel, Spinner, type IconName } from "@/shared/design";
import { describeError, showErrorToast, showToast } from "@/shared/utils";
import {
  useCalendarConnection,
  useLinkCalendar,
  useUnlinkCalendar,
} from "../hooks/connectionQueries";

type ConnectionStatus = Schema<"CalendarConnection">["status"];

const AVATAR_BY_STATUS: Record<ConnectionStatus, { icon: IconName; accent: AccentName }> = {
  off: { icon: "calendar-remove-outline", accent: "slate" },
  unlinked: { icon: "calendar-sync-outline", accent: "slate" },
  linked: { icon: "calendar-check-outline", accent: "green" },
  relink_required: { icon: "calendar-alert-outline", accent: "amber" },
};

function ConnectionRows({ status }: { status: ConnectionStatus }): ReactNode {
  const { t } = useTranslation();
  const linkCalendar = useLinkCalendar();
  const unlinkCalendar = useUnlinkCalendar();
  const [isConfirming, setIsConfirming] = useState(false);
  const needsRelink = status === "relink_required";

  function handleLink(): void {
    linkCalendar
      .mutateAsync()
      .then(
        (connection) =>
          showToast(
            t(
              connection.status === "linked"
                ? "calendar.google.linkedToast"
                : "calendar.google.notLinkedToast",
            ),
          ),
        showErrorToast,
      );
  }

  async function handleUnlink(): Promise<void> {
    await unlinkCalendar.mutateAsync();
    showToast(t("calendar.google.unlinkedToast"));
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        leading={<Avatar {...AVATAR_BY_STATUS[status]} />}
        title={t(`calendar.google.statuses.${status}.title`)}
        subtitle={t(`calendar.google.statuses.${status}.description`)}
      />
      {(status === "unlinked" || needsRelink) && (
        <ListRow
          requiresConnection
          icon="link-variant"
          title={t(needsRelink ? "calendar.google.relink" : "calendar.google.link")}
          titleColor="primary"
          isDisabled={linkCalendar.isPending}
          trailing={linkCalendar.isPending && <Spinner />}
          onPress={handleLink}
        />
      )}
      {(status === "linked" || needsRelink) && (
        <ListRow
          requiresConnection
          icon="link-variant-off"
          title={t("calendar.google.unlink")}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t("calendar.google.unlinkQuestion")}
          message={t("calendar.google.unlinkMessage")}
          confirmLabel={t("calendar.google.unlink")}
          onConfirm={handleUnlink}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The Settings section of an educator. */
export function GoogleCalendarSettings(): ReactNode {
  const { t } = useTranslation();
  const { data: connection, error, isPaused, refetch } = useCalendarConnection();

  function renderRows(): ReactNode {
    if (connection) return <ConnectionRows status={connection.status} />;
    if (isPaused)
      return (
        <ListRow
          icon="cloud-off-outline"
          title={t("errors.offlineTitle")}
          subtitle={t("errors.offlineDescription")}
        />
      );
    if (error)
      return (
        <ListRow
          icon="refresh"
          title={t("common.retry")}
          subtitle={describeError(error)}
          onPress={refetch}
        />
      );
    return (
      <ListRow leading={<Spinner />} title={t("common.loading")} titleColor="onSurfaceVariant" />
    );
  }

  return (
    <>
      <SectionLabel>{t("calendar.google.title")}</SectionLabel>
      <Card isList>{renderRows()}</Card>
    </>
  );
}
