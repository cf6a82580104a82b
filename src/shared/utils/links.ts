import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { i18n } from "@/constants/i18n";
import { showErrorToast, showToast } from "./feedback";

export function copyLink(url: string): void {
  setStringAsync(url).then(() => showToast(i18n.t("links.copied")), showErrorToast);
}

/** Hands `url` to the app that handles it: the dialer, mail, WhatsApp or a video call. */
export function openExternalLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t("links.noApp")));
}
