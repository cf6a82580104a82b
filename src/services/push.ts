import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { i18n } from "@/constants/i18n";
import type { RequestBody } from "./api";
import { runExternalActivity } from "./externalActivity";

/** The server sends Android messages to this channel. */
const ANDROID_CHANNEL_ID = "alerts";

/** `askable`: the system can still show its prompt. `blocked`: only the system settings can grant it. */
export type PushPermission = "granted" | "askable" | "blocked";

export type PushToken = RequestBody<"/sessions/current/push-token", "put">;

/** `onReceive` and `onTap` return the function that removes the listener. */
export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Returns the device's APNs or FCM token, or null when push is unavailable. */
  register(): Promise<PushToken | null>;
  /** Reports a push that arrives while the app is open. The system shows nothing for it. */
  onReceive(listener: () => void): () => void;
  /** Reports each tap on a push once, including the tap that started the app. */
  onTap(listener: (notificationId: string) => void): () => void;
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t("notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePush: Push = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "askable" : "blocked";
  },
  async requestPermission() {
    await createAndroidChannel();
    await runExternalActivity(() => Notifications.requestPermissionsAsync());
  },
  openSystemSettings: () => Linking.openSettings(),
  async register() {
    try {
      await createAndroidChannel();
      const { data: token } = await Notifications.getDevicePushTokenAsync();
      return { token, platform: Platform.OS === "ios" ? "ios" : "android" };
    } catch {
      // The call throws in Expo Go on Android, and in a build without Firebase or APNs set-up.
      return null;
    }
  },
  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(() => listener());
    return () => subscription.remove();
  },
  onTap(listener) {
    let lastNotificationId: string | undefined;
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const notificationId = response?.notification.request.content.data?.notificationId;
      // A cold start can deliver one tap both as the last response and as an event.
      if (typeof notificationId !== "string" || notificationId === lastNotificationId) return;
      lastNotificationId = notificationId;
      Notifications.clearLastNotificationResponse();
      listener(notificationId);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
