import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useNow, useToday } from "./useNow";

test("today changes at midnight", () => {
  jest.useFakeTimers({ now: new Date("2027-01-11T23:59:30") });
  const { result } = renderHook(useToday);
  act(() => jest.advanceTimersByTime(30_000));
  expect(result.current).toBe("2027-01-12");
});

test("the time catches up on return to the foreground", () => {
  const { result } = renderHook(useNow);
  jest.setSystemTime(new Date("2027-01-12T08:15:00"));
  const [, notifyStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  act(() => notifyStateChange?.("active"));
  expect(result.current).toBe("2027-01-12T08:15");
});
