import { useMutation, useQueryClient, type InfiniteData } from "@tanstack/react-query";
import type { EntryFields } from "@/features/entries";
import type { RequestQuery, ResponseBody, Schema } from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";
import { showErrorToast } from "@/shared/utils";
import { getImportKey, type ImportPath } from "./importQueries";

export type RowFilter = NonNullable<
  RequestQuery<"/clients/{clientId}/imports/{importId}/rows">["filter"]
>;
type RowPage = ResponseBody<"/clients/{clientId}/imports/{importId}/rows">;

export const ROW_SELECTION_KEY = ["importRowSelection"];

export function useImportRows(path: ImportPath, filter: RowFilter): PagedQuery<RowPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["importRows", path.clientId, path.importId, filter],
    fetchPage: (cursor) =>
      api.GET("/clients/{clientId}/imports/{importId}/rows", {
        params: { path, query: { filter, cursor } },
      }),
    keepsPreviousData: true,
  });
}

export function useSaveImportRow(
  path: ImportPath,
  rowId: string | undefined,
): Mutation<EntryFields> {
  const api = useApi();
  return useCreateMutation((body: EntryFields, headers) =>
    rowId
      ? api.PATCH("/clients/{clientId}/imports/{importId}/rows/{rowId}", {
          params: { path: { ...path, rowId } },
          body,
        })
      : api.POST("/clients/{clientId}/imports/{importId}/rows", {
          params: { path },
          body,
          headers,
        }),
  );
}

/** The checkbox changes at once and reverts on failure. The mutation stays pending until the summary is current. */
export function useToggleImportRow(path: ImportPath): Mutation<Schema<"ImportRow">> {
  const api = useApi();
  const queryClient = useQueryClient();

  function setCachedSelection(rowId: string, isSelected: boolean): void {
    const updatePage = (page: RowPage): RowPage => ({
      ...page,
      items: page.items.map((row) => (row.id === rowId ? { ...row, isSelected } : row)),
    });
    queryClient.setQueriesData<InfiniteData<RowPage>>(
      { queryKey: ["importRows"] },
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
  }

  return useMutation({
    mutationKey: ROW_SELECTION_KEY,
    scope: { id: path.importId },
    mutationFn: (row: Schema<"ImportRow">) =>
      api.PATCH("/clients/{clientId}/imports/{importId}/rows/{rowId}", {
        params: { path: { ...path, rowId: row.id } },
        body: { isSelected: !row.isSelected },
      }),
    meta: { invalidatedKeys: [] },
    onMutate: (row) => setCachedSelection(row.id, !row.isSelected),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getImportKey(path) }),
    onError(error, row) {
      setCachedSelection(row.id, row.isSelected);
      showErrorToast(error);
    },
  });
}
