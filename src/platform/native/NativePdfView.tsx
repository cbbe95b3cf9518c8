import { useEffect, useMemo, useRef, useState } from "react";
import { Platform } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";

import { MAX_PDF_ZOOM, type PdfViewProps } from "../../interfaces/PdfView";
import { resolveFile } from "./nativeFileStore";

const STYLE = { flex: 1, backgroundColor: "transparent" };
const FIT_WHOLE_PAGE = 2;

export function NativePdfView(props: PdfViewProps) {
  const { path, pageNumber, zoom = 1, onLoad, onPageChange, onError } = props;
  const file = useMemo(() => resolveFile(path), [path]);
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the document when `page` changes, so it jumps through `setPage`. iOS needs the
  // prop, since it returns to `page` whenever another prop changes.
  const isAndroid = Platform.OS === "android";
  const [initialPageNumber] = useState(pageNumber);
  const visiblePageNumber = useRef(pageNumber);

  useEffect(() => {
    if (isAndroid && pageNumber !== visiblePageNumber.current) pdfRef.current?.setPage(pageNumber);
  }, [isAndroid, pageNumber]);

  function handlePageChange(nextPageNumber: number) {
    visiblePageNumber.current = nextPageNumber;
    onPageChange(nextPageNumber);
  }

  function handleError(error: Error) {
    if (!file.exists) onError("missing");
    else onError(error.message.includes("Password required") ? "password" : "damaged");
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri: file.uri }}
      page={isAndroid ? initialPageNumber : pageNumber}
      scale={zoom}
      maxScale={MAX_PDF_ZOOM}
      fitPolicy={FIT_WHOLE_PAGE}
      horizontal
      enablePaging
      trustAllCerts={false}
      style={STYLE}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={handlePageChange}
      onError={handleError}
    />
  );
}
