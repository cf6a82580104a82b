import { Platform } from "react-native";

let activityCount = 0;

/** Wraps a picker, browser or share sheet that the app opens, so that returning from it does not lock the app. */
export async function runExternalActivity<Result>(
  activity: () => Promise<Result>,
): Promise<Result> {
  activityCount++;
  try {
    return await activity();
  } finally {
    activityCount--;
  }
}

/** Always false on iOS, which presents them inside the app: there, "background" means that the user left. */
export function isExternalActivityOpen(): boolean {
  return Platform.OS !== "ios" && activityCount > 0;
}
