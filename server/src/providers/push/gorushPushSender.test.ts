import express from "express";
import { describe, expect, test } from "vitest";
import { FakePushSender } from "../../../dev/fakes/FakePushSender.ts";
import { startLoopbackServer } from "../../../test/loopbackServer.ts";
import { createGorushPushSender } from "./gorushPushSender.ts";

const CONTENT = { title: "T", body: "M", data: { subjectId: "7" } };
const MESSAGES = [
  { ...CONTENT, token: "apns-token", platform: "ios" },
  { ...CONTENT, token: "fcm-token", platform: "android" },
];

async function connectToGateway(handleRequest) {
  const origin = await startLoopbackServer(
    express().post("/api/push", express.json(), handleRequest),
  );
  return createGorushPushSender({ PUSH_GATEWAY_URL: origin, PUSH_IOS_BUNDLE_ID: "app.example" });
}

async function startGateway(reply: object, status = 200) {
  const requestBodies = [];
  const sender = await connectToGateway((request, response) => {
    requestBodies.push(request.body);
    response.status(status).json(reply);
  });
  return { sender, requestBodies };
}

async function createFakeSender(unregisteredTokens) {
  const sender = new FakePushSender();
  for (const token of unregisteredTokens) sender.invalidTokens.add(token);
  return sender;
}

function createGatewaySender(unregisteredTokens) {
  return connectToGateway(({ body: { notifications } }, response) => {
    const logs = notifications
      .filter(({ tokens }) => unregisteredTokens.includes(tokens[0]))
      .map(({ notif_id }) => ({ type: "failed-push", notif_id, error: "Unregistered" }));
    response.json({ success: "ok", counts: notifications.length, logs });
  });
}

describe.each([
  ["fake", createFakeSender],
  ["gorush", createGatewaySender],
])("PushSender contract: %s", (_, createSender) => {
  test.each([[[]], [["apns-token"]], [["apns-token", "fcm-token"]]])(
    "reports the unregistered tokens %j",
    async (invalidTokens) => {
      const sender = await createSender(invalidTokens);

      expect(await sender.sendMessages(MESSAGES)).toEqual({ invalidTokens });
    },
  );
});

test("names the variable that a partial configuration lacks", () => {
  expect(() => createGorushPushSender({ PUSH_IOS_BUNDLE_ID: "app.example" })).toThrow(
    "PUSH_GATEWAY_URL: is not set",
  );
});

test("is off without PUSH_GATEWAY_URL", () => {
  expect(createGorushPushSender({})).toBeNull();
});

test("sends each platform the payload that expo-notifications reads", async () => {
  const { sender, requestBodies } = await startGateway({ counts: 2, logs: [] });

  await sender.sendMessages(MESSAGES);

  expect(requestBodies[0].notifications).toEqual([
    {
      notif_id: "0",
      platform: 1,
      tokens: ["apns-token"],
      topic: "app.example",
      push_type: "alert",
      title: "T",
      message: "M",
      sound: "default",
      data: { body: { subjectId: "7" } },
    },
    {
      notif_id: "1",
      platform: 2,
      tokens: ["fcm-token"],
      priority: "high",
      data: { title: "T", message: "M", channelId: "alerts", body: '{"subjectId":"7"}' },
    },
  ]);
});

test.each([
  ["Requested entity was not found.", ["fcm-token"]],
  ["BadDeviceToken", []],
])("after the error %s, reports %j as invalid", async (error, expectedTokens) => {
  const { sender } = await startGateway({
    counts: 2,
    logs: [{ type: "failed-push", notif_id: "1", error }],
  });

  expect(await sender.sendMessages(MESSAGES)).toEqual({ invalidTokens: expectedTokens });
});

test("throws when the gateway drops every message", async () => {
  const { sender } = await startGateway({ counts: 0, logs: [] });

  await expect(sender.sendMessages(MESSAGES)).rejects.toThrow("delivered 0 of 2 messages");
});

test("throws on an error status", async () => {
  const { sender } = await startGateway({}, 503);

  await expect(sender.sendMessages(MESSAGES)).rejects.toThrow("status 503");
});
