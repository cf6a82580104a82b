import { deviceBiometrics } from "./biometrics";
import { deviceFilePicker } from "./filePicker";
import { deviceFileSharing } from "./fileSharing";
import { devicePush } from "./push";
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
    push: devicePush,
    screenPrivacy: deviceScreenPrivacy,
    secureStorage: deviceSecureStorage,
    webBrowser: deviceWebBrowser,
  };
}
