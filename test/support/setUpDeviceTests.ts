import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

import { TEST_NOW } from "./clock";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout, so FlashList is given sizes. Its own jestSetup.js cannot be used: in 2.0.2 it
// replaces FlashList with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// Jest runs CommonJS, which has no dynamic import.
jest.mock("../../src/components/charts/loadPlots", () => ({
  loadPlots: async () => jest.requireActual<object>("../../src/components/charts/plots"),
}));

setUpTests();
// With an empty cache, Jest compiles React Native modules while a query waits.
configure({ asyncUtilTimeout: 60_000 });

// Only Date is replaced, and it keeps running. Timers stay real, so that I/O is not outrun.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(TEST_NOW),
    advanceTimers: true,
    doNotFake: [
      "cancelAnimationFrame",
      "cancelIdleCallback",
      "clearImmediate",
      "clearInterval",
      "clearTimeout",
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "requestAnimationFrame",
      "requestIdleCallback",
      "setImmediate",
      "setInterval",
      "setTimeout",
    ],
  });
});

afterEach(() => jest.useRealTimers());

// SQLite reads and screen transitions finish on their own, outside `act`, as they do on a device.
// Tests wait for them with `findBy` queries, so React need not warn about each one.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React Navigation's stack triggers this warning on import, once in every test file.
const printWarning = console.warn;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith("InteractionManager has been deprecated")) printWarning(...args);
};
