import { useQuery } from "@tanstack/react-query";
import { getData, type Schema } from "@/services/api";
import { useApi } from "./useApi";

/** The server's record of the signed-in user. Undefined until it has loaded once. */
export function useCurrentUser(options: {
  refetchOnMount: boolean;
}): Schema<"CurrentUser"> | undefined {
  const api = useApi();
  return useQuery({ ...options, queryKey: ["me"], queryFn: () => getData(api.GET("/me")) }).data;
}

/** The integrations that the server has configured. */
export function useIntegrations(): Schema<"CurrentUser">["integrations"] | undefined {
  return useCurrentUser({ refetchOnMount: false })?.integrations;
}
