import type { ReactNode } from "react";
import { useFirstPermissionPrompt, usePushRegistration } from "../hooks/pushQueries";
import { useNotificationToasts } from "../hooks/useNotificationToasts";
import { usePushEvents } from "../hooks/usePushEvents";

/** Delivers notifications on every screen. Mount it once, inside the navigation container. */
export function NotificationListener(): ReactNode {
  useFirstPermissionPrompt();
  usePushRegistration();
  const tappedId = usePushEvents();
  useNotificationToasts(tappedId);
  return null;
}
