import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { RequestBody, ResponseBody } from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";

export type TaskFields = RequestBody<"/clients/{clientId}/tasks", "post">;

const LIST_PATH = "/clients/{clientId}/tasks";
const ITEM_PATH = "/clients/{clientId}/tasks/{taskId}";

interface Completion {
  taskId: string;
  done: boolean;
}

export function useTasks(clientId: string): PagedQuery<ResponseBody<typeof LIST_PATH>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["tasks", clientId],
    fetchPage: (cursor) =>
      api.GET(LIST_PATH, { params: { path: { clientId }, query: { cursor } } }),
  });
}

export function useSaveTask(clientId: string, taskId: string | undefined): Mutation<TaskFields> {
  const api = useApi();
  return useCreateMutation((body: TaskFields, headers) =>
    taskId
      ? api.PATCH(ITEM_PATH, { params: { path: { clientId, taskId } }, body })
      : api.POST(LIST_PATH, { params: { path: { clientId } }, body, headers }),
  );
}

/** Stays pending until the list is current, so that a checkbox can show its variables meanwhile. */
export function useSetTaskDone(clientId: string): Mutation<Completion> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ taskId, done }: Completion) =>
      api.PATCH(ITEM_PATH, { params: { path: { clientId, taskId } }, body: { done } }),
    // Two quick taps must reach the server in their order.
    scope: { id: `tasks ${clientId}` },
    meta: { invalidatedKeys: [["home"]] },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["tasks", clientId] }),
  });
}

export function useDeleteTask(clientId: string): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (taskId: string) =>
      api.DELETE(ITEM_PATH, { params: { path: { clientId, taskId } } }),
  });
}
