import { difference } from "es-toolkit";

import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
} from "../../../../test/support/recordBuilders";
import { ENTITY_SCHEMAS } from "../../../models/entities";
import { buildParticipation } from "../../../models/participation";
import type { RecordData } from "../../../models/recordChange";
import type { LostValue, ReplacedEdit } from "../../../models/sync/replacedEdit";
import { getFormatter } from "../../../translations/formatter";
import { compareValues, describeEditedRecord } from "./describeReplacedEdit";
import { describeField, HIDDEN_FIELDS } from "./describeValue";

const slot = buildTestSlot({ room: "Hall" });
const student = buildTestStudent();
const activity = buildTestActivity({ studentId: student.id });
const participation = buildParticipation(activity, student.id);
const context = {
  formatter: getFormatter("en", "GB"),
  referencedData: { [student.id]: student, [activity.id]: activity },
};

function buildEdit(type: string, data: RecordData, lostValue: LostValue): ReplacedEdit {
  return { id: "edit", recordId: "record", replacedAt: 0, type, data, lostValue };
}

test("every field that an edit can replace has a label", () => {
  const fields = Object.values(ENTITY_SCHEMAS).flatMap((schema) => Object.keys(schema.shape));

  const unlabeledFields = difference(fields, HIDDEN_FIELDS).filter(
    (field) => describeField(field) === field,
  );

  expect(unlabeledFields).toEqual([]);
});

test("an attendance edit names the student, the class and both values", () => {
  const edit = buildEdit("participation", participation, {
    kind: "fields",
    values: { attendance: "late" },
  });

  expect(describeEditedRecord(edit, context)).toEqual({
    title: "Lucía Ferrer",
    subtitle: "Class · Mon 11 Jan, 17:00",
  });
  expect(compareValues(edit, participation, context)).toEqual([
    { label: "Attendance", replacedText: "Late", currentText: "Present" },
  ]);
});

test("members are shown by name", () => {
  const edit = buildEdit("group", {}, { kind: "fields", values: { studentIds: [student.id] } });

  expect(compareValues(edit, { studentIds: [] }, context)).toEqual([
    { label: "Students", replacedText: "Lucía Ferrer", currentText: "" },
  ]);
});

test("a slot is shown as its day, time, duration and room", () => {
  const edit = buildEdit("student", student, {
    kind: "item",
    listField: "classSlots",
    item: slot,
    fields: ["room"],
  });

  expect(compareValues(edit, student, context)).toMatchObject([
    { replacedText: "Monday · 17:00 · 60 min · Hall" },
  ]);
});
