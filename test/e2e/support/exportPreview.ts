import { execFileSync } from "node:child_process";
import { existsSync, writeFileSync } from "node:fs";
import path from "node:path";

import { hashSources } from "./hashSources";
import { OUTPUT_DIRECTORY, REPOSITORY_ROOT } from "./paths";

const BUNDLE_SOURCES = [
  "src",
  "dev",
  "assets",
  "config",
  "test/fakes",
  "app.json",
  "babel.config.js",
  "global.css",
  "package-lock.json",
  "tailwind.config.js",
];

/** Exports `dev/` for the web, unless its sources are unchanged. Returns the export's directory. */
export function exportPreview({ isMinified }: { isMinified: boolean }): string {
  const exportDirectory = path.join(OUTPUT_DIRECTORY, isMinified ? "preview-minified" : "preview");
  const markerPath = path.join(exportDirectory, `${hashSources(BUNDLE_SOURCES)}.sources`);
  if (existsSync(markerPath)) return exportDirectory;

  // The CLI would read the project directory as the value of a preceding flag.
  const options = ["--platform", "web", "--output-dir", exportDirectory];
  if (!isMinified) options.unshift("--no-minify");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options, "dev"], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  writeFileSync(markerPath, "");
  return exportDirectory;
}
