import { Asset } from "expo-asset";

import { FONT_SOURCES } from "../src/theme/fonts";

const DEV_SERVER_PORT = 4000;

/**
 * The development server runs on the machine that serves the bundle and its assets. Expo's
 * `hostUri` cannot name it: only Expo Go and expo-dev-client set that.
 */
export function getDevApiUrl(): string {
  const assetUrl = Asset.fromModule(FONT_SOURCES.Inter_400Regular).uri;
  const hostname = /^https?:\/\/([^:/]+)/.exec(assetUrl)?.[1] ?? "localhost";
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_SERVER_PORT}`;
}
