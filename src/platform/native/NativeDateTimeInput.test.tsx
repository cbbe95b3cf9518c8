import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { DateTimeMode } from "../../interfaces/DateTimeInput";
import { NativeDateTimeInput } from "./NativeDateTimeInput";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function openPicker(os: "ios" | "android", mode: DateTimeMode, value: string | null) {
  jest.replaceProperty(Platform, "OS", os);
  const onChange = jest.fn();
  render(<NativeDateTimeInput {...{ mode, value, onChange }} label="Start" locale="en-GB" />);
  fireEvent.press(screen.getByRole("button", { name: "Start" }));
  return onChange;
}

function confirmAndroidDialog(instant: string) {
  openDialog.mock.lastCall?.[0].onValueChange?.(EVENT, new Date(instant));
}

afterEach(() => jest.restoreAllMocks());

test("a birth date is shown as the day that was stored", () => {
  openPicker("ios", "date", "2012-03-01");
  expect(screen.getByText("1 Mar 2012")).toBeOnTheScreen();
});

test("on iOS a time that the clock change skips can still be chosen", () => {
  const onChange = openPicker("ios", "datetime", "2026-03-29T01:30");
  const wheels = screen.UNSAFE_getByProps({ display: "spinner", timeZoneName: "UTC" });
  fireEvent(wheels, "valueChange", EVENT, new Date("2026-03-29T02:30Z"));
  expect(onChange).toHaveBeenCalledWith("2026-03-29T02:30");
});

test("on iOS an empty field takes the local day that the wheels start on", () => {
  jest.spyOn(Date, "now").mockReturnValue(new Date(2027, 0, 11, 0, 30).getTime());
  expect(openPicker("ios", "date", null)).toHaveBeenCalledWith("2027-01-11");
});

test("on Android a date and time is saved once, after both dialogs", () => {
  const onChange = openPicker("android", "datetime", "2026-10-19T17:00");
  confirmAndroidDialog("2026-10-26T17:00Z");
  expect(openDialog.mock.lastCall?.[0]).toMatchObject({ mode: "time", is24Hour: true });
  confirmAndroidDialog("2026-10-26T18:15Z");
  expect(onChange.mock.calls).toEqual([["2026-10-26T18:15"]]);
});

test("on Android opening the dialog does not fill an empty field", () => {
  expect(openPicker("android", "time", null)).not.toHaveBeenCalled();
});
