import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { EntryFields } from "@/features/entries";
import { getData, type RequestQuery, type ResponseBody, type Schema } from "@/services/api";
import {
  appendItems,
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";

export type TransactionFilter = Omit<
  RequestQuery<"/clients/{clientId}/transactions">,
  "cursor" | "limit"
>;
export type TransactionPage = ResponseBody<"/clients/{clientId}/transactions">;

const PAGE_SIZE = 50;
const RECENT_ROW_COUNT = 4;

export function useTransactions(
  clientId: string,
  filter: TransactionFilter,
): PagedQuery<TransactionPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["transactions", clientId, filter],
    fetchPage: (cursor) =>
      api.GET("/clients/{clientId}/transactions", {
        params: { path: { clientId }, query: { ...filter, cursor, limit: PAGE_SIZE } },
      }),
    mergePages: (merged, page) => ({
      ...appendItems(merged, page),
      dayTotals: { ...merged.dayTotals, ...page.dayTotals },
    }),
  });
}

export function useRecentTransactions(
  clientId: string,
  month: string,
): UseQueryResult<TransactionPage> {
  const api = useApi();
  const params = { path: { clientId }, query: { month, limit: RECENT_ROW_COUNT } };
  return useQuery({
    queryKey: ["recentTransactions", clientId, month],
    queryFn: () => getData(api.GET("/clients/{clientId}/transactions", { params })),
  });
}

/** How many other transactions a rule for this one's merchant would change. */
export function useSimilarCount(clientId: string, transactionId: string): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ["transaction", clientId, transactionId],
    queryFn: () =>
      getData(
        api.GET("/clients/{clientId}/transactions/{transactionId}", {
          params: { path: { clientId, transactionId } },
        }),
      ),
    gcTime: 0,
  });
  return data?.similarCount ?? 0;
}

export function useSaveTransaction(
  clientId: string,
  transactionId: string | undefined,
): Mutation<EntryFields, Schema<"Transaction">> {
  const api = useApi();
  return useCreateMutation((body: EntryFields, headers) =>
    transactionId
      ? api.PATCH("/clients/{clientId}/transactions/{transactionId}", {
          params: { path: { clientId, transactionId } },
          body,
        })
      : api.POST("/clients/{clientId}/transactions", {
          params: { path: { clientId } },
          body,
          headers,
        }),
  );
}

export function useDeleteTransaction(clientId: string): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (transactionId: string) =>
      api.DELETE("/clients/{clientId}/transactions/{transactionId}", {
        params: { path: { clientId, transactionId } },
      }),
  });
}
