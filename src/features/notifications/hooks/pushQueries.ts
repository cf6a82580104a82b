import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, useMutationState, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { reportError } from "@/services/crashReporting";
import type { PushPermission } from "@/services/push";
import { useApi, useIntegrations, useIsOffline, useServices, type Mutation } from "@/shared/hooks";
import { useSessionStore } from "@/shared/stores/sessionStore";

const PERMISSION_KEY = ["pushPermission"];
const REGISTRATION_KEY = ["pushRegistration"];
const PROMPT_ITEM_NAME = "wasPushPermissionRequested";

/** `disabled`: the server sends no push. `unavailable`: this device could not register. */
export type PushStatus = PushPermission | "disabled" | "unavailable";

/** The system's permission, read again whenever the app returns to the foreground. */
function usePushPermission(): PushPermission | "disabled" | undefined {
  const { push } = useServices();
  const integrations = useIntegrations();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: "always",
  });
  if (!integrations) return undefined;
  return integrations.push ? permission : "disabled";
}

/** Undefined while it loads. */
export function usePushStatus(): PushStatus | undefined {
  const permission = usePushPermission();
  const registration = useMutationState({ filters: { mutationKey: REGISTRATION_KEY } }).at(-1);
  return permission === "granted" && registration?.status === "error" ? "unavailable" : permission;
}

export function useRequestPushPermission(): Mutation {
  const { push } = useServices();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    meta: { invalidatedKeys: [PERMISSION_KEY] },
  });
}

/** Shows the system's prompt once per installation. After that, only Settings asks. */
export function useFirstPermissionPrompt(): void {
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();
  useEffect(() => {
    async function requestPermissionOnce(): Promise<void> {
      if (await AsyncStorage.getItem(PROMPT_ITEM_NAME)) return;
      await AsyncStorage.setItem(PROMPT_ITEM_NAME, "true");
      requestPermission();
    }
    if (permission === "askable") requestPermissionOnce().catch(reportError);
  }, [permission, requestPermission]);
}

/** Sends the device's token to the server. A token ends with its session, so each session sends it again. */
export function usePushRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  const permission = usePushPermission();
  const isOffline = useIsOffline();
  const sessionToken = useSessionStore((state) => state.session?.token);
  const { mutate: registerDevice } = useMutation({
    mutationKey: REGISTRATION_KEY,
    async mutationFn(): Promise<void> {
      const body = await push.register();
      if (!body) throw new Error("push.register returned no token");
      await api.PUT("/sessions/current/push-token", { body });
    },
    meta: { invalidatedKeys: [] },
  });
  useEffect(() => {
    if (sessionToken && permission === "granted" && !isOffline) registerDevice();
  }, [isOffline, permission, registerDevice, sessionToken]);
}
