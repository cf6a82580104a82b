import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getLocalDate, getLocalDateTime } from "../utils/dates";
import { useUser } from "./useUser";

const REFRESH_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, REFRESH_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's date in the educator's time zone. */
export function useToday(): string {
  const { timeZone } = useUser();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date(), timeZone));
}

/** The time in the educator's time zone, as YYYY-MM-DDTHH:mm. */
export function useCurrentMinute(): string {
  const { timeZone } = useUser();
  return useSyncExternalStore(subscribeToClock, () => getLocalDateTime(new Date(), timeZone));
}
