import * as SecureStore from "expo-secure-store";
import { deviceSecureStorage, readSecureJson } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
}));

test("binds items to this device", async () => {
  await deviceSecureStorage.setItem("session", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "value", {
    keychainAccessible: "thisDeviceOnly",
  });
});

test("reads an item that cannot be decrypted as missing", async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error("decryption failed"));

  expect(await readSecureJson(deviceSecureStorage, "session")).toBeNull();
});
