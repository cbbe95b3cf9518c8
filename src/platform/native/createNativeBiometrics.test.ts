import * as LocalAuthentication from "expo-local-authentication";

import { createSystemDialogs } from "../common/createSystemDialogs";
import { createNativeBiometrics } from "./createNativeBiometrics";

jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => false,
}));

const authenticateAsync = jest.mocked(LocalAuthentication.authenticateAsync);
const systemDialogs = createSystemDialogs();
const biometrics = createNativeBiometrics(systemDialogs);

test("a sensor with nothing enrolled is not offered", async () => {
  expect(await biometrics.getEnrolledType()).toBeNull();
});

test.each([
  ["user_cancel", "cancelled"],
  ["lockout", "unavailable"],
  ["authentication_failed", "failed"],
] as const)("the error %s is reported as %s", async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await biometrics.authenticate("Unlock", "Cancel")).toBe(expectedResult);
});

test("the biometric prompt does not accept the device's passcode", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await biometrics.authenticate("Unlock", "Cancel");
  expect(authenticateAsync.mock.lastCall?.[0]?.disableDeviceFallback).toBe(true);
});

test("a prompt counts as a system dialog until it ends, also when it throws", async () => {
  authenticateAsync.mockRejectedValue(new Error("No activity"));
  const result = biometrics.authenticateDeviceOwner("Reset");
  expect(systemDialogs.isOpen()).toBe(true);
  await expect(result).rejects.toThrow("No activity");
  expect(systemDialogs.isOpen()).toBe(false);
});
