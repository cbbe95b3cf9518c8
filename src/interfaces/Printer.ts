import type { FilePath } from "./FileStore";

export type PaperSize = "A4" | "Letter";

/**
 * The printer sets the paper size and margins, so `html` needs no `@page` rule, and provides the
 * font families Inter (weights 400 and 600) and Fraunces (600).
 */
export interface Printer {
  /** Opens the system's print dialog, which can also save a PDF. */
  print(html: string, paperSize: PaperSize): Promise<void>;
  /** Writes a PDF into the temporary directory. Null in a browser, which can only `print`. */
  createPdf: ((html: string, paperSize: PaperSize) => Promise<FilePath>) | null;
}
