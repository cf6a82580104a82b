const APP_ID = process.env.APP_ID ?? "br.com.prumo.app";
const API_URL = process.env.API_URL;

// Both systems verify links only over HTTPS on the default port. The server's /.well-known files name the app.
const linkHost = API_URL?.match(/^https:\/\/([^/:]+)\/*$/)?.[1];
const bookingIntentFilter = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: [{ scheme: "https", host: linkHost, pathPrefix: "/book/" }],
};

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Prumo",
  slug: "prumo",
  scheme: "prumo",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./assets/permissions/en.json", "pt-BR": "./assets/permissions/pt-BR.json" },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    infoPlist: {
      ...require("./assets/permissions/en.json").ios,
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    intentFilters: linkHost && [bookingIntentFilter],
    allowBackup: false,
    // expo-screen-capture declares it to detect screenshots, and Google Play restricts it.
    blockedPermissions: ["android.permission.READ_MEDIA_IMAGES"],
    // Android's push tokens come from Firebase. Without this file, push is unavailable.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#00696b",
    },
  },
  plugins: [
    "expo-font",
    "expo-local-authentication",
    "expo-localization",
    "expo-secure-store",
    "expo-web-browser",
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#00696b" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 112,
        backgroundColor: "#edf2f1",
        dark: { backgroundColor: "#0f1414" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: API_URL, sentryDsn: process.env.SENTRY_DSN },
};
