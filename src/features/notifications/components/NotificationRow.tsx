import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { Avatar, IconButton, ListRow } from "@/shared/design";
import { useColors, useRelativeDates } from "@/shared/hooks";
import { capitalizeText } from "@/shared/utils";
import { useNotificationViews } from "../hooks/useNotificationViews";

interface NotificationRowProps {
  notification: Schema<"Notification">;
  onOpenMenu(): void;
}

function UnreadDot(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      role="img"
      aria-label={t("notifications.unread")}
      style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.card }]}
    />
  );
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
      leading={
        <View>
          <Avatar {...avatar} />
          {!notification.isRead && <UnreadDot />}
        </View>
      }
      title={title}
      titleColor={notification.isRead ? "onSurfaceVariant" : "onSurface"}
      subtitle={detail ? `${detail}\n${origin}` : origin}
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

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
