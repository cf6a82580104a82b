import { act } from "@testing-library/react-native";
import { addEventListener } from "expo-linking";
import { DeviceEventEmitter, Platform } from "react-native";

/** Defines the tests only under the preset of `platform`. */
export function describePlatform(platform: "ios" | "android", defineTests: () => void) {
  if (Platform.OS === platform) describe(platform, defineTests);
}

export function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

export function showKeyboard() {
  return act(async () =>
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300, screenY: 500 } }),
  );
}

export function hideKeyboard() {
  return act(async () =>
    DeviceEventEmitter.emit("keyboardDidHide", { endCoordinates: { height: 0, screenY: 800 } }),
  );
}

export function openUrl(url: string) {
  const [, listener] = addEventListener.mock.lastCall;
  return act(async () => listener({ url }));
}
