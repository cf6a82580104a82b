/** Records what the app asks of the device, and lets a test deliver and tap pushes. */
export class FakePush {
  permission = "granted";
  /** The permission after the user answers the system's prompt. */
  promptResult = "granted";
  token = { token: "device-token", platform: "ios" };
  /** The notification whose tap starts the app. */
  launchNotificationId = null;
  sentMessages = [];
  #receiveListeners = new Set();
  #tapListeners = new Set();

  getPermission = async () => this.permission;
  requestPermission = jest.fn(async () => void (this.permission = this.promptResult));
  openSystemSettings = jest.fn(async () => {});
  register = jest.fn(async () => this.token);

  onReceive(listener) {
    this.#receiveListeners.add(listener);
    return () => void this.#receiveListeners.delete(listener);
  }

  onTap(listener) {
    this.#tapListeners.add(listener);
    if (this.launchNotificationId) listener(this.launchNotificationId);
    this.launchNotificationId = null;
    return () => void this.#tapListeners.delete(listener);
  }

  sendMessage(notificationId) {
    this.sentMessages.push({ notificationId });
    for (const listener of this.#receiveListeners) listener();
  }

  tapMessage(notificationId) {
    for (const listener of this.#tapListeners) listener(notificationId);
  }
}
