const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

// Workers inherit the zone. Madrid has clock changes and is not UTC, so both kinds of date bug show.
process.env.TZ = "Europe/Madrid";

const SCRIPT_PATTERN = "\\.[jt]sx?$";

const PACKAGES_TO_TRANSFORM = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "nativewind",
  "@shopify/flash-list",
  "victory",
  "immer",
  "react-redux",
  "react-error-boundary",
  "@reduxjs",
  "@noble",
  "@scure",
  "uuid",
];

const commonOptions = {
  setupFilesAfterEnv: ["<rootDir>/test/support/clearPendingTimers.ts"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/server/"],
  modulePathIgnorePatterns: ["<rootDir>/(dist|output|ios|android)/"],
  transformIgnorePatterns: [
    `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const nodeProject = {
  ...commonOptions,
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  transform: {
    [SCRIPT_PATTERN]: [
      "babel-jest",
      { configFile: false, presets: ["babel-preset-expo"], caller: { isServer: true } },
    ],
  },
};

function createDeviceProject(platform, preset) {
  const { watchPlugins: _watchPlugins, ...projectOptions } = preset;
  const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];
  return {
    ...projectOptions,
    ...commonOptions,
    displayName: platform,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    // Axios's React Native build needs XMLHttpRequest, which cannot reach a socket in Jest.
    moduleNameMapper: { ...preset.moduleNameMapper, "^axios$": require.resolve("axios") },
    transform: {
      ...preset.transform,
      // Metro passes the same flag, so tests render the components as the app ships them.
      [SCRIPT_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
      "\\.css$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: [
      ...commonOptions.setupFilesAfterEnv,
      "<rootDir>/test/support/setUpDeviceTests.ts",
    ],
  };
}

module.exports = {
  projects: [
    nodeProject,
    createDeviceProject("ios", iosPreset),
    createDeviceProject("android", androidPreset),
  ],
  // The default leaves a core free, which is half of a small CI machine.
  maxWorkers: "100%",
  testTimeout: 300_000,
  workerIdleMemoryLimit: "1GB",
};
