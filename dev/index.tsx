import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { App } from "@/App";
import { createDeviceServices } from "@/services/deviceServices";
import type { Services } from "@/services/Services";
import { createBrowserServices } from "./browser/browserServices";
import { patchBrowserPreview } from "./browser/patchBrowserPreview";

function createServices(): Services {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  const getApiUrl = (hostname = "localhost"): string =>
    extra?.apiUrl ?? `http://${hostname}:${extra?.apiPort}`;
  if (Platform.OS !== "web") return createDeviceServices(getApiUrl(hostUri?.split(":")[0]));
  patchBrowserPreview();
  return createBrowserServices(localStorage.getItem("dev.apiUrl") ?? getApiUrl(location.hostname));
}

const services = createServices();

function DevRoot(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(DevRoot);
