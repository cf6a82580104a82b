import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getData, type ResponseBody } from "@/services/api";
import { useApi, usePagedQuery, type Mutation, type PagedQuery } from "@/shared/hooks";

export const NOTIFICATIONS_KEY = ["notifications"];
const MUTATION_META = { invalidatedKeys: [NOTIFICATIONS_KEY] };
const POLL_INTERVAL_MS = 30_000;
const RECENT_ITEM_COUNT = 10;

type NotificationPage = ResponseBody<"/notifications">;

interface ReadState {
  id: string;
  isRead: boolean;
}

export function useNotifications(): PagedQuery<NotificationPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_KEY, "inbox"],
    fetchPage: (cursor) => api.GET("/notifications", { params: { query: { cursor } } }),
  });
}

/** The unread count and the newest notifications. It polls, because push may be denied or off. */
export function useRecentNotifications(): UseQueryResult<NotificationPage> {
  const api = useApi();
  return useQuery({
    queryKey: [...NOTIFICATIONS_KEY, "recent"],
    queryFn: () =>
      getData(api.GET("/notifications", { params: { query: { limit: RECENT_ITEM_COUNT } } })),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useSetReadState(): Mutation<ReadState> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, isRead }: ReadState) =>
      api.PATCH("/notifications/{notificationId}", {
        params: { path: { notificationId: id } },
        body: { isRead },
      }),
    meta: MUTATION_META,
  });
}

export function useMarkAllRead(): Mutation {
  const api = useApi();
  return useMutation({ mutationFn: () => api.POST("/notifications/read"), meta: MUTATION_META });
}

export function useDeleteNotification(): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (notificationId: string) =>
      api.DELETE("/notifications/{notificationId}", { params: { path: { notificationId } } }),
    meta: MUTATION_META,
  });
}
