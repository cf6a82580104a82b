import type { Biometrics } from "@/services/biometrics";
import type { FilePicker, PickedFile } from "@/services/filePicker";
import type { FileSharing } from "@/services/fileSharing";
import type { SecureStorage } from "@/services/secureStorage";
import type { Services } from "@/services/Services";
import type { WebBrowser } from "@/services/webBrowser";
import { createBrowserPush } from "./browserPush";

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

const biometrics: Biometrics = {
  isAvailable: async () => localStorage.getItem("dev.biometrics") !== "unavailable",
  authenticateUser: async ({ message }) =>
    confirm(`${message}\n\nOK is a match. Cancel is a failed check.`) ? "success" : "failure",
};

function openFileDialog(acceptedTypes: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: acceptedTypes,
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, content: file } : null);
    };
    input.click();
  });
}

const filePicker: FilePicker = {
  pickDocument: () => openFileDialog(""),
  pickPhoto: () => openFileDialog("image/*"),
  requestCameraPermission: async () => true,
  takePhoto: () => openFileDialog("image/*"),
};

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

const fileSharing: FileSharing = {
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download returned status ${response.status}`);
    downloadFile(URL.createObjectURL(await response.blob()), fileName);
  },
  sharePng: async (base64, fileName) => downloadFile(`data:image/png;base64,${base64}`, fileName),
  shareText: async (text) => void prompt("Share sheet", text),
  deleteLocalFiles: async () => {},
};

const webBrowser: WebBrowser = {
  openPage: async (url) => void open(url),
  // The server ends the flow on a web page unless it gets a link to the app.
  getReturnUrl: () => location.origin,
  openAuthPage: (url) =>
    new Promise((resolve) => {
      const tab = open(url);
      const timer = setInterval(() => tab?.closed && finishFlow(), 300);
      function finishFlow(): void {
        clearInterval(timer);
        resolve(null);
      }
      addEventListener("focus", finishFlow, { once: true });
    }),
};

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    biometrics,
    filePicker,
    fileSharing,
    push: createBrowserPush(apiUrl),
    screenPrivacy: { setProtection: async () => {} },
    secureStorage,
    webBrowser,
  };
}
