import type { Push, PushPermission } from "@/services/push";

const PERMISSION_ITEM_NAME = "dev.pushPermission";
const POLL_INTERVAL_MS = 2000;

function grantPermission(): void {
  localStorage.setItem(PERMISSION_ITEM_NAME, "granted");
}

/**
 * Receives what the dev server's fake sender recorded for this tab. A browser has no notification
 * tray here, so nothing is ever tapped. Set `dev.pushPermission` in localStorage to try the other permissions.
 */
export function createBrowserPush(apiUrl: string): Push {
  const token = `browser-${Math.random().toString(36).slice(2)}`;

  async function countMessages(): Promise<number> {
    return (await fetch(`${apiUrl}/dev/pushes/count?token=${token}`)).json();
  }

  return {
    getPermission: async () =>
      (localStorage.getItem(PERMISSION_ITEM_NAME) ?? "granted") as PushPermission,
    requestPermission: async () => grantPermission(),
    openSystemSettings: async () => grantPermission(),
    register: async () => ({ token, platform: "android" }),
    onReceive(listener) {
      let receivedCount = 0;
      const timer = setInterval(async () => {
        const messageCount = await countMessages().catch(() => receivedCount);
        if (messageCount > receivedCount) listener();
        receivedCount = messageCount;
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    onTap: () => () => {},
  };
}
