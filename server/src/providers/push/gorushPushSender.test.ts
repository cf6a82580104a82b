import { once } from "node:events";
import express from "express";
import { expect, onTestFinished, test } from "vitest";
import { createGorushPushSender } from "./gorushPushSender.ts";

const CONTENT = { title: "T", body: "M", data: { subjectId: "7" } };
const MESSAGES = [
  { ...CONTENT, token: "apns-token", platform: "ios" },
  { ...CONTENT, token: "fcm-token", platform: "android" },
];

async function startGateway(reply: object, status = 200) {
  const requestBodies = [];
  const server = express()
    .post("/api/push", express.json(), (request, response) => {
      requestBodies.push(request.body);
      response.status(status).json(reply);
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const sender = createGorushPushSender({
    PUSH_GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
    PUSH_IOS_BUNDLE_ID: "app.example",
  });
  return { sender, requestBodies };
}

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
