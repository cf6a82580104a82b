import { createURL } from "expo-linking";
import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser";
import { AppState } from "react-native";
import { runExternalActivity } from "./externalActivity";

/** Both methods resolve when the user is back in the app. */
export interface WebBrowser {
  openPage(url: string): Promise<void>;
  /** Opens a consent page, and closes it when the page redirects to the app's scheme. */
  openAuthPage(url: string): Promise<void>;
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

export const deviceWebBrowser: WebBrowser = {
  openPage: (url) =>
    runExternalActivity(async () => {
      // Android resolves with "opened" at once; iOS resolves when the browser closes.
      if ((await openBrowserAsync(url)).type === "opened") await waitForForeground();
    }),
  async openAuthPage(url) {
    await runExternalActivity(() => openAuthSessionAsync(url, createURL("")));
  },
};
