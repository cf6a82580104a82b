import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { devicePush } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

/** Returns the listener, and the function that emits a later tap. */
function listenToTaps(launchResponse) {
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  const listener = jest.fn();
  devicePush.onTap(listener);
  return {
    listener,
    emitResponse: Notifications.addNotificationResponseReceivedListener.mock.calls[0][0],
  };
}

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "askable"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("maps the permission %j to %s", async (nativePermission, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(nativePermission);

  expect(await devicePush.getPermission()).toBe(expectedPermission);
});

test("creates the channel alerts on Android only", async () => {
  await devicePush.requestPermission();

  const expectedCalls = { android: [["alerts", { name: "Alerts", importance: 6 }]], ios: [] };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls[Platform.OS]);
});

test("returns the native token with its platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "native-token" });

  expect(await devicePush.register()).toEqual({ token: "native-token", platform: Platform.OS });
});

test("treats a failed registration as push being unavailable", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("Firebase is not initialized"));

  expect(await devicePush.register()).toBeNull();
});

test("reports a received push", () => {
  const listener = jest.fn();
  devicePush.onReceive(listener);

  Notifications.addNotificationReceivedListener.mock.calls[0][0]({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports the tap that started the app once, and clears it", () => {
  const response = createResponse({ notificationId: "first" });
  const { listener, emitResponse } = listenToTaps(response);

  emitResponse(response);

  expect(listener.mock.calls).toEqual([["first"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  [{ notificationId: "second" }, [["second"]]],
  [undefined, []],
])("for a later tap with the data %j, makes the calls %j", (data, expectedCalls) => {
  const { listener, emitResponse } = listenToTaps(null);

  emitResponse(createResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
