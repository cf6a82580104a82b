import { useQuery } from "@tanstack/react-query";
import { getData, type Schema } from "@/services/api";
import { useApi } from "./useApi";

/** The integrations that the server has configured. Undefined until `/me` has loaded once. */
export function useIntegrations(): Schema<"CurrentUser">["integrations"] | undefined {
  const api = useApi();
  const { data: user } = useQuery({
    queryKey: ["me"],
    queryFn: () => getData(api.GET("/me")),
    refetchOnMount: false,
  });
  return user?.integrations;
}
