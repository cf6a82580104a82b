import { MutationCache, QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { getErrorCode, type ApiErrorCode } from "@/services/api";
import type { Services } from "@/services/Services";
import { showErrorToast } from "../utils/feedback";
import { checkConnection } from "./connection";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The queries that the mutation outdates. The default is all, since most writes change totals on several screens. */
      invalidatedKeys?: QueryKey[];
    };
  }
}

export const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const ALL_QUERIES: QueryKey = [];
const CONNECTION_ERROR_CODES: ApiErrorCode[] = ["unreachable", "timeout", "database_unavailable"];
/** The offline banner, the sign-in screen or the screen's error state already reports these. */
const REPORTED_ERROR_CODES: ApiErrorCode[] = [
  "unreachable",
  "database_unavailable",
  "unauthenticated",
  "not_found",
];

export function createQueryClient(services: Services): QueryClient {
  function detectOutage(error: Error): void {
    if (CONNECTION_ERROR_CODES.includes(getErrorCode(error))) void checkConnection(services);
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: CACHE_MAX_AGE_MS },
      // Offline writes fail visibly and are never queued.
      mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        detectOutage(error);
        const isShowingOldData = query.state.data !== undefined;
        if (isShowingOldData && !REPORTED_ERROR_CODES.includes(getErrorCode(error)))
          showErrorToast(error);
      },
    }),
    mutationCache: new MutationCache({
      onError: detectOutage,
      onSuccess(_data, _variables, _context, mutation) {
        for (const queryKey of mutation.meta?.invalidatedKeys ?? [ALL_QUERIES])
          void queryClient.invalidateQueries({ queryKey });
      },
    }),
  });
  return queryClient;
}
