import { chooseCsvFile } from "../e2e/support/chooseCsvFile";
import { test } from "./support/fixtures";

const CLASS_LIST = `Strings department, class list
No.;Student;Date of birth;Instrument;Form;Mother;Mother's phone
1;Amelia Hartwell;04/02/2014;Violin;7B;Claire Hartwell;07700 900201
2;Bruno Castellanos;03/09/2013;Cello;8A;Marta Ibáñez;+34 600 000 202
3;;05/05/2015;Oboe;6C;;
4;Maximiliane Charlotte von Lindern-Falkenberg;12/11/2013;;8A;;
5;Hana Nováková;02/06/2015;Violin;6C;;
6;Amelia Hartwell;04/02/2014;Violin;7B;;
7;Idris Okafor;last spring;Viola;9A;;`;

test("import students", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "import-export" });
  await capture("import and export");
  await app.press(app.t("csv.importTitle.students"));
  await capture("choose file");
  await chooseCsvFile(app, app.t("csv.chooseFile"), "Strings 2026-27.csv", CLASS_LIST);
  await app.waitForText(app.t("csv.columns.title"));
  await capture("columns");
  await app.press(/^Form,/);
  await capture("column picker");
  await app.press(app.t("csv.fields.level"), "radio");
  await app.press(app.t("common.continue"));
  await capture("date question");
  await app.press(app.t("csv.preview.dateOrder.DMY"), "radio");
  await capture("preview");
  await app.page.getByText(app.t("csv.preview.defaultsHint")).scrollIntoViewIfNeeded();
  await capture("preview options");
  await app.press(app.t("csv.preview.start", { count: 7 }));
  await app.waitForText(app.t("csv.result.imported.students", { count: 4 }));
  await capture("result with skipped rows");
});

test("refusals and a clean import of pieces", async ({ app, capture }) => {
  await app.open({ records: {}, path: "import-export" });
  await capture("nothing to export");
  await app.press(app.t("csv.importTitle.pieces"));
  await chooseCsvFile(app, app.t("csv.chooseFile"), "a.csv", Buffer.from("Élégie", "latin1"));
  await app.waitForText(app.t("csv.refusal.invalidUtf8.title"));
  await capture("not utf-8");
  await chooseCsvFile(
    app,
    app.t("csv.chooseAnotherFile"),
    "b.csv",
    "Utwór;Komponist\nÉlégie;Fauré",
  );
  await app.waitForText(app.t("csv.refusal.noHeader.title"));
  await capture("no header");
  await app.press(app.t("csv.acceptHeader"));
  await capture("required column");
  await app.press(/^Utwór,/);
  await app.press(app.t("csv.fields.title"), "radio");
  await app.press(app.t("common.continue"));
  await app.press(app.t("csv.preview.start", { count: 1 }));
  await app.waitForText(app.t("csv.result.nothingSkipped"));
  await capture("result");
});
