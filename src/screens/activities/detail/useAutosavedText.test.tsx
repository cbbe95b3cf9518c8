import { act, renderHook } from "@testing-library/react-native";

import { useAutosavedText } from "./useAutosavedText";

test("an edit that syncs while the field has focus shows once the field loses it", () => {
  const { result, rerender } = renderHook(
    ({ storedText }: { storedText: string }) =>
      useAutosavedText({
        storedText,
        onSave: () => new Promise(() => undefined),
        validateText: () => undefined,
      }),
    { initialProps: { storedText: "" } },
  );
  act(() => result.current.inputProps.onFocus());
  act(() => result.current.inputProps.onChangeText("Scales"));
  rerender({ storedText: "Scales" });

  rerender({ storedText: "Scales and arpeggios" });
  expect(result.current.inputProps.value).toBe("Scales");

  act(() => result.current.inputProps.onBlur());
  expect(result.current.inputProps.value).toBe("Scales and arpeggios");
});
