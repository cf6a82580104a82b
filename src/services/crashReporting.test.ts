import { init } from "@sentry/react-native";
import { removePersonalData, startCrashReporting } from "./crashReporting";

test.each([
  [undefined, 0],
  ["https://key@sentry.example/1", 1],
])("with the DSN %s, starts Sentry %i times", (dsn, expectedCount) => {
  startCrashReporting(dsn);

  expect(init).toHaveBeenCalledTimes(expectedCount);
});

test("keeps only the type and stack trace of an exception", () => {
  const event = {
    message: "Ana Ribeiro",
    user: { email: "ana@example.com" },
    breadcrumbs: [{ message: "GET /clients?search=Ana" }],
    exception: {
      values: [{ type: "TypeError", value: "Ana Ribeiro", stacktrace: { frames: [] } }],
    },
  };

  expect(removePersonalData(event)).toEqual({
    exception: { values: [{ type: "TypeError", stacktrace: { frames: [] } }] },
  });
});
