import type { PDFDocumentProxy } from "pdfjs-dist";
import { useEffect, useEffectEvent, useState } from "react";

import type { FilePath } from "../../interfaces/FileStore";
import type { PdfError, PdfViewProps } from "../../interfaces/PdfView";
import { findBlob } from "./blobStore";

async function openDocument(path: FilePath): Promise<PDFDocumentProxy | PdfError> {
  try {
    const blob = await findBlob(path);
    if (!blob) return "missing";
    const { loadPdfDocument } = await import("./loadPdfDocument");
    return await loadPdfDocument(await blob.arrayBuffer());
  } catch (error) {
    return error instanceof Error && error.name === "PasswordException" ? "password" : "damaged";
  }
}

/** Null until the file at `path` has loaded. */
export function usePdfDocument({ path, onLoad, onError }: PdfViewProps): PDFDocumentProxy | null {
  const [loaded, setLoaded] = useState<{ path: FilePath; pdf: PDFDocumentProxy } | null>(null);

  const handleResult = useEffectEvent((result: PDFDocumentProxy | PdfError) => {
    if (typeof result === "string") return onError(result);
    setLoaded({ path, pdf: result });
    onLoad(result.numPages);
  });

  useEffect(() => {
    let isCurrent = true;
    const opening = openDocument(path);
    void opening.then((result) => isCurrent && handleResult(result));
    return () => {
      isCurrent = false;
      void opening.then((result) => (typeof result === "string" ? undefined : result.destroy()));
    };
  }, [path]);

  return loaded?.path === path ? loaded.pdf : null;
}
