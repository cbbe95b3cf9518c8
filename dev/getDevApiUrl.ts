import Constants from "expo-constants";

const DEV_SERVER_PORT = 4000;

/** The development server runs on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_SERVER_PORT}`;
}
