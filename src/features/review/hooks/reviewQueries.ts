import { useMutation } from "@tanstack/react-query";
import type { RequestBody, ResponseBody } from "@/services/api";
import { useApi, usePagedQuery, type Mutation, type PagedQuery } from "@/shared/hooks";

type Categorization = RequestBody<"/clients/{clientId}/categorizations", "post">;

export function useReviewGroups(
  clientId: string,
): PagedQuery<ResponseBody<"/clients/{clientId}/review-groups">> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["reviewGroups", clientId],
    fetchPage: (cursor) =>
      api.GET("/clients/{clientId}/review-groups", {
        params: { path: { clientId }, query: { cursor } },
      }),
  });
}

export function useAssignCategory(clientId: string): Mutation<Categorization> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Categorization) =>
      api.POST("/clients/{clientId}/categorizations", { params: { path: { clientId } }, body }),
  });
}
