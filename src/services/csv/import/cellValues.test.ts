import { buildCsvPreview } from "../../../../dev/buildCsvPreview";

function previewFile(content: string) {
  return buildCsvPreview(Buffer.from(content), "students", "en");
}

test.each([
  "Student;Surname\nAna María;Sanz Gil",
  "Full name;Surname\nAna María Sanz Gil;Sanz Gil",
  "Full name;Surname\nAna María Sanz;Sanz Gil",
  "Full name;Surname\nAna María Sánz Gil;Sanz Gil",
  "Full name;First name\nAna María Sanz Gil;Ana María",
  "Full name;First name\nAna Sanz Gil;Ana María",
  "Full name;First name\nSanz Gil, Ana María;Ana María",
])("no part of the name is lost or repeated in %j", (content) => {
  expect(previewFile(content).students).toMatchObject([
    { firstName: "Ana María", lastName: "Sanz Gil" },
  ]);
});

test.each(["Student;First name\nGil;Ana", "Student;Surname\nAna;Gil"])(
  "a one-word full name supplies the missing part in %j",
  (content) => {
    expect(previewFile(content).students).toMatchObject([{ firstName: "Ana", lastName: "Gil" }]);
  },
);

test("a first name that equals the surname is imported", () => {
  expect(previewFile("Student;Surname\nMartín;Martín").students).toMatchObject([
    { firstName: "Martín", lastName: "Martín" },
  ]);
});

test("a guardian's surname is not repeated when its column has a second one", () => {
  expect(previewFile("Name;Mother;Mother's surname\nAna;Eva Gil;Gil Paz").students).toMatchObject([
    { guardians: [{ name: "Eva Gil Paz" }] },
  ]);
});

test.each(["Eva", "Eva Gil"])("a guardian named %j has the surname of its column once", (name) => {
  expect(previewFile(`Name;Mother;Mother's surname\nAna;${name};Gil`).students).toMatchObject([
    { guardians: [{ name: "Eva Gil" }] },
  ]);
});

test("n/a in one phone column does not hide the number in the next", () => {
  expect(previewFile("Name;Phone;Mobile\nAna;n/a;0600 11").students).toMatchObject([
    { phone: "0600 11" },
  ]);
});

test("n/a as a guardian's phone adds no guardian", () => {
  expect(previewFile("Name;Father's phone\nAna;n/a").students).not.toHaveProperty([0, "guardians"]);
});

test.each(["lundi 17h-17h45, jeudi 9h", "Mo 17:00–17:45 Uhr, Do 9.00 Uhr"])(
  "the schedule %j is read",
  (schedule) => {
    const { students } = buildCsvPreview(
      Buffer.from(`Name;Schedule\nAna;${schedule}`),
      "students",
      "de",
    );
    expect(students).toMatchObject([
      {
        classSlots: [
          { weekday: 1, startTime: "17:00", durationMin: 45 },
          { weekday: 4, startTime: "09:00" },
        ],
      },
    ]);
  },
);
