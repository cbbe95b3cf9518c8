import { buildTestActivity, buildTestStudent } from "../../test/support/recordBuilders";
import { countAttendance, type Participant } from "./attendance";
import { sectionByInstrument } from "./participantSections";
import { type Attendance, buildParticipation } from "./participation";

function buildParticipant(instrument: string, attendance: Attendance): Participant {
  const student = buildTestStudent({ instrument });
  const participation = buildParticipation(buildTestActivity({}), student.id);
  return { student, participation: { ...participation, attendance } };
}

test("3 violins with one absent and 2 cellos are 2 of 3, 2 of 2 and 4 of 5", () => {
  const participants = [
    buildParticipant("Violin", "present"),
    buildParticipant("violin", "late"),
    buildParticipant("Violin", "absent"),
    buildParticipant("Cello", "present"),
    buildParticipant("Cello", "present"),
  ];

  const totals = sectionByInstrument(participants, "en").map(
    (section) => `${section.instrument} ${section.attendedCount} of ${section.participants.length}`,
  );

  expect(totals).toEqual(["Cello 2 of 2", "Violin 2 of 3"]);
  expect(countAttendance(participants)).toEqual({ present: 3, late: 1, absent: 1 });
});
