import { remapColumn } from "./importFields";
import { recognizeHeaders } from "./recognizeHeaders";

test.each([
  ["given_name,familyName,D.O.B.,Mobile no.", "firstName,lastName,birthDate,phone"],
  ["Nombre,Primer apellido,Segundo apellido,F. Nac.", "firstName,lastName,lastName,birthDate"],
  ["NOM,Prénom de l’élève,Née le,Courriel", "lastName,firstName,birthDate,email"],
  ["Name,Vorname,Geb.-Datum,Hauptfach", "lastName,firstName,birthDate,instrument"],
  ["Cognome,Nome,Nato/a il,Cellulare", "lastName,firstName,birthDate,phone"],
  ["Student no.,Student,Teacher", ",fullName,"],
  ["Schüler/-in,Mutter,Telefon (Mutter)", "fullName,fullName/1,phone/1"],
  ["Name,Parent/Guardian,Relationship,Parent 2 email", "fullName,fullName/1,relation/1,email/2"],
  ["Nombre primer tutor,Primer apellido segundo tutor,DNI tutor", "fullName/1,lastName/2,"],
  ["Nom responsable,Prénom responsable", "lastName/1,firstName/1"],
])("the student headers %s map to %s", (headers, expected) => {
  expect(recognizeHeaders(headers.split(","), "students").join()).toBe(expected);
});

test("the number of a piece is not its title", () => {
  expect(recognizeHeaders(["Piece no.", "Werk", "Autor"], "pieces")).toEqual([
    null,
    "title",
    "composer",
  ]);
});

test("choosing a column for a single-valued field releases the previous one", () => {
  expect(remapColumn(["birthDate", null], 1, "birthDate")).toEqual([null, "birthDate"]);
});
