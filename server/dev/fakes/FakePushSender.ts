import type { PushMessage, PushResult, PushSender } from "../../src/providers/push/PushSender.ts";

export class FakePushSender implements PushSender {
  readonly sentMessages: PushMessage[] = [];
  /** Tokens of devices that uninstalled the app. */
  readonly invalidTokens = new Set<string>();

  async sendMessages(messages: PushMessage[]): Promise<PushResult> {
    this.sentMessages.push(...messages.filter(({ token }) => !this.invalidTokens.has(token)));
    const tokens = messages.map(({ token }) => token);
    return { invalidTokens: tokens.filter((token) => this.invalidTokens.has(token)) };
  }
}
