import { useMutation } from "@tanstack/react-query";
import { i18n } from "@/constants/i18n";
import { API_PREFIX } from "@/services/api";
import type { Download } from "@/services/fileSharing";
import { getSessionToken } from "../stores/sessionStore";
import { showErrorToast } from "../utils/feedback";
import type { Mutation } from "./useCreateMutation";
import { useServices } from "./useServices";

type ApiDownload = Pick<Download, "fileName" | "mimeType"> & { path: string };

/** Downloads the file at an API path and opens the share sheet. */
export function useShareDownload(): Mutation<ApiDownload, void> {
  const { apiUrl, fileSharing } = useServices();
  return useMutation({
    mutationFn: ({ path, ...file }: ApiDownload) =>
      fileSharing.shareDownload({
        ...file,
        url: apiUrl + API_PREFIX + path,
        headers: { Authorization: `Bearer ${getSessionToken()}`, "Accept-Language": i18n.language },
      }),
    meta: { invalidatedKeys: [] },
    onError: (error) => showErrorToast(error),
  });
}
