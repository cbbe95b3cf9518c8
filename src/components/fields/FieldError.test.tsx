import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { FieldError } from "./FieldError";

test("a screen reader announces an error once, when it appears", () => {
  render(<FieldError message={undefined} />);
  screen.rerender(<FieldError message="Enter a name" />);
  screen.rerender(<FieldError message="Enter a name" />);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ["Enter a name"],
  ]);
});
