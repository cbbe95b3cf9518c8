import { defineConfig } from "vitest/config";

export default defineConfig({
  // The stand-in API is outside this package; it must run without the app's node_modules.
  resolve: { dedupe: ["express"] },
  oxc: { tsconfig: false },
  test: {
    include: ["test/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
