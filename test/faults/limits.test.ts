import { activitySchema } from "../../src/models/activity";
import { MAX_TEXT_LENGTH } from "../../src/models/fields";
import { updateRecord } from "../../src/models/recordChange";
import { InvalidRecordError } from "../../src/models/recordErrors";
import { describeFieldError } from "../../src/translations/describeError";
import { applyTestChanges, createTestNotebook } from "../support/createTestNotebook";
import { LUCIA } from "../support/createTrioNotebook";
import { buildTestActivity } from "../support/recordBuilders";

// The limits of CSV files, scores and requests are tested beside the code that reads them.

const validateActivity = (fields: object) =>
  activitySchema.safeParse(buildTestActivity({ studentId: LUCIA.id, ...fields }));

test.each([
  ["a text", { tasks: "x".repeat(10_000) }, { tasks: "x".repeat(10_001) }, /10,000/],
  ["the shortest duration", { durationMin: 5 }, { durationMin: 4 }, /5 .*600/],
  ["the longest duration", { durationMin: 600 }, { durationMin: 601 }, /5 .*600/],
  ["a grade", { groupGrade: 100 }, { groupGrade: 100.1 }, /100/],
])(
  "%s is accepted at its limit, and past it the message names the limit",
  (_name, atLimit, pastLimit, expectedMessage) => {
    expect(validateActivity(atLimit).success).toBe(true);
    expect(describeFieldError(validateActivity(pastLimit).error?.issues[0])).toMatch(
      expectedMessage,
    );
  },
);

test("the write path refuses a text past the limit", async () => {
  const notebook = await createTestNotebook({ student: [LUCIA] });

  const change = updateRecord("student", LUCIA.id, { notes: "x".repeat(MAX_TEXT_LENGTH + 1) });

  await expect(applyTestChanges(notebook, change)).rejects.toThrow(InvalidRecordError);
});
