import type { AppDriver } from "./AppDriver";

/** Presses the button `buttonName` and answers the file dialog that it opens with a CSV file. */
export async function chooseCsvFile(
  app: AppDriver,
  buttonName: string,
  fileName: string,
  content: string | Buffer,
) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.press(buttonName),
  ]);
  await fileChooser.setFiles({
    name: fileName,
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}
