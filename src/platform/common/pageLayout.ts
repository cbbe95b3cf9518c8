import type { PaperSize } from "../../interfaces/Printer";

/** In points, 72 to the inch. */
export const PAGE_MARGIN = 42;

/** In points, 72 to the inch. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** The rule goes last, since anything before the doctype would switch on quirks mode. */
export function appendPageRule(html: string, paperSize: PaperSize): string {
  return `${html}<style>@page { size: ${paperSize}; margin: ${PAGE_MARGIN}pt; }</style>`;
}
