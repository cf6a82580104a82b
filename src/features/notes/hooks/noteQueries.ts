import { useMutation } from "@tanstack/react-query";
import type { RequestBody, ResponseBody } from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";

export type NoteFields = RequestBody<"/clients/{clientId}/notes", "post">;

const LIST_PATH = "/clients/{clientId}/notes";
const ITEM_PATH = "/clients/{clientId}/notes/{noteId}";

export function useNotes(clientId: string): PagedQuery<ResponseBody<typeof LIST_PATH>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["notes", clientId],
    fetchPage: (cursor) =>
      api.GET(LIST_PATH, { params: { path: { clientId }, query: { cursor } } }),
  });
}

export function useSaveNote(clientId: string, noteId: string | undefined): Mutation<NoteFields> {
  const api = useApi();
  return useCreateMutation((body: NoteFields, headers) =>
    noteId
      ? api.PATCH(ITEM_PATH, { params: { path: { clientId, noteId } }, body })
      : api.POST(LIST_PATH, { params: { path: { clientId } }, body, headers }),
  );
}

export function useDeleteNote(clientId: string): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (noteId: string) =>
      api.DELETE(ITEM_PATH, { params: { path: { clientId, noteId } } }),
  });
}
