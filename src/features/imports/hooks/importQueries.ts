import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  ApiError,
  getData,
  type RequestBody,
  type ResponseBody,
  type Schema,
} from "@/services/api";
import type { PickedFile } from "@/services/filePicker";
import { useApi, usePagedQuery, type Mutation, type PagedQuery } from "@/shared/hooks";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const POLL_INTERVAL_MS = 300;
const HISTORY_POLL_INTERVAL_MS = 2000;

export type ImportPath = { clientId: string; importId: string };
type Import = Schema<"Import">;
type ImportChanges = RequestBody<"/clients/{clientId}/imports/{importId}", "patch">;
type RetryFields = RequestBody<"/clients/{clientId}/imports/{importId}/retry", "post">;

export function getImportPath({ clientId, id }: Import): ImportPath {
  return { clientId, importId: id };
}

export function getImportKey({ clientId, importId }: ImportPath): QueryKey {
  return ["import", clientId, importId];
}

export function isBeingRead(statement: Import | undefined): boolean {
  return statement?.status === "uploaded" || statement?.status === "parsing";
}

export function useImports(
  clientId: string,
): PagedQuery<ResponseBody<"/clients/{clientId}/imports">> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["imports", clientId],
    fetchPage: (cursor) =>
      api.GET("/clients/{clientId}/imports", { params: { path: { clientId }, query: { cursor } } }),
    getRefetchInterval: (firstPage) =>
      firstPage.items.some(isBeingRead) && HISTORY_POLL_INTERVAL_MS,
  });
}

/** Polls until the file has been read. */
export function useImport(path: ImportPath): UseQueryResult<Import> {
  const api = useApi();
  return useQuery({
    queryKey: getImportKey(path),
    queryFn: () => getData(api.GET("/clients/{clientId}/imports/{importId}", { params: { path } })),
    refetchInterval: ({ state }) => !state.error && isBeingRead(state.data) && POLL_INTERVAL_MS,
  });
}

/** Puts the returned import in the cache, so that its screen updates with no further request. */
function useImportMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data?: Import }>,
): Mutation<Variables, Import> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => getData(sendRequest(variables)),
    onSuccess: (statement) =>
      void queryClient.setQueryData(getImportKey(getImportPath(statement)), statement),
    meta: { invalidatedKeys: [["imports"], ["importRows"]] },
  });
}

export function useUploadStatement(
  clientId: string,
): Mutation<PickedFile & { idempotencyKey: string }, Import> {
  const api = useApi();
  return useImportMutation(async ({ name, content, idempotencyKey }) => {
    if (content.size > MAX_FILE_BYTES)
      throw new ApiError("file_too_large", `file has ${content.size} bytes`);
    const form = new FormData();
    form.append("fileName", name);
    form.append("file", content);
    return api.POST("/clients/{clientId}/imports", {
      params: { path: { clientId } },
      headers: { "Idempotency-Key": idempotencyKey },
      // OpenAPI types a file part as a string; `bodySerializer` supplies the real body.
      body: { file: name },
      bodySerializer: () => form,
    });
  });
}

export function useRetryImport(path: ImportPath): Mutation<RetryFields, Import> {
  const api = useApi();
  return useImportMutation((body) =>
    api.POST("/clients/{clientId}/imports/{importId}/retry", { params: { path }, body }),
  );
}

export function useUpdateImport(path: ImportPath): Mutation<ImportChanges, Import> {
  const api = useApi();
  return useImportMutation((body) =>
    api.PATCH("/clients/{clientId}/imports/{importId}", { params: { path }, body }),
  );
}

/** Takes the row count that the review shows. If it is outdated, nothing is saved and the review reloads. */
export function useConfirmImport(
  path: ImportPath,
): Mutation<number, { savedRowCount: number; month: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (expectedRowCount: number) =>
      getData(
        api.POST("/clients/{clientId}/imports/{importId}/confirmation", {
          params: { path },
          body: { expectedRowCount },
        }),
      ),
    onError: () => void queryClient.invalidateQueries(),
  });
}

/** Discards an import, or undoes a confirmed one. */
export function useDeleteImport(): Mutation<ImportPath> {
  const api = useApi();
  return useMutation({
    mutationFn: (path: ImportPath) =>
      api.DELETE("/clients/{clientId}/imports/{importId}", { params: { path } }),
  });
}
