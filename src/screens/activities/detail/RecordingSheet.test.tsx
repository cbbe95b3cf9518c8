import { fireEvent, screen } from "@testing-library/react-native";

import { buildTestActivity, buildTestStudent } from "../../../../test/support/recordBuilders";
import { renderApp } from "../../../../test/support/renderApp";

test("a recording is added on the page of a completed recital", async () => {
  const student = buildTestStudent();
  const recital = buildTestActivity({
    type: "recital",
    studentId: student.id,
    start: "2027-01-11T12:00",
    status: "completed",
  });
  const app = await renderApp({ records: { student: [student], activity: [recital] } });
  await app.press(/Lucía Ferrer/);

  await app.press("Add recording");
  fireEvent.changeText(screen.getByLabelText("Recording link"), "https://example.org/recital");
  await app.press("Save");

  expect(await screen.findByRole("link", { name: /Open recording/ })).toBeOnTheScreen();
});
