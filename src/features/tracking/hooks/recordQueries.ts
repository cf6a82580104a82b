import { useMutation } from "@tanstack/react-query";
import type { Schema } from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type Page,
  type PagedQuery,
} from "@/shared/hooks";
import type { RecordFields, RecordPage, RecordScope, TrackedResource } from "../types";

/** The records as of `month`, by default the current one. */
export function useRecords<Resource extends TrackedResource>(
  resource: Resource,
  clientId: string,
  month?: string,
): PagedQuery<RecordPage<Resource> & Page> {
  const api = useApi();
  const listPath: `/clients/{clientId}/${TrackedResource}` = `/clients/{clientId}/${resource}`;
  return usePagedQuery({
    queryKey: [resource, clientId, month],
    // openapi-fetch cannot infer a response from a generic path.
    fetchPage: (cursor) =>
      api.GET(listPath, { params: { path: { clientId }, query: { month, cursor } } }) as Promise<{
        data?: RecordPage<Resource> & Page;
      }>,
  });
}

export function useSaveRecord(
  { resource, clientId }: RecordScope,
  recordId: string | undefined,
): Mutation<RecordFields> {
  const api = useApi();
  return useCreateMutation<RecordFields, unknown>((body, headers) =>
    recordId
      ? api.PATCH(`/clients/{clientId}/${resource}/{recordId}`, {
          params: { path: { clientId, recordId } },
          body,
        })
      : api.POST(`/clients/{clientId}/${resource}`, {
          params: { path: { clientId } },
          body,
          headers,
        }),
  );
}

export function useDeleteRecord({ resource, clientId }: RecordScope): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (recordId: string) =>
      api.DELETE(`/clients/{clientId}/${resource}/{recordId}`, {
        params: { path: { clientId, recordId } },
      }),
  });
}

/** Adds the entry of a month, or replaces it. */
export function useSaveEntry(
  { resource, clientId }: RecordScope,
  recordId: string,
): Mutation<Schema<"MonthEntry">> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ month, amountCents }: Schema<"MonthEntry">) =>
      api.PUT(`/clients/{clientId}/${resource}/{recordId}/entries/{month}`, {
        params: { path: { clientId, recordId, month } },
        body: { amountCents },
      }),
  });
}

export function useDeleteEntry(
  { resource, clientId }: RecordScope,
  recordId: string,
): Mutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: (month: string) =>
      api.DELETE(`/clients/{clientId}/${resource}/{recordId}/entries/{month}`, {
        params: { path: { clientId, recordId, month } },
      }),
  });
}
