import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  getData,
  type RequestBody,
  type RequestQuery,
  type ResponseBody,
  type Schema,
} from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";

export type ClientFields = RequestBody<"/clients", "post">;
export type ClientListOptions = Required<
  Pick<RequestQuery<"/clients">, "search" | "filter" | "sort">
>;
export type ClientFilter = ClientListOptions["filter"];
type ClientList = ResponseBody<"/clients">;

export function useClients(options: Partial<ClientListOptions> = {}): PagedQuery<ClientList> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["clients", options],
    fetchPage: (cursor) => api.GET("/clients", { params: { query: { ...options, cursor } } }),
    keepsPreviousData: true,
  });
}

export function useClient(clientId: string): UseQueryResult<Schema<"Client">> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["client", clientId],
    queryFn: () => getData(api.GET("/clients/{clientId}", { params: { path: { clientId } } })),
    placeholderData: () =>
      queryClient
        .getQueriesData<InfiniteData<ClientList>>({ queryKey: ["clients"] })
        .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
        .find((client) => client.id === clientId),
  });
}

/** Edits the client with `clientId`, or creates one without it. */
export function useSaveClient(
  clientId: string | undefined,
): Mutation<ClientFields, Schema<"Client">> {
  const api = useApi();
  return useCreateMutation((body: ClientFields, headers) =>
    clientId
      ? api.PATCH("/clients/{clientId}", { params: { path: { clientId } }, body })
      : api.POST("/clients", { body, headers }),
  );
}

export function useResendInvite(clientId: string): Mutation {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.POST("/clients/{clientId}/invite", { params: { path: { clientId } } }),
  });
}

export function useDeleteClient(clientId: string): Mutation {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE("/clients/{clientId}", { params: { path: { clientId } } }),
    // Every query about a client has the id in its key, so this also clears the offline cache.
    onSuccess: () =>
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(clientId) }),
  });
}
