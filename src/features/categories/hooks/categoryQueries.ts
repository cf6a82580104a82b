import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getData, type RequestBody, type ResponseBody, type Schema } from "@/services/api";
import { useApi, useCreateMutation, type Mutation } from "@/shared/hooks";

export type CategoryFields = RequestBody<"/categories", "post">;

/** Archived categories are included. */
export function useCategories(): UseQueryResult<Schema<"Category">[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["categories"],
    queryFn: async () =>
      (await getData(api.GET("/categories", { params: { query: { limit: 500 } } }))).items,
  });
}

export function useFrequentCategories(
  clientId: string,
): UseQueryResult<ResponseBody<"/clients/{clientId}/frequent-categories">> {
  const api = useApi();
  return useQuery({
    queryKey: ["frequentCategories", clientId],
    queryFn: () =>
      getData(
        api.GET("/clients/{clientId}/frequent-categories", { params: { path: { clientId } } }),
      ),
  });
}

export function useSaveCategory(
  categoryId: string | undefined,
): Mutation<CategoryFields, Schema<"Category">> {
  const api = useApi();
  return useCreateMutation((body: CategoryFields, headers) =>
    categoryId
      ? api.PATCH("/categories/{categoryId}", { params: { path: { categoryId } }, body })
      : api.POST("/categories", { body, headers }),
  );
}

export function useToggleArchived(): Mutation<Schema<"Category">> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, isArchived }: Schema<"Category">) =>
      api.PATCH("/categories/{categoryId}", {
        params: { path: { categoryId: id } },
        body: { isArchived: !isArchived },
      }),
  });
}
