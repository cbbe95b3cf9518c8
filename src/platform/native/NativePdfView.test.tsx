import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativePdfView } from "./NativePdfView";

const mockSetPage = jest.fn();

jest.mock("react-native-pdf", () => {
  const { useImperativeHandle } = jest.requireActual<typeof import("react")>("react");
  return function Pdf({ ref }: { ref: React.Ref<unknown> }) {
    useImperativeHandle(ref, () => ({ setPage: mockSetPage }));
    return null;
  };
});
jest.mock("./nativeFileStore", () => ({
  resolveFile: (path: string) => ({ uri: `file:///${path}`, exists: path === "scores/a.pdf" }),
}));

const PROPS = {
  path: "scores/a.pdf",
  pageNumber: 1,
  onLoad: jest.fn(),
  onPageChange: jest.fn(),
  onError: jest.fn(),
} as const;

const getViewer = () => screen.UNSAFE_getByProps({ trustAllCerts: false });

afterEach(() => jest.clearAllMocks().restoreAllMocks());

test("on iOS the viewer is given the current page, so that zooming stays on it", () => {
  jest.replaceProperty(Platform, "OS", "ios");
  render(<NativePdfView {...PROPS} />);
  screen.rerender(<NativePdfView {...PROPS} pageNumber={7} zoom={2} />);
  expect(getViewer().props).toMatchObject({ page: 7, scale: 2 });
});

test("on Android a new page number jumps to that page", () => {
  jest.replaceProperty(Platform, "OS", "android");
  render(<NativePdfView {...PROPS} />);
  screen.rerender(<NativePdfView {...PROPS} pageNumber={7} />);
  expect(mockSetPage.mock.calls).toEqual([[7]]);
});

test("on Android the page that the user swiped to is not set again", () => {
  jest.replaceProperty(Platform, "OS", "android");
  render(<NativePdfView {...PROPS} />);
  fireEvent(getViewer(), "pageChanged", 2);
  screen.rerender(<NativePdfView {...PROPS} pageNumber={2} />);
  expect(PROPS.onPageChange).toHaveBeenCalledWith(2);
  expect(mockSetPage).not.toHaveBeenCalled();
});

test.each([
  ["scores/a.pdf", "Password required or incorrect password.", "password"],
  ["scores/a.pdf", "Load pdf failed.", "damaged"],
  ["scores/b.pdf", "Load pdf failed.", "missing"],
] as const)("%s failing with '%s' is reported as %s", (path, message, expectedError) => {
  render(<NativePdfView {...PROPS} path={path} />);
  fireEvent(getViewer(), "error", new Error(message));
  expect(PROPS.onError).toHaveBeenCalledWith(expectedError);
});
