import { useEffect, useState } from "react";
import { AppState, Keyboard } from "react-native";
import { reportError } from "@/services/crashReporting";
import { isExternalActivityOpen } from "@/services/externalActivity";
import { useServices } from "@/shared/hooks";
import { useSecurityStore } from "../utils/securityStore";

const LOCK_DELAY_MS = 60_000;

/**
 * While the lock is on, protects the app switcher and locks after a minute in the background.
 * Returns true while the content must be covered, so that it does not flash before the lock.
 */
export function useBackgroundLock(): boolean {
  const { screenPrivacy } = useServices();
  const isLockEnabled = useSecurityStore((state) => state.settings.isLockEnabled);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (!isLockEnabled) return;
    screenPrivacy.setProtection(true).catch(reportError);
    let backgroundTime: number | null = null;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background" && !isExternalActivityOpen()) backgroundTime ??= Date.now();
      if (state === "active" && backgroundTime !== null) {
        const elapsedMs = Date.now() - backgroundTime;
        backgroundTime = null;
        // A negative duration means that the phone's clock was set back.
        if (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0) {
          Keyboard.dismiss();
          useSecurityStore.setState({ isLocked: true });
        }
      }
      setIsCovered(backgroundTime !== null);
    });
    return () => {
      subscription.remove();
      screenPrivacy.setProtection(false).catch(reportError);
    };
  }, [isLockEnabled, screenPrivacy]);

  return isCovered;
}
