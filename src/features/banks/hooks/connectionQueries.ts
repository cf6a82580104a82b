import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { getData, type ResponseBody } from "@/services/api";
import { useApi, useIntegrations, useServices, type Mutation } from "@/shared/hooks";

const ITEM_PATH = "/clients/{clientId}/connections/{connectionId}";
const SYNC_POLL_INTERVAL_MS = 1500;
const HOURLY_LIMIT_POLL_INTERVAL_MS = 60_000;

type ConnectionList = ResponseBody<"/clients/{clientId}/connections">;
type ConnectionPath = { clientId: string; connectionId: string };

/** False when the server has no Open Finance provider, which leaves only uploads. */
export function useCanConnectBanks(): boolean {
  return useIntegrations()?.openFinance ?? true;
}

function getPollInterval(connections: ConnectionList["items"] = []): number | false {
  if (connections.some(({ status }) => status === "updating")) return SYNC_POLL_INTERVAL_MS;
  return (
    connections.some(({ nextManualSyncAt }) => nextManualSyncAt) && HOURLY_LIMIT_POLL_INTERVAL_MS
  );
}

/** A sync ends on the server, after its request, and changes the totals of every screen. */
function useRefetchAfterSync(list: ConnectionList | undefined): void {
  const queryClient = useQueryClient();
  const syncTimes = list?.items.map((connection) => connection.lastSyncAt).join();
  const previousTimesRef = useRef(syncTimes);
  useEffect(() => {
    const previousTimes = previousTimesRef.current;
    previousTimesRef.current = syncTimes;
    if (previousTimes !== undefined && previousTimes !== syncTimes)
      void queryClient.invalidateQueries();
  }, [queryClient, syncTimes]);
}

export function useConnections(clientId: string): UseQueryResult<ConnectionList> {
  const api = useApi();
  const params = { path: { clientId }, query: { limit: 500 } };
  const query = useQuery({
    queryKey: ["connections", clientId],
    queryFn: () => getData(api.GET("/clients/{clientId}/connections", { params })),
    refetchInterval: ({ state }) => getPollInterval(state.data?.items),
  });
  useRefetchAfterSync(query.data);
  return query;
}

/**
 * Takes the CPF and runs the provider's widget. Resolves with the `result` parameter of the link
 * that ended the flow, or null if the user closed the browser.
 */
export function useConnectBank(
  clientId: string,
  connectionId: string | undefined,
): Mutation<string, string | null> {
  const api = useApi();
  const { webBrowser } = useServices();
  return useMutation({
    async mutationFn(taxId: string): Promise<string | null> {
      const { url } = await getData(
        api.POST("/clients/{clientId}/connect-sessions", {
          params: { path: { clientId } },
          body: { taxId, connectionId, returnUrl: webBrowser.getReturnUrl() },
        }),
      );
      const returnUrl = await webBrowser.openAuthPage(url);
      return returnUrl ? new URL(returnUrl).searchParams.get("result") : null;
    },
  });
}

export function useSyncConnection(path: ConnectionPath): Mutation {
  const api = useApi();
  return useMutation({ mutationFn: () => api.POST(`${ITEM_PATH}/sync`, { params: { path } }) });
}

export function useRevokeConnection(path: ConnectionPath): Mutation {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.POST(`${ITEM_PATH}/revocation`, { params: { path } }),
  });
}

export function useDeleteConnection(path: ConnectionPath): Mutation {
  const api = useApi();
  return useMutation({ mutationFn: () => api.DELETE(ITEM_PATH, { params: { path } }) });
}
