import { z } from "zod";
import { httpUrlSchema, parseOptionalEnvironment, type Environment } from "../../config.ts";
import type { PushMessage, PushSender } from "./PushSender.ts";

const TIMEOUT_MS = 15_000;
const PLATFORM_CODES = { ios: 1, android: 2 };
const ANDROID_CHANNEL_ID = "alerts";
/** Excludes `BadDeviceToken`, which APNs also returns when the gateway uses the wrong environment. */
const INVALID_TOKEN_PATTERN = /Unregistered|NotRegistered|Requested entity was not found/i;

const environmentSchema = z.object({
  PUSH_GATEWAY_URL: httpUrlSchema,
  PUSH_IOS_BUNDLE_ID: z.string(),
});

const replySchema = z.object({
  counts: z.int(),
  logs: z
    .array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string() }))
    .nullish(),
});

/** expo-notifications reads its data from `body`: an object on iOS, JSON text on Android. */
function createPayload({ platform, title, body, data }: PushMessage, bundleId: string): object {
  if (platform === "android") {
    return {
      priority: "high",
      data: { title, message: body, channelId: ANDROID_CHANNEL_ID, body: JSON.stringify(data) },
    };
  }
  return {
    topic: bundleId,
    push_type: "alert",
    title,
    message: body,
    sound: "default",
    data: { body: data },
  };
}

/** Returns null when `PUSH_GATEWAY_URL` is not set. gorush reports failures only with `core.sync: true`. */
export function createGorushPushSender(environment: Environment): PushSender | null {
  const variables = parseOptionalEnvironment(environmentSchema, environment);
  if (!variables) return null;
  const { PUSH_GATEWAY_URL, PUSH_IOS_BUNDLE_ID } = variables;
  return {
    async sendMessages(messages) {
      // Tokens are masked in the reply, so each one gets its own `notif_id`.
      const notifications = messages.map((message, index) => ({
        notif_id: String(index),
        platform: PLATFORM_CODES[message.platform],
        tokens: [message.token],
        ...createPayload(message, PUSH_IOS_BUNDLE_ID),
      }));
      const response = await fetch(`${PUSH_GATEWAY_URL}/api/push`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`push gateway returned status ${response.status}`);

      const { counts, logs } = replySchema.parse(await response.json());
      const failures = (logs ?? []).filter((log) => log.type === "failed-push");
      const invalidTokens = failures
        .filter((log) => INVALID_TOKEN_PATTERN.test(log.error))
        .flatMap((log) => messages[Number(log.notif_id)]?.token ?? []);
      if (counts <= failures.length && invalidTokens.length === 0) {
        throw new Error(`push gateway delivered 0 of ${messages.length} messages`);
      }
      return { invalidTokens };
    },
  };
}
