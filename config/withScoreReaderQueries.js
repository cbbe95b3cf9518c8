const { withAndroidManifest } = require("expo/config-plugins");

/** Since Android 11, an app sees another one only if its manifest names that package. */
module.exports = function withScoreReaderQueries(config, { packageNames }) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const packages = packageNames.map((name) => ({ $: { "android:name": name } }));
    manifest.queries = [{ ...manifest.queries?.[0], package: packages }];
    return modConfig;
  });
};
