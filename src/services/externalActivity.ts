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

export function isExternalActivityOpen(): boolean {
  return activityCount > 0;
}
