import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { fetchWithTimeout } from "@/services/api";
import type { Services } from "@/services/Services";

const HEALTH_TIMEOUT_MS = 5000;
const OFFLINE_CHECK_INTERVAL_MS = 5000;

/** "Online" means that the API answers, whatever the phone reports about its network. */
export async function checkConnection({ apiUrl, fetch }: Services): Promise<void> {
  const response = await fetchWithTimeout(
    fetch,
    new Request(`${apiUrl}/health`),
    HEALTH_TIMEOUT_MS,
  ).catch(() => null);
  onlineManager.setOnline(response?.ok ?? false);
}

/** Keeps TanStack Query's online and focus states current. Returns the function that stops it. */
export function monitorConnection(services: Services): () => void {
  function checkIfOffline(): void {
    if (!onlineManager.isOnline()) void checkConnection(services);
  }

  // By default NetInfo probes a Google address.
  configureNetInfo({
    reachabilityUrl: `${services.apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  const removeNetworkListener = addNetworkListener(() => void checkConnection(services));
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // The system cuts a background app off from the network, so its last check may have failed.
    if (state === "active") checkIfOffline();
  });
  const timer = setInterval(checkIfOffline, OFFLINE_CHECK_INTERVAL_MS);
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
