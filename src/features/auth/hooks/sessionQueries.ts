import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { getData } from "@/services/api";
import { useApi, useServices } from "@/shared/hooks";
import { getSessionToken } from "@/shared/stores/sessionStore";
import { saveSession } from "../utils/session";

/** Updates the stored user with changes made on the website, such as the name or time zone. */
export function useUserRefresh(): void {
  const api = useApi();
  const services = useServices();
  const { data: user } = useQuery({ queryKey: ["me"], queryFn: () => getData(api.GET("/me")) });
  useEffect(() => {
    const token = getSessionToken();
    if (user && token) void saveSession(services, { token, user });
  }, [services, user]);
}
