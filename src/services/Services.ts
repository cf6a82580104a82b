import type { Biometrics } from "./biometrics";
import type { FilePicker } from "./filePicker";
import type { FileSharing } from "./fileSharing";
import type { Push } from "./push";
import type { ScreenPrivacy } from "./screenPrivacy";
import type { SecureStorage } from "./secureStorage";
import type { WebBrowser } from "./webBrowser";

/** What an entry point hands to `App`. */
export interface Services {
  /** The origin of the server, which also serves the website. */
  apiUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  biometrics: Biometrics;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  push: Push;
  screenPrivacy: ScreenPrivacy;
  secureStorage: SecureStorage;
  webBrowser: WebBrowser;
}
