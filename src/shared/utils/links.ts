import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { i18n } from "@/constants/i18n";
import { showErrorToast, showToast } from "./feedback";

export function copyText(text: string, toastMessage: string): void {
  setStringAsync(text).then(() => showToast(toastMessage), showErrorToast);
}

export function copyLink(url: string): void {
  copyText(url, i18n.t("links.copied"));
}

/** Hands `url` to the app that handles it: the dialer, mail, WhatsApp or a video call. */
export function openExternalLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t("links.noApp")));
}
