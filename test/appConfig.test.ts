import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { LANGUAGES } from "../src/models/deviceSettings";

const REPOSITORY_ROOT = path.dirname(__dirname);
const CONFIGURATION_PATHS = [
  "app.json",
  "package.json",
  "assets",
  "config",
  "dev/app.config.js",
  "dev/package.json",
];
const INFO_PLIST = "ios/Ledgerline/Info.plist";
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const USAGE_DESCRIPTION_KEYS = [
  "NSCalendarsFullAccessUsageDescription",
  "NSCalendarsUsageDescription",
  "NSFaceIDUsageDescription",
];

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, match = ""]) => match).sort();
}

function readPlistArray(key: string): string[] {
  const arrayPattern = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "s");
  const items = arrayPattern.exec(readProjectFile(INFO_PLIST))?.[1] ?? "";
  return findMatches(items, /<string>(.*?)<\/string>/g);
}

/** Runs from the repository root, as the npm scripts do. */
function runPrebuild(relativeProjectPath: string): void {
  const cliPath = require.resolve("expo/bin/cli");
  execFileSync(process.execPath, [cliPath, "prebuild", "--no-install", relativeProjectPath], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "ledgerline-prebuild-"));
  for (const name of CONFIGURATION_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runPrebuild(".");
  runPrebuild("dev");
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test("iOS asks for the calendar and Face ID and nothing else", () => {
  const keys = findMatches(readProjectFile(INFO_PLIST), /<key>(\w+UsageDescription)<\/key>/g);
  expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
});

test.each(LANGUAGES)("iOS explains each permission in the language %s", (language) => {
  const strings = readProjectFile(`ios/Ledgerline/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(findMatches(strings, /(\w+)"? = "Ledgerline .+";/g)).toEqual(USAGE_DESCRIPTION_KEYS);
});

test("iOS needs no push entitlement, since reminders are local", () => {
  expect(readProjectFile("ios/Ledgerline/Ledgerline.entitlements")).not.toContain(
    "aps-environment",
  );
});

test("an iPhone stays in portrait and an iPad rotates", () => {
  expect(readPlistArray("UISupportedInterfaceOrientations")).toEqual([
    "UIInterfaceOrientationPortrait",
  ]);
  expect(readPlistArray("UISupportedInterfaceOrientations~ipad")).toHaveLength(4);
});

test("the app's Android manifest requests only what its features use", () => {
  const requested = findMatches(
    readProjectFile(ANDROID_MANIFEST),
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  expect(requested).toEqual([
    "INTERNET",
    "READ_CALENDAR",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_CALENDAR",
  ]);
});

test("Android removes the storage and overlay permissions that libraries add", () => {
  const removed = findMatches(
    readProjectFile(ANDROID_MANIFEST),
    /android\.permission\.(\w+)"[^>]*tools:node="remove"/g,
  );
  expect(removed).toEqual([
    "DOWNLOAD_WITHOUT_NOTIFICATION",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("both systems let the app detect a score reader", () => {
  expect(readPlistArray("LSApplicationQueriesSchemes")).toEqual(["forscore"]);
  expect(readProjectFile(ANDROID_MANIFEST)).toContain(
    '<package android:name="com.zubersoft.mobilesheetspro"/>',
  );
});

test("the development build has the release's native settings", () => {
  expect(readProjectFile(`dev/${INFO_PLIST}`)).toBe(readProjectFile(INFO_PLIST));
  expect(readProjectFile(`dev/${ANDROID_MANIFEST}`)).toBe(readProjectFile(ANDROID_MANIFEST));
});

test("preparing the development build leaves its package.json unchanged", () => {
  const expectedContent = readFileSync(path.join(REPOSITORY_ROOT, "dev/package.json"), "utf8");
  expect(readProjectFile("dev/package.json")).toBe(expectedContent);
});
