const path = require("node:path");
const { cloneDeepWith } = require("es-toolkit");

const { expo: releaseConfig } = require("../app.json");

// The release's configuration with absolute paths. Expo resolves a relative path from this directory
// or from the working directory, depending on the field.
module.exports = cloneDeepWith(releaseConfig, (value) =>
  typeof value === "string" && value.startsWith("./")
    ? path.join(__dirname, "..", value)
    : undefined,
);
