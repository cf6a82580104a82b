import { expect, vi } from "vitest";
import {
  createTestLimit,
  listNotifications,
  registerPushToken,
} from "../../../test/coachingFactories.ts";
import {
  createTestEducator,
  createTestTransaction,
  signInClient,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { DAY_MS } from "../../utils/dates.ts";
import { listPushTokens } from "./pushTokens.ts";

/** Returns the path of the educator's new notification. */
async function exceedLimit(client, categoryKey = "food") {
  const { categoryId } = await createTestLimit(client, 1000, categoryKey);
  await createTestTransaction(client, { categoryId });
  return `/notifications/${(await listNotifications(client.educator))[0].id}`;
}

async function getUnreadCount(user) {
  return (await user.get("/notifications")).body.unreadCount;
}

test("returns one notification by its id", async ({ educator, client }) => {
  const path = await exceedLimit(client, "food");
  await exceedLimit(client, "health");

  expect((await educator.get(path)).body).toMatchObject({
    type: "limit_exceeded",
    category: { key: "food" },
  });
});

test("marks one notification as read", async ({ educator, client }) => {
  const path = await exceedLimit(client, "food");
  await exceedLimit(client, "health");

  await educator.patch(path, { isRead: true });

  expect((await educator.get("/notifications")).body).toMatchObject({
    items: [{ isRead: false }, { isRead: true }],
    unreadCount: 1,
  });
});

test("marks all notifications as read for one recipient only", async ({ educator, client }) => {
  const clientUser = await signInClient(client);
  await exceedLimit(client);

  await educator.post("/notifications/read");

  expect([await getUnreadCount(educator), await getUnreadCount(clientUser)]).toEqual([0, 1]);
});

test("deletes a notification", async ({ educator, client }) => {
  await educator.delete(await exceedLimit(client));

  expect(await listNotifications(educator)).toEqual([]);
});

test.for(["get", "patch", "delete"])(
  "answers 404 to %s of another user's notification",
  async (method, { app, client }) => {
    const path = await exceedLimit(client);
    const otherEducator = await createTestEducator(app);

    expect((await otherEducator[method](path, { isRead: true })).status).toBe(404);
  },
);

test("pushes to each recipient's device, with no amount in the text", async ({
  app,
  educator,
  client,
}) => {
  await registerPushToken(educator, "educator-phone");
  await registerPushToken(await signInClient(client), "client-phone");
  await exceedLimit(client);

  await app.runJobs();

  const { sentMessages } = app.context.pushSender;
  expect(Object.fromEntries(sentMessages.map(({ token, body }) => [token, body]))).toEqual({
    "educator-phone": "Ana Teste went over the Food limit.",
    "client-phone": "You went over your Food limit.",
  });
});

test("sends no push after sign-out", async ({ app, educator, client }) => {
  await registerPushToken(educator, "phone");
  await exceedLimit(client);
  await educator.delete("/sessions/current");

  await app.runJobs();

  expect(app.context.pushSender.sentMessages).toEqual([]);
});

test("ignores the token of an expired session", async ({ app, educator }) => {
  await registerPushToken(educator, "phone");

  app.context.clock.advanceTime(365 * DAY_MS);

  expect(await listPushTokens(app.context, educator.id)).toEqual([]);
});

test("moves a token to the user who signs in on the device", async ({ app, educator }) => {
  await registerPushToken(educator, "phone");

  await registerPushToken(await createTestEducator(app), "phone");

  expect(await listPushTokens(app.context, educator.id)).toEqual([]);
});

test("replaces a session's earlier token", async ({ app, educator }) => {
  await registerPushToken(educator, "first");

  await registerPushToken(educator, "second");

  expect(await listPushTokens(app.context, educator.id)).toEqual([
    { token: "second", platform: "ios" },
  ]);
});

test("drops a token that the sender reports as invalid", async ({ app, educator, client }) => {
  await registerPushToken(educator, "phone");
  app.context.pushSender.invalidTokens.add("phone");
  await exceedLimit(client);

  await app.runJobs();

  expect(await listPushTokens(app.context, educator.id)).toEqual([]);
});

test("retries a push after a gateway failure", async ({ app, educator, client }) => {
  await registerPushToken(educator, "phone");
  vi.spyOn(app.context.pushSender, "sendMessages").mockRejectedValueOnce(new Error("timeout"));
  await exceedLimit(client);
  await app.runJobs();

  await app.skipJobDelays();
  await app.runJobs();

  expect(app.context.pushSender.sentMessages).toHaveLength(1);
});

test("stores notifications when push is not configured", async ({ app, educator, client }) => {
  app.context.pushSender = null;

  await exceedLimit(client);

  expect(await getUnreadCount(educator)).toBe(1);
});
