import type { PDFPageProxy } from "pdfjs-dist";

// The largest canvas that Safari draws.
const MAX_CANVAS_PIXEL_COUNT = 4096 * 4096;

/** Draws `page` as large as fits in `bounds` (CSS pixels), times `zoom`. */
export async function renderPdfPage(
  page: PDFPageProxy,
  bounds: { width: number; height: number },
  zoom: number,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  signal.throwIfAborted();
  const { width, height } = page.getViewport({ scale: 1 });
  const cssScale = Math.min(bounds.width / width, bounds.height / height) * zoom;
  const maxScale = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height));
  const viewport = page.getViewport({ scale: Math.min(cssScale * devicePixelRatio, maxScale) });

  const canvas = document.createElement("canvas");
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = `${Math.floor(width * cssScale)}px`;
  canvas.style.height = `${Math.floor(height * cssScale)}px`;
  canvas.style.margin = "auto";
  canvas.style.flex = "none";

  const task = page.render({ canvas, viewport });
  signal.addEventListener("abort", () => task.cancel());
  await task.promise;
  signal.throwIfAborted();
  return canvas;
}
