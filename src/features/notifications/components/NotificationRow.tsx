import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Avatar, IconButton, ListRow } from "@/shared/design";
import { useRelativeDates } from "@/shared/hooks";
import { capitalizeText } from "@/shared/utils";
import { useNotificationViews } from "../hooks/useNotificationViews";

interface NotificationRowProps {
  notification: Schema<"Notification">;
  onOpenMenu(): void;
}

export function NotificationRow({ notification, onOpenMenu }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDay } = useRelativeDates();
  const createView = useNotificationViews();
  const { avatar, title, personName, detail, openSubject } = createView(notification);
  const day = formatInstantDay(notification.createdAt);
  const origin = personName ? `${personName} · ${day}` : capitalizeText(day);
  return (
    <ListRow
      leading={<Avatar {...avatar} />}
      title={title}
      titleColor={notification.isRead ? "onSurfaceVariant" : "onSurface"}
      subtitle={detail ? `${detail}\n${origin}` : origin}
      badge={notification.isRead ? undefined : { tone: "info", label: t("notifications.unread") }}
      trailingControl={
        <IconButton
          icon="dots-vertical"
          color="onSurfaceVariant"
          label={t("common.optionsFor", { name: title })}
          onPress={onOpenMenu}
        />
      }
      onPress={openSubject}
    />
  );
}
