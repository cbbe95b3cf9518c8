import { fireEvent, render, screen } from "@testing-library/react-native";

import { ListCell } from "./ListCell";
import { ListRefContext } from "./listRefContext";

const LAYOUT = { x: 0, y: 0, width: 390, height: 60 };
const ONE_ROW_LIST_REF = {
  current: { getLayout: (index: number) => (index === 0 ? LAYOUT : undefined) },
};

test.each([
  ["reports the layout of a row in the list", 0, 1],
  ["drops the late layout of a row that has left the list", 1, 0],
])("a cell %s", (_name, index, expectedCallCount) => {
  const onLayout = jest.fn();
  render(
    <ListRefContext value={ONE_ROW_LIST_REF}>
      <ListCell testID="cell" index={index} onLayout={onLayout} />
    </ListRefContext>,
  );

  fireEvent(screen.getByTestId("cell"), "layout", { nativeEvent: { layout: LAYOUT } });

  expect(onLayout).toHaveBeenCalledTimes(expectedCallCount);
});
