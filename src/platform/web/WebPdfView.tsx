import { clamp } from "es-toolkit";
import { type KeyboardEvent, useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";

import { MAX_PDF_ZOOM, type PdfViewProps } from "../../interfaces/PdfView";
import { renderPdfPage } from "./renderPdfPage";
import { usePdfDocument } from "./usePdfDocument";

// Page-turning pedals send these keys too.
const PAGE_STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  PageUp: -1,
  PageDown: 1,
};
const WHEEL_PIXELS_PER_DOUBLING = 150;

export function WebPdfView(props: PdfViewProps) {
  const { zoom = 1, onPageChange, onZoomChange, onError } = props;
  const pdf = usePdfDocument(props);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const pageCount = pdf?.numPages ?? 1;
  const pageNumber = clamp(props.pageNumber, 1, pageCount);

  const reportDamage = useEffectEvent(() => onError("damaged"));

  useEffect(() => {
    if (!pdf || bounds.width === 0 || bounds.height === 0) return;
    const controller = new AbortController();
    pdf
      .getPage(pageNumber)
      .then((page) => renderPdfPage(page, bounds, zoom, controller.signal))
      .then((canvas) => scrollerRef.current?.replaceChildren(canvas))
      .catch(() => controller.signal.aborted || reportDamage());
    return () => controller.abort();
  }, [pdf, pageNumber, bounds, zoom]);

  // A zoomed page starts at its top, wherever the previous one was scrolled to.
  useEffect(() => {
    scrollerRef.current?.scrollTo({ top: 0 });
  }, [pageNumber]);

  // A trackpad pinch arrives as a wheel event with `ctrlKey`.
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    const nextZoom = zoom * 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING);
    onZoomChange?.(clamp(nextZoom, 1, MAX_PDF_ZOOM));
  });

  useEffect(() => {
    const scroller = scrollerRef.current;
    const listener = (event: WheelEvent) => handleWheel(event);
    scroller?.focus();
    // React's own wheel listener is passive and could not stop the browser's zoom.
    scroller?.addEventListener("wheel", listener, { passive: false });
    return () => scroller?.removeEventListener("wheel", listener);
  }, []);

  function handleKeyDown(event: KeyboardEvent) {
    const step = PAGE_STEP_BY_KEY[event.key];
    const scrollsZoomedPage = zoom > 1 && event.key.startsWith("Arrow");
    if (step === undefined || scrollsZoomedPage || event.altKey || event.metaKey) return;
    event.preventDefault();
    const nextPageNumber = clamp(pageNumber + step, 1, pageCount);
    if (nextPageNumber !== pageNumber) onPageChange(nextPageNumber);
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <div
        ref={scrollerRef}
        role="document"
        aria-label="PDF"
        tabIndex={0}
        onKeyDown={handleKeyDown}
        style={{
          position: "absolute",
          inset: 0,
          display: "flex",
          overflow: "auto",
          outlineOffset: -2,
        }}
      />
    </View>
  );
}
