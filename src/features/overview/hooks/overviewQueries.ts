import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { getData, type Schema } from "@/services/api";
import { useApi } from "@/shared/hooks";
import { setDefaultMonth, useMonthStore } from "@/shared/stores/monthStore";

/** The selected month's overview. With none selected the server picks the latest with data, and the other tabs follow. */
export function useOverview(clientId: string): UseQueryResult<Schema<"Overview">> {
  const api = useApi();
  const month = useMonthStore((state) => state.selectedMonths[clientId]);
  const query = useQuery({
    queryKey: ["overview", clientId, month],
    queryFn: () =>
      getData(
        api.GET("/clients/{clientId}/overview", {
          params: { path: { clientId }, query: { month } },
        }),
      ),
  });
  const loadedMonth = query.data?.month;
  useEffect(() => {
    if (loadedMonth) setDefaultMonth(clientId, loadedMonth);
  }, [clientId, loadedMonth]);
  return query;
}
