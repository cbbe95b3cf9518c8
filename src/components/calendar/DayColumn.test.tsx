import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildTestSlot, buildTestStudent } from "../../../test/support/recordBuilders";
import { renderApp } from "../../../test/support/renderApp";

test("classes that overlap in a narrow column share a tile that names them", async () => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } });
  const lucia = buildTestStudent({ classSlots: [buildTestSlot()] });
  const noah = buildTestStudent({
    firstName: "Noah",
    lastName: "Weber",
    classSlots: [buildTestSlot({ startTime: "17:30" })],
  });
  const app = await renderApp({ records: { student: [noah, lucia] } });

  await app.openTab("Calendar");

  expect(await screen.findByRole("button", { name: /^2 more on/ })).toHaveTextContent(
    "Lucía F.Noah W.",
  );
});
