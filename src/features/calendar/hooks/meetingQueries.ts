import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getData, type RequestBody, type ResponseBody, type Schema } from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";
import type { Meeting } from "../utils/meetings";

type MeetingFields = RequestBody<"/meetings", "post">;

/** For an educator: reschedules the meeting with `meetingId`, or creates one without it. */
export function useSaveMeeting(meetingId: string | undefined): Mutation<MeetingFields, Meeting> {
  const api = useApi();
  return useCreateMutation((body: MeetingFields, headers) =>
    meetingId
      ? api.PATCH("/meetings/{meetingId}", { params: { path: { meetingId } }, body })
      : api.POST("/meetings", { body, headers }),
  );
}

export function useCancelMeeting(meetingId: string): Mutation {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.POST("/meetings/{meetingId}/cancellation", { params: { path: { meetingId } } }),
  });
}

export function useUpcomingMeetings(
  clientId: string,
): PagedQuery<ResponseBody<"/clients/{clientId}/meetings">> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["meetings", clientId],
    fetchPage: (cursor) =>
      api.GET("/clients/{clientId}/meetings", {
        params: { path: { clientId }, query: { cursor } },
      }),
  });
}

export function useBookingOptions(clientId: string): UseQueryResult<Schema<"BookingOptions">> {
  const api = useApi();
  return useQuery({
    queryKey: ["slots", clientId],
    queryFn: () =>
      getData(api.GET("/clients/{clientId}/slots", { params: { path: { clientId } } })),
  });
}

/** For a client: moves the meeting with `meetingId` to a slot, or books the slot without it. */
export function useBookSlot(
  clientId: string,
  meetingId: string | undefined,
): Mutation<{ start: string }, Meeting> {
  const api = useApi();
  return useCreateMutation((body: { start: string }, headers) =>
    meetingId
      ? api.PATCH("/clients/{clientId}/meetings/{meetingId}", {
          params: { path: { clientId, meetingId } },
          body,
        })
      : api.POST("/clients/{clientId}/meetings", { params: { path: { clientId } }, body, headers }),
  );
}
