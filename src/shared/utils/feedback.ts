import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { i18n } from "@/constants/i18n";
import { getErrorCode } from "@/services/api";

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** A phone with no haptic engine rejects, which is not an error. */
function ignoreRejection(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A code that a newer server added gets the general message. */
export function describeError(error: unknown): string {
  return i18n.t([`errors.api.${getErrorCode(error)}`, "errors.api.internal_error"]);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}
