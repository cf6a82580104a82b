import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getData, type RequestBody, type ResponseBody, type Schema } from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";

const LIST_PATH = "/clients/{clientId}/plans";
const ITEM_PATH = "/clients/{clientId}/plans/{planId}";
const POLL_INTERVAL_MS = 700;

export type NewPlan = RequestBody<typeof LIST_PATH, "post">;
export type PlanChanges = RequestBody<typeof ITEM_PATH, "patch">;
export type PlanTasks = Required<RequestBody<`${typeof ITEM_PATH}/tasks`, "post">>;

export type PlanPath = { clientId: string; planId: string };

export interface PlanProps {
  path: PlanPath;
  plan: Schema<"Plan">;
}

export function usePlans(clientId: string): PagedQuery<ResponseBody<typeof LIST_PATH>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["plans", clientId],
    fetchPage: (cursor) =>
      api.GET(LIST_PATH, { params: { path: { clientId }, query: { cursor } } }),
    getRefetchInterval: ({ items }) =>
      items.some((plan) => plan.status === "generating") && POLL_INTERVAL_MS,
  });
}

export function usePlan(path: PlanPath): UseQueryResult<Schema<"Plan">> {
  const api = useApi();
  return useQuery({
    queryKey: ["plan", path.clientId, path.planId],
    queryFn: () => getData(api.GET(ITEM_PATH, { params: { path } })),
    refetchInterval: ({ state }) => state.data?.status === "generating" && POLL_INTERVAL_MS,
  });
}

export function useGeneratePlan(clientId: string): Mutation<NewPlan, Schema<"Plan">> {
  const api = useApi();
  return useCreateMutation((body: NewPlan, headers) =>
    api.POST(LIST_PATH, { params: { path: { clientId } }, body, headers }),
  );
}

export function useRetryPlan(path: PlanPath): Mutation {
  const api = useApi();
  return useMutation({ mutationFn: () => api.POST(`${ITEM_PATH}/retry`, { params: { path } }) });
}

export function useEditPlan(path: PlanPath): Mutation<PlanChanges> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: PlanChanges) => api.PATCH(ITEM_PATH, { params: { path }, body }),
  });
}

export function useAddPlanTasks(path: PlanPath): Mutation<PlanTasks, { createdCount: number }> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: PlanTasks) =>
      getData(api.POST(`${ITEM_PATH}/tasks`, { params: { path }, body })),
  });
}

/** True releases the plan to the client, and false withdraws it. */
export function useSetPlanReleased(path: PlanPath): Mutation<boolean> {
  const api = useApi();
  return useMutation({
    mutationFn: (isReleased: boolean) =>
      isReleased
        ? api.PUT(`${ITEM_PATH}/release`, { params: { path } })
        : api.DELETE(`${ITEM_PATH}/release`, { params: { path } }),
  });
}

export function useDeletePlan(path: PlanPath): Mutation {
  const api = useApi();
  return useMutation({ mutationFn: () => api.DELETE(ITEM_PATH, { params: { path } }) });
}
