import * as LocalAuthentication from "expo-local-authentication";
import { deviceBiometrics } from "./biometrics";

jest.mock("expo-local-authentication");

test.each([
  [{ success: true }, "success"],
  [{ success: false, error: "authentication_failed" }, "failure"],
  [{ success: false, error: "user_cancel" }, "cancelled"],
  [{ success: false, error: "system_cancel" }, "cancelled"],
  [{ success: false, error: "lockout" }, "lockout"],
  [{ success: false, error: "missing_usage_description" }, "lockout"],
  [{ success: false, error: "unknown: -1004, User interaction required." }, "cancelled"],
])("maps %j to %s", async (nativeResult, expectedResult) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(nativeResult);

  expect(
    await deviceBiometrics.authenticateUser({ message: "Unlock", cancelLabel: "Cancel" }),
  ).toBe(expectedResult);
});

test("is unavailable when nothing is enrolled", async () => {
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(true);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);

  expect(await deviceBiometrics.isAvailable()).toBe(false);
});
