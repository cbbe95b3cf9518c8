import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createConnectivity } from "./createConnectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectChanges(states: [isConnected: boolean, isInternetReachable: boolean | null][]) {
  const changes: boolean[] = [];
  createConnectivity("https://api.example").subscribe((isOnline) => changes.push(isOnline));
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  for (const [isConnected, isInternetReachable] of states) {
    listener?.({ isConnected, isInternetReachable } as NetInfoState);
  }
  return changes;
}

test("reachability is checked against the app's own server on every platform", () => {
  createConnectivity("https://api.example");
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://api.example/health",
      useNativeReachability: false,
    }),
  );
});

test("the app is not offline while the first check runs", () => {
  expect(collectChanges([[true, null]])).toEqual([]);
});

test("a lost link is offline before any check ends", () => {
  expect(collectChanges([[false, null]])).toEqual([false]);
});

test("a new link counts as online only once the server answers", () => {
  expect(
    collectChanges([
      [false, false],
      [true, null],
      [true, false],
      [true, true],
    ]),
  ).toEqual([false, true]);
});
