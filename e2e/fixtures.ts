import { test as baseTest } from "@playwright/test";
import { SERVER_URL } from "./addresses";
import { createEducator } from "./serverSetup";

export { expect } from "@playwright/test";

/** `educator` is a new account with no clients, so tests share no data. An uncaught page error fails the test. */
export const test = baseTest.extend({
  hasBiometrics: [false, { option: true }],
  fontScale: [1, { option: true }],
  context: async ({ context, hasBiometrics, fontScale }, provide) => {
    const pageErrors: Error[] = [];
    context.on("weberror", (webError) => pageErrors.push(webError.error()));
    const devSettings = {
      "dev.apiUrl": SERVER_URL,
      "dev.biometrics": hasBiometrics ? "available" : "unavailable",
      "dev.fontScale": fontScale,
    };
    await context.addInitScript(
      (settings) => location.protocol === "http:" && Object.assign(localStorage, settings),
      devSettings,
    );
    await provide(context);
    if (pageErrors.length > 0) throw pageErrors[0];
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  educator: async ({}, provide) => provide(await createEducator()),
});
