import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { getData, type Schema } from "@/services/api";
import { useApi, useServices, type Mutation } from "@/shared/hooks";

type Connection = Schema<"CalendarConnection">;

const CONNECTION_KEY = ["calendarConnection"];

export function useCalendarConnection(): UseQueryResult<Connection> {
  const api = useApi();
  return useQuery({
    queryKey: CONNECTION_KEY,
    queryFn: () => getData(api.GET("/calendar/connection")),
  });
}

/** Opens Google's consent page, and returns the connection as it is when the user is back. */
export function useLinkCalendar(): Mutation<void, Connection> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { webBrowser } = useServices();
  return useMutation({
    async mutationFn() {
      const { url } = await getData(
        api.POST("/calendar/authorizations", { body: { returnUrl: webBrowser.getReturnUrl() } }),
      );
      await webBrowser.openAuthPage(url);
      return getData(api.GET("/calendar/connection"));
    },
    onSuccess: (connection) => queryClient.setQueryData(CONNECTION_KEY, connection),
  });
}

export function useUnlinkCalendar(): Mutation {
  const api = useApi();
  return useMutation({ mutationFn: () => api.DELETE("/calendar/connection") });
}
