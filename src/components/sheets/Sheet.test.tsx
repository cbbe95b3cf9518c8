import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { Modal, RefreshControl } from "react-native";

import "../../translations/i18n";
import { Button } from "../buttons/Button";
import { hideToast, showToast } from "../feedback/showToast";
import { ToastHost } from "../feedback/ToastHost";
import { RefreshControlContext } from "../layout/refreshControlContext";
import { SelectSheet } from "./SelectSheet";
import { Sheet } from "./Sheet";

function SheetHost({ isOpen }: { isOpen: boolean }) {
  return (
    <>
      <ToastHost />
      {isOpen && (
        <Sheet title="Grades" onClose={jest.fn()}>
          {null}
        </Sheet>
      )}
    </>
  );
}

test("a sheet's Modal does not animate, so iOS can present the next one at once", () => {
  render(<SheetHost isOpen />);
  expect(screen.UNSAFE_getByType(Modal).props).toMatchObject({ animationType: "none" });
});

test("a dismissed sheet closes after its exit animation", async () => {
  const onClose = jest.fn();
  render(
    <Sheet title="Grades" onClose={onClose}>
      {null}
    </Sheet>,
  );

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).not.toHaveBeenCalled();
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test("a dismissed sheet ignores taps while it slides out", () => {
  const onPress = jest.fn();
  render(
    <Sheet title="Delete this student?" onClose={jest.fn()}>
      <Button label="Delete" onPress={onPress} />
    </Sheet>,
  );

  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));

  expect(onPress).not.toHaveBeenCalled();
});

test("a toast shows above an open sheet", () => {
  render(<SheetHost isOpen />);
  act(() => showToast("Could not save"));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Could not save")).toBeOnTheScreen();
});

test("a toast stays when its sheet closes", () => {
  render(<SheetHost isOpen />);
  act(() => showToast("Moved"));
  screen.rerender(<SheetHost isOpen={false} />);
  expect(screen.getByText("Moved")).toBeOnTheScreen();
});

test("a hidden toast does not return when its sheet closes", () => {
  render(<SheetHost isOpen />);
  act(() => showToast("Moved"));
  act(() => hideToast());
  screen.rerender(<SheetHost isOpen={false} />);
  expect(screen.queryByText("Moved")).toBeNull();
});

test("a picker's list does not inherit the screen's pull to sync", async () => {
  render(
    <RefreshControlContext value={<RefreshControl refreshing={false} />}>
      <SelectSheet
        title="Group"
        options={[]}
        value={null}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />
    </RefreshControlContext>,
  );
  await screen.findByLabelText("Search");
  expect(screen.UNSAFE_queryByType(RefreshControl)).toBeNull();
});
