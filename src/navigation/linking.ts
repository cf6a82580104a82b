import type { LinkingOptions } from "@react-navigation/native";
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from "expo-linking";
import type { Schema } from "@/services/api";
import type { RootStackParams } from "./routeTypes";

type Role = Schema<"User">["role"];
type Linking = LinkingOptions<RootStackParams>;

const BOOKING_PATH = "book/:slug?";

const CONFIG_BY_ROLE: Record<Role, Linking["config"]> = {
  educator: { screens: { EducatorTabs: { screens: { Calendar: BOOKING_PATH } } } },
  client: { initialRouteName: "ClientTabs", screens: { Booking: BOOKING_PATH } },
};

/** A link's query would become the screen's parameters, which only the app itself may set. */
function removeQuery(url: string): string {
  return url.replace(/[?#].*/, "");
}

/**
 * The navigator mounts only after sign-in and unlock. expo-linking keeps the latest URL until then,
 * and clearing it stops the next sign-in from opening it again.
 */
function takePendingUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url && removeQuery(url);
}

function subscribeToUrls(listener: (url: string) => void): () => void {
  const subscription = addEventListener("url", ({ url }) => {
    clearInitialURL();
    listener(removeQuery(url));
  });
  return () => subscription.remove();
}

export function createLinking(role: Role, websiteUrl: string): Linking {
  return {
    prefixes: [createURL(""), websiteUrl],
    config: CONFIG_BY_ROLE[role],
    getInitialURL: takePendingUrl,
    subscribe: subscribeToUrls,
  };
}
