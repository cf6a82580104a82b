import { useMutation, useQueryClient, type InfiniteData } from "@tanstack/react-query";
import { useEffect } from "react";
import { getData, type RequestBody, type ResponseBody } from "@/services/api";
import {
  useApi,
  useCreateMutation,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";
import type { Lead, LeadStage } from "../utils/leads";

export type LeadFields = RequestBody<"/leads", "post">;
export type CaptureText = RequestBody<"/capture-page", "put">;
export type LeadList = ResponseBody<"/leads">;

const LEADS_KEY = ["leads"];
const PAGE_SIZE = 500;

/** Loads every page, because the board counts and searches all leads, offline too. */
export function useLeads(): PagedQuery<LeadList> {
  const api = useApi();
  const query = usePagedQuery<LeadList>({
    queryKey: LEADS_KEY,
    fetchPage: (cursor) => api.GET("/leads", { params: { query: { cursor, limit: PAGE_SIZE } } }),
  });
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === "idle" && !isError) void fetchNextPage();
  }, [hasNextPage, fetchStatus, isError, fetchNextPage]);
  return query;
}

/** Edits the lead with `leadId`, or creates one without it. */
export function useSaveLead(leadId: string | undefined): Mutation<LeadFields, Lead> {
  const api = useApi();
  return useCreateMutation((body: LeadFields, headers) =>
    leadId
      ? api.PATCH("/leads/{leadId}", { params: { path: { leadId } }, body })
      : api.POST("/leads", { body, headers }),
  );
}

/** Moves the card at once, and back if the request fails. */
export function useMoveLead(): Mutation<{ lead: Lead; stage: LeadStage }> {
  const api = useApi();
  const queryClient = useQueryClient();

  function replaceCachedLead(lead: Lead): void {
    const replaceInPage = (page: LeadList): LeadList => ({
      ...page,
      items: page.items.map((item) => (item.id === lead.id ? lead : item)),
    });
    queryClient.setQueryData<InfiniteData<LeadList>>(
      LEADS_KEY,
      (data) => data && { ...data, pages: data.pages.map(replaceInPage) },
    );
  }

  return useMutation({
    mutationFn: ({ lead, stage }) =>
      api.PATCH("/leads/{leadId}", { params: { path: { leadId: lead.id } }, body: { stage } }),
    async onMutate({ lead, stage }) {
      await queryClient.cancelQueries({ queryKey: LEADS_KEY });
      replaceCachedLead({ ...lead, stage, stageChangedAt: new Date().toISOString() });
    },
    onError: (_error, { lead }) => replaceCachedLead(lead),
  });
}

export function useConvertLead(leadId: string): Mutation<void, Lead> {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      getData(api.POST("/leads/{leadId}/conversion", { params: { path: { leadId } } })),
  });
}

export function useDeleteLead(leadId: string): Mutation {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.DELETE("/leads/{leadId}", { params: { path: { leadId } } }),
  });
}

export function useSaveCaptureText(): Mutation<CaptureText> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: CaptureText) => api.PUT("/capture-page", { body }),
    meta: { invalidatedKeys: [LEADS_KEY] },
  });
}
