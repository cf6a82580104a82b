import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads `message` aloud when it appears. On a phone, the `alert` role alone announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
