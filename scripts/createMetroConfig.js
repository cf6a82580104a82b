const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const REPOSITORY_ROOT = path.dirname(__dirname);
const IGNORED_DIRECTORIES = ["server", "screenshots", "test-results", "dist"];

function createDirectoryPattern(directoryName) {
  const prefix = path.join(REPOSITORY_ROOT, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, "\\$&")}`);
}

/** Returns Expo's default configuration, without the directories that hold no app code. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    config.resolver.blockList,
    IGNORED_DIRECTORIES.map(createDirectoryPattern),
  ].flat();
  return config;
}

module.exports = { createMetroConfig };
