import type { FilePath } from "./FileStore";

export const MAX_PDF_ZOOM = 4;

export type PdfError = "missing" | "damaged" | "password";

/** Fills its parent and pages horizontally. A PDF link is downloaded to a file first. */
export interface PdfViewProps {
  path: FilePath;
  /** One-based. Changing it jumps to that page. */
  pageNumber: number;
  /** 1 fits the page. Pinching zooms as well. */
  zoom?: number;
  onLoad: (pageCount: number) => void;
  /** The user turned to another page. */
  onPageChange: (pageNumber: number) => void;
  /** The user pinched, in a viewer that leaves `zoom` to its parent. A native one keeps its own. */
  onZoomChange?: (zoom: number) => void;
  onError: (error: PdfError) => void;
}
