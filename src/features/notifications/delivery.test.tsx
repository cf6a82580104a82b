import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { showToast } from "@/shared/utils";
import { createNotification } from "../../../dev/api/resources/notifications";
import { createUser } from "../../../dev/api/resources/sessions";
import { simulateBackgroundTime } from "../../../test/appState";
import {
  advanceTime,
  createSignedInPhone,
  openSettings,
  pressButton,
  restartApp,
  startApp,
} from "../../../test/renderApp";

const TOAST_TEXT = "Ana Ribeiro: Food limit exceeded";
const TOKEN_ROUTE = "put /sessions/current/push-token";

async function startWithPush(pushFields = {}, apiState = {}) {
  const phone = await createSignedInPhone(apiState);
  Object.assign(phone.services.push, pushFields);
  await startApp(phone);
  await screen.findByText("No limit was exceeded");
  await advanceTime(1000);
  return phone;
}

function storeNotification({ api }) {
  const notification = createNotification({ createdAt: new Date().toISOString() });
  api.state.notifications.unshift(notification);
  return notification;
}

async function sendPush(phone) {
  const { id } = storeNotification(phone);
  act(() => phone.services.push.sendMessage(id));
  await advanceTime(1000);
}

/** Every toast is also announced to screen readers. */
function listToasts() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test("sends the device's token to the server", async () => {
  const { api } = await startWithPush();

  expect(api.findRequests(TOKEN_ROUTE)).toMatchObject([
    { body: { token: "device-token", platform: "ios" } },
  ]);
});

test("asks for permission only on the first start", async () => {
  const phone = await startWithPush({ permission: "askable", promptResult: "askable" });

  await restartApp(phone);
  await advanceTime(1000);

  expect(phone.services.push.requestPermission).toHaveBeenCalledTimes(1);
});

test("registers after the permission is granted in the system settings", async () => {
  const { api, services } = await startWithPush({ permission: "blocked" });

  services.push.permission = "granted";
  await simulateBackgroundTime(5000);
  await advanceTime(1000);

  expect(api.findRequests(TOKEN_ROUTE)).toHaveLength(1);
});

test("shows one toast for a notification that is both pushed and polled", async () => {
  await sendPush(await startWithPush());
  await screen.findByText(TOAST_TEXT);

  await advanceTime(60_000);

  expect(listToasts()).toEqual([TOAST_TEXT]);
});

test("shows a toast when push is denied", async () => {
  storeNotification(await startWithPush({ permission: "blocked" }));

  await advanceTime(30_000);

  expect(await screen.findByText(TOAST_TEXT)).toBeOnTheScreen();
});

test("shows one toast for several new notifications", async () => {
  const phone = await startWithPush();
  storeNotification(phone);

  await sendPush(phone);

  expect(listToasts()).toEqual(["2 new notifications"]);
});

test("shows no toast for a notification from before the start", async () => {
  await startWithPush({}, { notifications: [createNotification()] });

  await advanceTime(30_000);

  expect(listToasts()).toEqual([]);
});

test("waits for a visible toast to end", async () => {
  const phone = await startWithPush();
  act(() => showToast("Saved"));
  await sendPush(phone);
  const earlyToasts = listToasts();

  await advanceTime(4000);

  expect([earlyToasts, listToasts()]).toEqual([["Saved"], ["Saved", TOAST_TEXT]]);
});

test("opens the subject from the toast", async () => {
  await sendPush(await startWithPush());

  await pressButton("Open");

  expect(await screen.findByRole("tab", { name: "Limits" })).toBeSelected();
});

test("opens the subject of a tapped push, with no toast", async () => {
  const phone = await startWithPush();
  const { id } = storeNotification(phone);

  act(() => phone.services.push.tapMessage(id));
  await simulateBackgroundTime(5000);

  expect(await screen.findByRole("tab", { name: "Limits" })).toBeSelected();
  expect(listToasts()).toEqual([]);
});

test("opens the subject of the push that started the app", async () => {
  const notification = createNotification();
  const phone = await createSignedInPhone({ notifications: [notification] });
  phone.services.push.launchNotificationId = notification.id;

  await startApp(phone);

  expect(await screen.findByRole("tab", { name: "Limits" })).toBeSelected();
});

test("opens the inbox for a tapped push whose notification was deleted", async () => {
  const { services } = await startWithPush();

  act(() => services.push.tapMessage("deleted-id"));

  expect(await screen.findByText("No notifications")).toBeOnTheScreen();
});

test.each([
  [/^On$/, {}, true],
  [/^Unavailable on this phone/, { token: null }, true],
  [/^Not available/, {}, false],
])(
  "Settings shows %s for the device %j and integrations.push %s",
  async (expectedText, pushFields, push) => {
    await startWithPush(pushFields, { user: createUser({ integrations: { push } }) });

    await openSettings();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test("Settings asks for permission again", async () => {
  const { services } = await startWithPush({ permission: "askable", promptResult: "askable" });
  services.push.promptResult = "granted";
  await openSettings();

  await pressButton(/Tap to allow them/);

  expect(await screen.findByText("On")).toBeOnTheScreen();
});

test("Settings links a blocked permission to the system settings", async () => {
  const { services } = await startWithPush({ permission: "blocked" });
  await openSettings();

  await pressButton(/Allow them in the system settings/);

  expect(services.push.openSystemSettings).toHaveBeenCalledTimes(1);
});
