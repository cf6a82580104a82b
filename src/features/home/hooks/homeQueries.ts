import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getData, type Schema } from "@/services/api";
import { useApi } from "@/shared/hooks";

export function useEducatorHome(): UseQueryResult<Schema<"EducatorHome">> {
  const api = useApi();
  return useQuery({ queryKey: ["home"], queryFn: () => getData(api.GET("/home")) });
}

export function useClientHome(clientId: string): UseQueryResult<Schema<"ClientHome">> {
  const api = useApi();
  return useQuery({
    queryKey: ["home", clientId],
    queryFn: () => getData(api.GET("/clients/{clientId}/home", { params: { path: { clientId } } })),
  });
}
