import type { AppDriver } from "./AppDriver";
import { chooseFile } from "./chooseFile";

export async function chooseCsvFile(
  app: AppDriver,
  buttonName: string,
  fileName: string,
  content: string | Buffer,
) {
  await chooseFile(app, buttonName, {
    name: fileName,
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}
