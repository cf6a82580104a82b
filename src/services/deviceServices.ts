import { deviceBiometrics } from "./biometrics";
import { deviceFilePicker } from "./filePicker";
import { deviceFileSharing } from "./fileSharing";
import { deviceScreenPrivacy } from "./screenPrivacy";
import { deviceSecureStorage } from "./secureStorage";
import type { Services } from "./Services";
import { deviceWebBrowser } from "./webBrowser";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    biometrics: deviceBiometrics,
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    screenPrivacy: deviceScreenPrivacy,
    secureStorage: deviceSecureStorage,
    webBrowser: deviceWebBrowser,
  };
}
