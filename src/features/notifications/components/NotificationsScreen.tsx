import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import {
  ConfirmSheet,
  MenuSheet,
  PagedList,
  QueryBoundary,
  ScreenLayout,
} from "@/shared/components";
import { IconButton, StateMessage } from "@/shared/design";
import { useUser } from "@/shared/hooks";
import { showErrorToast } from "@/shared/utils";
import {
  useDeleteNotification,
  useMarkAllRead,
  useNotifications,
  useSetReadState,
} from "../hooks/notificationQueries";
import { useNotificationViews } from "../hooks/useNotificationViews";
import { NotificationRow } from "./NotificationRow";

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const query = useNotifications();
  const createView = useNotificationViews();
  const markAllRead = useMarkAllRead();
  const setReadState = useSetReadState();
  const deleteNotification = useDeleteNotification();
  const [menuItem, setMenuItem] = useState<Schema<"Notification"> | null>(null);
  const [deletionId, setDeletionId] = useState<string | null>(null);

  const markAllButton = Boolean(query.data?.unreadCount) && (
    <IconButton
      requiresConnection
      icon="check-all"
      label={t("notifications.markAllRead")}
      onPress={() => markAllRead.mutateAsync().catch(showErrorToast)}
    />
  );
  const emptyState = (
    <StateMessage
      icon="bell-outline"
      title={t("notifications.emptyTitle")}
      description={t(`notifications.emptyDescription.${role}`)}
    />
  );
  return (
    <ScreenLayout title={t("notifications.title")} actions={markAllButton}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            emptyState={emptyState}
            getKey={(item) => item.id}
            renderRow={(item) => (
              <NotificationRow notification={item} onOpenMenu={() => setMenuItem(item)} />
            )}
          />
        )}
      </QueryBoundary>
      {menuItem && (
        <MenuSheet
          title={createView(menuItem).title}
          onClose={() => setMenuItem(null)}
          items={[
            {
              icon: menuItem.isRead ? "email-outline" : "email-open-outline",
              title: t(menuItem.isRead ? "notifications.markUnread" : "notifications.markRead"),
              requiresConnection: true,
              onPress: () =>
                setReadState
                  .mutateAsync({ id: menuItem.id, isRead: !menuItem.isRead })
                  .catch(showErrorToast),
            },
            {
              icon: "trash-can-outline",
              title: t("notifications.delete"),
              titleColor: "negative",
              requiresConnection: true,
              onPress: () => setDeletionId(menuItem.id),
            },
          ]}
        />
      )}
      {deletionId !== null && (
        <ConfirmSheet
          title={t("notifications.deleteQuestion")}
          message={t("notifications.deleteMessage")}
          confirmLabel={t("notifications.delete")}
          onConfirm={() =>
            deleteNotification.mutateAsync(deletionId).then(() => setDeletionId(null))
          }
          onClose={() => setDeletionId(null)}
        />
      )}
    </ScreenLayout>
  );
}
