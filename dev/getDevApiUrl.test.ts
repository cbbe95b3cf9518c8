import { getDevApiUrl } from "./getDevApiUrl";

jest.mock("expo-asset", () => ({ Asset: { fromModule: () => ({ uri: mockAssetUrl }) } }));
jest.mock("../src/theme/fonts", () => ({ FONT_SOURCES: {} }));

let mockAssetUrl: string;

test.each([
  ["a phone", "http://192.168.1.20:8081/assets/font.ttf", "http://192.168.1.20:4000"],
  ["a browser", "/assets/font.ttf", "http://localhost:4000"],
])("%s reaches the API on the machine that serves the app", (_client, assetUrl, expectedUrl) => {
  mockAssetUrl = assetUrl;
  expect(getDevApiUrl()).toBe(expectedUrl);
});
