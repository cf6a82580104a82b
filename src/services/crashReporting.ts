import * as Sentry from "@sentry/react-native";

/** Keeps error types and stack traces. Messages, breadcrumbs and requests can hold names and amounts. */
export function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    message: undefined,
    breadcrumbs: undefined,
    request: undefined,
    user: undefined,
    extra: undefined,
    exception: {
      values: event.exception?.values?.map((exception) => ({ ...exception, value: undefined })),
    },
  };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removePersonalData });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
