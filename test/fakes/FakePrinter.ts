import type { FileStore } from "../../src/interfaces/FileStore";
import type { PaperSize, Printer } from "../../src/interfaces/Printer";
import { createTemporaryPath } from "../../src/platform/common/fileNames";

/** The "PDF" that it creates contains the HTML, so a test can read what was shared. */
export class FakePrinter implements Printer {
  readonly documents: { html: string; paperSize: PaperSize }[] = [];

  constructor(private readonly files: FileStore) {}

  print = async (html: string, paperSize: PaperSize) => {
    this.documents.push({ html, paperSize });
  };

  createPdf = async (html: string, paperSize: PaperSize) => {
    await this.print(html, paperSize);
    const path = createTemporaryPath();
    await this.files.write(path, Buffer.from(html));
    return path;
  };
}
