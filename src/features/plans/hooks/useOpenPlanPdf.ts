import { useMutation } from "@tanstack/react-query";
import { getData } from "@/services/api";
import { useApi, useServices, type Mutation } from "@/shared/hooks";
import { showErrorToast } from "@/shared/utils";
import type { PlanPath } from "./planQueries";

/** The browser cannot send the session's header, so it gets a short-lived link. */
export function useOpenPlanPdf(path: PlanPath): Mutation {
  const api = useApi();
  const { webBrowser } = useServices();
  return useMutation({
    async mutationFn(): Promise<void> {
      const { url } = await getData(
        api.POST("/clients/{clientId}/plans/{planId}/pdf-link", { params: { path } }),
      );
      await webBrowser.openPage(url);
    },
    meta: { invalidatedKeys: [] },
    onError: (error) => showErrorToast(error),
  });
}
