import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import type { TestRecords } from "../../../test/support/createTestNotebook";
import { renderApp } from "../../../test/support/renderApp";
import { WORKED_NOTEBOOK } from "../../../test/support/workedNotebook";

async function openStatistics(records: TestRecords, fontScale = 1) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const app = await renderApp({ records });
  await app.openTab("More");
  await app.press("Statistics");
  return app;
}

test("choosing a group limits the charts and their text alternatives to it", async () => {
  const app = await openStatistics(WORKED_NOTEBOOK);
  expect(
    await screen.findByRole("img", { name: "Attendance. Oct: 80%; Dec: 100%; Jan: 100%" }),
  ).toBeOnTheScreen();

  await app.press("Piano Trio", "radio");

  expect(
    await screen.findByRole("img", { name: "Attendance. Oct: 83%; Dec: 100%" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("89%")).toBeOnTheScreen();
});

test.each([
  [/^Grades/, "2"],
  [/^Attendance/, "80%"],
])("the chart %s labels its values in the drawing", async (name, expectedLabel) => {
  await openStatistics(WORKED_NOTEBOOK);
  const chart = await screen.findByRole("img", { name });

  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 330 } } });

  // SVG text is a `content` prop, which text queries do not match.
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByProps({ content: expectedLabel }).length).toBeGreaterThan(0),
  );
});

test("a chart too narrow for its columns lists its values as rows", async () => {
  await openStatistics(WORKED_NOTEBOOK);
  const chart = await screen.findByRole("img", { name: /^Attendance/ });

  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 60 } } });

  expect(await screen.findByText("80%")).toBeOnTheScreen();
});

test("with large text a chart lists its values as rows", async () => {
  await openStatistics(WORKED_NOTEBOOK, 2);

  expect(await screen.findByText("80%")).toBeOnTheScreen();
});

test("in an empty course each of the ten charts says Not enough data", async () => {
  await openStatistics({});
  await screen.findByText("Space usage");

  expect(screen.getAllByText("Not enough data")).toHaveLength(10);
});
