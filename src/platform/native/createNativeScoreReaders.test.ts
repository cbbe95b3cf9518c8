import { Platform } from "react-native";

import { createNativeScoreReaders } from "./createNativeScoreReaders";

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-linking", () => ({ canOpenURL: async (url: string) => url === "forscore://" }));
jest.mock("react-native-share", () => ({
  isPackageInstalled: async (id: string) => ({ isInstalled: id.endsWith("mobilesheetspro") }),
}));

test.each([
  ["ios", "forScore"],
  ["android", "MobileSheets"],
] as const)("on %s only the installed reader, %s, is listed", async (os, name) => {
  jest.replaceProperty(Platform, "OS", os);
  const scoreReaders = createNativeScoreReaders({ shareText: jest.fn(), shareFiles: jest.fn() });
  expect(await scoreReaders.listInstalled()).toMatchObject([{ name }]);
});
