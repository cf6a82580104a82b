export const PUSH_PLATFORMS = ["ios", "android"] as const;

export interface PushMessage {
  /** The device's APNs or FCM token. */
  token: string;
  platform: (typeof PUSH_PLATFORMS)[number];
  title: string;
  body: string;
  /** What the app needs to open the subject. */
  data: Record<string, string | null>;
}

export interface PushResult {
  /** Tokens that will never be delivered to again. */
  invalidTokens: string[];
}

export interface PushSender {
  /** Throws when nothing was delivered and a retry may succeed. */
  sendMessages(messages: PushMessage[]): Promise<PushResult>;
}
