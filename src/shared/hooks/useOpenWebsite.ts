import { i18n } from "@/constants/i18n";
import { showErrorToast } from "../utils/feedback";
import { useServices } from "./useServices";

/** Opens a page of Prumo's website, in the app's language. Resolves when the user is back. */
export function useOpenWebsite(): (path: string) => Promise<void> {
  const { apiUrl, webBrowser } = useServices();
  return (path) =>
    webBrowser.openPage(`${apiUrl}${path}?language=${i18n.language}`).catch(showErrorToast);
}
