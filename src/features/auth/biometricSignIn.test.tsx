import { screen } from "@testing-library/react-native";
import { createUser } from "../../../dev/api/resources/sessions";
import {
  createPhone,
  openSettings,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  signIn,
  startApp,
} from "../../../test/renderApp";

async function signInOnPhoneWithSensor() {
  const phone = createPhone();
  phone.services.biometrics.isAvailable.mockResolvedValue(true);
  await startApp(phone);
  await signIn();
  return phone;
}

async function enableAndSignOut(signOutOption = /keep fingerprint/) {
  const phone = await signInOnPhoneWithSensor();
  await pressButton("Use fingerprint");
  await openSettings();
  await pressButton("Sign out");
  await pressButton(signOutOption);
  return phone;
}

test("signs in by fingerprint after sign-out", async () => {
  await enableAndSignOut();

  await pressButton("Sign in with fingerprint");

  expect(await screen.findByRole("tab", { name: "Clients" })).toBeOnTheScreen();
});

test("sends no device token after a failed check", async () => {
  const { api, services } = await enableAndSignOut();
  services.biometrics.authenticateUser.mockResolvedValue("failure");

  await pressButton("Sign in with fingerprint");

  expect(await screen.findByText(/2 tries left/)).toBeOnTheScreen();
  expect(api.findRequests("post /device-tokens/exchange")).toEqual([]);
});

test("does not repeat a declined offer", async () => {
  const phone = await signInOnPhoneWithSensor();
  await pressButton("Not now");

  await restartApp(phone);

  expect(await screen.findByRole("tab", { name: "Clients" })).toBeOnTheScreen();
  expect(screen.queryByText("Use fingerprint")).not.toBeOnTheScreen();
});

test("revokes the device token when it is turned off in Settings", async () => {
  const { api } = await signInOnPhoneWithSensor();
  await pressButton("Use fingerprint");
  await openSettings();

  await pressElement("switch", /Fingerprint sign-in/);

  expect(api.findRequests("post /device-tokens/revocation")).toHaveLength(1);
});

test("revokes the device token when the user chooses so at sign-out", async () => {
  const { api } = await enableAndSignOut(/turn off fingerprint/);

  expect(api.state.deviceTokens).toEqual([]);
});

test("revokes the device token when another user signs in", async () => {
  const { api } = await enableAndSignOut();
  api.state.user = createUser();

  await signIn();

  expect(api.state.deviceTokens).toEqual([]);
});

test("asks for the password when the server has revoked the device token", async () => {
  const { api } = await enableAndSignOut();
  api.state.deviceTokens = [];

  await pressButton("Sign in with fingerprint");

  expect(await screen.findByText(/Fingerprint sign-in was turned off/)).toBeOnTheScreen();
});

test("hides the toggles on a phone with no biometrics", async () => {
  await renderApp();

  await openSettings();

  expect(await screen.findByText("Appearance")).toBeOnTheScreen();
  expect(screen.queryByText(/Fingerprint sign-in|Lock on open/)).not.toBeOnTheScreen();
});
