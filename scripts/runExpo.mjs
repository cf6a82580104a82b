// Runs the Expo CLI in offline mode, in which it needs no account and no internet access.
process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";
const { createRequire } = await import("node:module");
createRequire(import.meta.url)("expo/bin/cli");
