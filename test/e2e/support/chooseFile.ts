import type { AppDriver } from "./AppDriver";

/** Presses the button `buttonName` and answers the file dialog that it opens. */
export async function chooseFile(
  app: AppDriver,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.press(buttonName),
  ]);
  await fileChooser.setFiles(file);
}
