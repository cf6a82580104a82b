import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getData, type RequestBody, type ResponseBody } from "@/services/api";
import { useApi, useCreateMutation, useSelectedMonth, type Mutation } from "@/shared/hooks";

export type LimitFields = RequestBody<"/clients/{clientId}/limits", "post">;
export type LimitList = ResponseBody<"/clients/{clientId}/limits">;

/** The selected month's limits. A category has at most one, so one page holds them all. */
export function useLimits(clientId: string): UseQueryResult<LimitList> {
  const api = useApi();
  const [month] = useSelectedMonth(clientId);
  const params = { path: { clientId }, query: { month, limit: 500 } };
  return useQuery({
    queryKey: ["limits", clientId, month],
    queryFn: () => getData(api.GET("/clients/{clientId}/limits", { params })),
  });
}

export function useSaveLimit(clientId: string, limitId: string | undefined): Mutation<LimitFields> {
  const api = useApi();
  return useCreateMutation((body: LimitFields, headers) =>
    limitId
      ? api.PATCH("/clients/{clientId}/limits/{limitId}", {
          params: { path: { clientId, limitId } },
          body: { monthlyCents: body.monthlyCents },
        })
      : api.POST("/clients/{clientId}/limits", { params: { path: { clientId } }, body, headers }),
  );
}

export function useDeleteLimit(clientId: string): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (limitId: string) =>
      api.DELETE("/clients/{clientId}/limits/{limitId}", {
        params: { path: { clientId, limitId } },
      }),
  });
}
