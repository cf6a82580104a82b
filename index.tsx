import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { App } from "@/App";
import { getApiUrl, getSentryDsn } from "@/services/appConfig";
import { startCrashReporting } from "@/services/crashReporting";
import { createDeviceServices } from "@/services/deviceServices";

startCrashReporting(getSentryDsn());
const deviceServices = createDeviceServices(getApiUrl());

function Root(): ReactNode {
  return <App services={deviceServices} />;
}

registerRootComponent(Root);
