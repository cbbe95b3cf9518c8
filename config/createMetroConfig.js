const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.dirname(__dirname);

/** Builds the Metro configuration of an Expo project: the repository root or `dev/`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite runs as WebAssembly in the browser.
  config.resolver.assetExts.push("wasm");
  config.watchFolders = [REPOSITORY_ROOT];
  // The default leaves a core free, which is half of a small CI machine.
  config.maxWorkers = availableParallelism();
  // Babel inlines this variable, so a cached module could carry an earlier build's address.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";
  // A module is evaluated on first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, "global.css"),
    configPath: path.join(REPOSITORY_ROOT, "tailwind.config.js"),
    // The default of 14 would make every size on a phone smaller than in the browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
