import { randomBytes } from "@noble/hashes/utils.js";
import ical from "ical-generator";

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  randomUUID: () => "0f8fad5b-d9cb-469f-a165-70867728950e",
}));

beforeAll(() => {
  Reflect.deleteProperty(globalThis, "crypto");
  jest.requireActual("./cryptoPolyfill");
});

test("random bytes come from the device", () => {
  expect(randomBytes(2)).toEqual(Uint8Array.of(7, 7));
});

test("a calendar file can be written in a runtime without crypto", () => {
  const calendar = ical({ events: [{ start: new Date(0) }] });
  expect(calendar.toString()).toContain("UID:0f8fad5b-d9cb-469f-a165-70867728950e");
});
