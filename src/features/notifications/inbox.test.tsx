import { screen } from "@testing-library/react-native";
import { createNotification } from "../../../dev/api/resources/notifications";
import { createPlan } from "../../../dev/api/resources/plans";
import { pressButton, renderApp, renderClientApp } from "../../../test/renderApp";

async function openInbox(...notifications) {
  const phone = await renderApp({ notifications });
  await pressButton(/^Notifications/);
  return phone;
}

test("counts unread notifications on the bell", async () => {
  await renderApp({ notifications: [createNotification(), createNotification({ isRead: true })] });

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
});

test("opens a limit alert's subject and marks it as read", async () => {
  const { api } = await openInbox(createNotification());

  await pressButton(/R\$ 20,00 over in October Ana Ribeiro · today/);

  expect(await screen.findByRole("tab", { name: "Limits" })).toBeSelected();
  expect(api.state.notifications[0].isRead).toBe(true);
});

test("opens a client's released plan", async () => {
  const plan = createPlan();
  const notification = createNotification({
    type: "plan_released",
    month: "2026-09",
    subjectId: plan.id,
  });
  await renderClientApp({ plans: [plan], notifications: [notification] });
  await pressButton(/^Notifications/);

  await pressButton(/^Your September plan is ready$/);

  expect(await screen.findByText("September plan")).toBeOnTheScreen();
});

test("marks all as read", async () => {
  const { api } = await openInbox(createNotification(), createNotification());

  await pressButton("Mark all as read");

  expect(api.state.notifications).toMatchObject([{ isRead: true }, { isRead: true }]);
});

test("marks one as unread", async () => {
  await openInbox(createNotification({ isRead: true }));
  await pressButton("Options for Food limit exceeded");

  await pressButton(/Mark as unread/);

  expect(await screen.findByLabelText("Unread")).toBeOnTheScreen();
});

test("deletes one after a confirmation", async () => {
  await openInbox(createNotification());
  await pressButton("Options for Food limit exceeded");
  await pressButton(/Delete notification/);

  await pressButton("Delete notification");

  expect(await screen.findByText("No notifications")).toBeOnTheScreen();
});

test("lists a type that this version of the app lacks", async () => {
  await openInbox(createNotification({ type: "added_later" }));

  expect(await screen.findByText("New activity")).toBeOnTheScreen();
});
