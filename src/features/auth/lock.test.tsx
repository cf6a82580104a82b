import { screen } from "@testing-library/react-native";
import { runExternalActivity } from "@/services/externalActivity";
import { simulateBackgroundTime, moveToBackground } from "../../../test/appState";
import { describePlatform, pressBackButton } from "../../../test/platform";
import {
  createSignedInPhone,
  fillField,
  openSettings,
  pressButton,
  pressElement,
  restartApp,
  startApp,
} from "../../../test/renderApp";

/** Leaves the app open on Settings. Every later check gives `nextResult`. */
async function enableLock(nextResult = "cancelled") {
  const phone = await createSignedInPhone();
  phone.services.biometrics.isAvailable.mockResolvedValue(true);
  await startApp(phone);
  await pressButton("Not now");
  await openSettings();
  await pressElement("switch", /Lock on open/);
  phone.services.biometrics.authenticateUser.mockResolvedValue(nextResult);
  return phone;
}

test("check 11: three failed checks lead to the password", async () => {
  await restartApp(await enableLock("failure"));

  await pressButton("Unlock with fingerprint");
  await pressButton("Unlock with fingerprint");

  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
  expect(screen.queryByText("Unlock with fingerprint")).not.toBeOnTheScreen();
});

test("shows no fingerprint tries on the password screen that the user chose", async () => {
  await restartApp(await enableLock("failure"));
  await screen.findByText(/2 tries left/);

  await pressButton("Use password");

  expect(screen.queryByText(/tries left/)).toBeNull();
});

test("says why the lock stays off after the system's lockout", async () => {
  await enableLock("lockout");
  await pressElement("switch", /Lock on open/);

  await pressElement("switch", /Lock on open/);

  expect(await screen.findByText(/^Too many failed fingerprint checks/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: /Lock on open/ })).not.toBeChecked();
});

test("unlocks after a successful check", async () => {
  await restartApp(await enableLock("success"));

  expect(await screen.findByRole("tab", { name: "Clients" })).toBeOnTheScreen();
});

test("mounts no screen before the unlock", async () => {
  await restartApp(await enableLock());

  expect(await screen.findByText("Prumo is locked")).toBeOnTheScreen();
  expect(screen.queryByText("Clients", { includeHiddenElements: true })).toBeNull();
});

test("does not count a cancelled prompt", async () => {
  await restartApp(await enableLock());

  for (let index = 0; index < 3; index++) await pressButton("Unlock with fingerprint");

  expect(screen.getByText("Prumo is locked")).toBeOnTheScreen();
});

test("keeps the failure count across restarts", async () => {
  const phone = await enableLock("failure");

  for (let index = 0; index < 3; index++) await restartApp(phone);

  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});

test("unlocks with the password after the system's lockout", async () => {
  await restartApp(await enableLock("lockout"));

  await fillField("Password", "any password");
  await pressButton("Unlock");

  expect(await screen.findByRole("tab", { name: "Clients" })).toBeOnTheScreen();
});

test.each([
  [59_000, "Appearance"],
  [60_000, "Prumo is locked"],
  [-5000, "Prumo is locked"],
])("after %i ms in the background shows %s", async (durationMs, expectedText) => {
  await enableLock();

  await simulateBackgroundTime(durationMs);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describePlatform("android", () => {
  test("does not lock on return from a picker that the app opened", async () => {
    await enableLock();

    await runExternalActivity(() => simulateBackgroundTime(120_000));

    expect(screen.getByText("Appearance")).toBeOnTheScreen();
  });

  test("keeps the screen behind the lock when the back button is pressed", async () => {
    const { services } = await enableLock();
    await simulateBackgroundTime(60_000);
    services.biometrics.authenticateUser.mockResolvedValue("success");

    await pressBackButton();
    await pressButton("Unlock with fingerprint");

    expect(await screen.findByText("Appearance")).toBeOnTheScreen();
  });
});

describePlatform("ios", () => {
  test("locks when the user leaves the app while its browser is open", async () => {
    await enableLock();

    await runExternalActivity(() => simulateBackgroundTime(120_000));

    expect(screen.getByText("Prumo is locked")).toBeOnTheScreen();
  });
});

test("hides the content from the app switcher", async () => {
  const { services } = await enableLock();

  moveToBackground();

  expect(services.screenPrivacy.setProtection).toHaveBeenLastCalledWith(true);
  expect(screen.queryByText("Appearance")).not.toBeOnTheScreen();
});
