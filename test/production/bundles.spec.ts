import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { BUILD_DIRECTORY } from "../e2e/support/paths";

const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|bench|server)\/|^\/src\/.*\.test\./;

/** Lists the modules of every chunk of `platform`, as paths from the repository root. */
function listBundledModules(platform: string): string[] {
  const directory = path.join(BUILD_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".js"))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, `${fileName}.map`), "utf8");
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

for (const platform of ["web", "ios", "android"]) {
  test(`the ${platform} bundle contains no development or test module`, () => {
    const modulePaths = listBundledModules(platform);

    expect(modulePaths).toContain("/src/App.tsx");
    expect(modulePaths.filter((name) => DEVELOPMENT_MODULE_PATTERN.test(name))).toEqual([]);
  });
}
