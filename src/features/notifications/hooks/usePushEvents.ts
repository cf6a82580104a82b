import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { getData } from "@/services/api";
import { useApi, useServices } from "@/shared/hooks";
import { NOTIFICATIONS_KEY } from "./notificationQueries";
import { useNotificationViews } from "./useNotificationViews";

/** Reloads notifications when a push arrives, and opens a tapped one. Returns the id last tapped. */
export function usePushEvents(): string | null {
  const api = useApi();
  const { push } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const createView = useNotificationViews();
  const [tappedId, setTappedId] = useState<string | null>(null);

  const handleTap = useEffectEvent((notificationId: string): void => {
    setTappedId(notificationId);
    getData(
      api.GET("/notifications/{notificationId}", { params: { path: { notificationId } } }),
    ).then(
      (notification) => createView(notification).openSubject(),
      // The phone is offline, or the subject was deleted.
      () => navigation.navigate("Notifications"),
    );
  });

  useEffect(() => push.onTap((notificationId) => handleTap(notificationId)), [push]);
  useEffect(
    () => push.onReceive(() => void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY })),
    [push, queryClient],
  );
  return tappedId;
}
