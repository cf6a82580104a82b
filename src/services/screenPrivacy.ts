import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. */
  setProtection(isEnabled: boolean): Promise<void>;
}

const FULL_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacy = {
  setProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android has only FLAG_SECURE, which also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
