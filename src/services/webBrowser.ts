import { createURL } from "expo-linking";
import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser";
import { AppState } from "react-native";
import { runExternalActivity } from "./externalActivity";

/** Both opening methods resolve when the user is back in the app. */
export interface WebBrowser {
  openPage(url: string): Promise<void>;
  /** The app's link at which a consent flow must end. */
  getReturnUrl(): string;
  /** Opens a consent page. Resolves with the return link and its parameters, or null if the user closes the page. */
  openAuthPage(url: string): Promise<string | null>;
}

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

function getReturnUrl(): string {
  return createURL("consent");
}

export const deviceWebBrowser: WebBrowser = {
  openPage: (url) =>
    runExternalActivity(async () => {
      // Android resolves with "opened" at once; iOS resolves when the browser closes.
      if ((await openBrowserAsync(url)).type === "opened") await waitForForeground();
    }),
  getReturnUrl,
  async openAuthPage(url) {
    const result = await runExternalActivity(() => openAuthSessionAsync(url, getReturnUrl()));
    return result.type === "success" ? result.url : null;
  },
};
