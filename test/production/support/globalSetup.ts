import { execSync } from "node:child_process";

import { BUILD_DIRECTORY, REPOSITORY_ROOT } from "../../e2e/support/paths";
import { servePreview } from "../../e2e/support/servePreview";

export default function buildAndServe() {
  if (!process.env.SKIP_BUILD) {
    execSync("npm run build", {
      cwd: REPOSITORY_ROOT,
      // The empty variable selects the address in app.json, which the fixtures redirect.
      env: { ...process.env, EXPO_PUBLIC_API_URL: "", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    });
  }
  return servePreview(BUILD_DIRECTORY);
}
