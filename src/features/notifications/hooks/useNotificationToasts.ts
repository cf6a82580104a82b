import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { useToastStore } from "@/shared/stores/toastStore";
import { showToast } from "@/shared/utils";
import { useRecentNotifications } from "./notificationQueries";
import { useNotificationViews } from "./useNotificationViews";

/**
 * Shows a toast for notifications created after the first load, except the one with `tappedId`.
 * Push and polling refresh the same query, so no notification is announced twice.
 */
export function useNotificationToasts(tappedId: string | null): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const createView = useNotificationViews();
  const isToastVisible = useToastStore((state) => state.isVisible);
  const { data, dataUpdatedAt } = useRecentNotifications();
  const [mountTime] = useState(Date.now);
  // Data older than `mountTime` comes from the offline cache.
  const loadedItems = dataUpdatedAt >= mountTime ? data?.items : undefined;
  const latestTimeRef = useRef<number | null>(null);

  const announceNotifications = useEffectEvent((items: Schema<"Notification">[]): void => {
    const [notification, ...others] = items.filter(({ id, isRead }) => !isRead && id !== tappedId);
    if (!notification) return;
    // The event behind a notification also changed what the open screens show.
    void queryClient.invalidateQueries();
    const label = t("common.open");
    if (others.length > 0) {
      const message = t("notifications.severalNew", { count: others.length + 1 });
      showToast(message, { label, onPress: () => navigation.navigate("Notifications") });
    } else {
      const { personName, title, openSubject } = createView(notification);
      showToast(personName ? `${personName}: ${title}` : title, { label, onPress: openSubject });
    }
  });

  useEffect(() => {
    // A visible toast may offer Undo, so it is not replaced.
    if (!loadedItems || isToastVisible) return;
    const previousTime = latestTimeRef.current;
    const creationTimes = loadedItems.map((item) => Date.parse(item.createdAt));
    latestTimeRef.current = Math.max(previousTime ?? 0, ...creationTimes);
    if (previousTime === null) return;
    announceNotifications(loadedItems.filter((item) => Date.parse(item.createdAt) > previousTime));
  }, [isToastVisible, loadedItems]);
}
