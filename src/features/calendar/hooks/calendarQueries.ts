import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { getData, type RequestBody, type Schema } from "@/services/api";
import { useApi, type Mutation } from "@/shared/hooks";

export type Availability = Schema<"Availability">;

const WEEKS_KEY = ["calendar"];
const AVAILABILITY_KEY = ["availability"];

export function useCalendarWeek(startDate: string): UseQueryResult<Schema<"CalendarWeek">> {
  const api = useApi();
  return useQuery({
    queryKey: [...WEEKS_KEY, startDate],
    queryFn: () => getData(api.GET("/calendar", { params: { query: { startDate } } })),
  });
}

export function useAvailability(): UseQueryResult<Availability> {
  const api = useApi();
  return useQuery({ queryKey: AVAILABILITY_KEY, queryFn: () => getData(api.GET("/availability")) });
}

export function useSaveAvailability(): Mutation<RequestBody<"/availability", "put">, Availability> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => getData(api.PUT("/availability", { body })),
    // Each request replaces the whole record, so they must arrive in order.
    scope: { id: "availability" },
    meta: { invalidatedKeys: [WEEKS_KEY] },
    onSuccess: (availability) => queryClient.setQueryData(AVAILABILITY_KEY, availability),
  });
}
