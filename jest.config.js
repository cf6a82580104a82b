const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    fakeTimers: {
      enableGlobally: true,
      now: Date.parse("2026-10-28T15:00:00Z"),
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    },
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/mockNativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/resetState.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 60_000,
  maxWorkers: 2,
};
