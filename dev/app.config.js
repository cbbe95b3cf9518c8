const { cloneDeepWith } = require("es-toolkit");

const { expo: releaseConfig } = require("../app.json");

// The release's configuration, with its relative paths resolved from this directory.
const config = cloneDeepWith(releaseConfig, (value) =>
  typeof value === "string" && value.startsWith("./") ? `.${value}` : undefined,
);

// Expo resolves the favicon from the working directory instead.
module.exports = { ...config, web: { favicon: require.resolve("../assets/favicon.png") } };
