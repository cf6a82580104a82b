import { useMutation } from "@tanstack/react-query";
import type { RequestBody, ResponseBody, Schema } from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";

export type AccountFields = RequestBody<"/clients/{clientId}/accounts", "post">;

export function useAccounts(
  clientId: string,
): PagedQuery<ResponseBody<"/clients/{clientId}/accounts">> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["accounts", clientId],
    fetchPage: (cursor) =>
      api.GET("/clients/{clientId}/accounts", {
        params: { path: { clientId }, query: { cursor } },
      }),
  });
}

export function useSaveAccount(
  clientId: string,
  accountId: string | undefined,
): Mutation<AccountFields, Schema<"Account">> {
  const api = useApi();
  return useCreateMutation((body: AccountFields, headers) =>
    accountId
      ? api.PATCH("/clients/{clientId}/accounts/{accountId}", {
          params: { path: { clientId, accountId } },
          body,
        })
      : api.POST("/clients/{clientId}/accounts", { params: { path: { clientId } }, body, headers }),
  );
}

export function useDeleteAccount(clientId: string): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (accountId: string) =>
      api.DELETE("/clients/{clientId}/accounts/{accountId}", {
        params: { path: { clientId, accountId } },
      }),
  });
}
