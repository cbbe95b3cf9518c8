const { cloneDeepWith } = require("es-toolkit");

const { expo: releaseConfig } = require("../app.json");

// The release's configuration, with its relative paths resolved from this directory.
module.exports = cloneDeepWith(releaseConfig, (value) =>
  typeof value === "string" && value.startsWith("./") ? `.${value}` : undefined,
);
