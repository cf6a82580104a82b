import { useEffect } from "react";
import { useCurrentUser, useServices } from "@/shared/hooks";
import { getSessionToken } from "@/shared/stores/sessionStore";
import { saveSession } from "../utils/session";

/** Updates the stored user with changes made on the website, such as the name or time zone. */
export function useUserRefresh(): void {
  const services = useServices();
  const user = useCurrentUser({ refetchOnMount: true });
  useEffect(() => {
    const token = getSessionToken();
    if (user && token) void saveSession(services, { token, user });
  }, [services, user]);
}
