import { useMutation } from "@tanstack/react-query";
import type { ResponseBody } from "@/services/api";
import { useApi, usePagedQuery, type Mutation, type PagedQuery } from "@/shared/hooks";

export function useRules(clientId: string): PagedQuery<ResponseBody<"/clients/{clientId}/rules">> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["rules", clientId],
    fetchPage: (cursor) =>
      api.GET("/clients/{clientId}/rules", { params: { path: { clientId }, query: { cursor } } }),
  });
}

export function useUpdateRule(clientId: string, ruleId: string): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (categoryId: string) =>
      api.PATCH("/clients/{clientId}/rules/{ruleId}", {
        params: { path: { clientId, ruleId } },
        body: { categoryId },
      }),
  });
}

export function useDeleteRule(clientId: string, ruleId: string): Mutation {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.DELETE("/clients/{clientId}/rules/{ruleId}", { params: { path: { clientId, ruleId } } }),
  });
}
