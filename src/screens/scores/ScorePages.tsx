import { useState } from "react";
import { View } from "react-native";

import { LoadingState } from "../../components/states/LoadingState";
import { useServices } from "../../hooks/useServices";
import type { PdfError } from "../../interfaces/PdfView";
import type { ScoreSource } from "../../services/scores/scoreSource";
import { useStoreScorePageMutation } from "../../store/repertoireApi";
import { PageControls } from "./PageControls";

interface ScorePagesProps {
  source: ScoreSource;
  initialPageNumber: number;
  onError: (error: PdfError) => void;
}

export function ScorePages({ source, initialPageNumber, onError }: ScorePagesProps) {
  const { PdfView } = useServices();
  const [storeScorePage] = useStoreScorePageMutation({ selectFromResult: () => ({}) });
  const [requestedPageNumber, setRequestedPageNumber] = useState(initialPageNumber);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [zoom, setZoom] = useState(1);
  // A linked file can have fewer pages than when it was last opened.
  const pageNumber = Math.min(requestedPageNumber, pageCount ?? Infinity);

  function showPage(nextPageNumber: number) {
    setRequestedPageNumber(nextPageNumber);
    // A failure loses only the bookmark, which is no reason to interrupt a player.
    void storeScorePage({ scoreId: source.id, pageNumber: nextPageNumber });
  }

  return (
    <>
      <View className="flex-1 bg-surface-muted">
        <PdfView
          path={source.path}
          pageNumber={pageNumber}
          zoom={zoom}
          onLoad={setPageCount}
          onPageChange={showPage}
          onZoomChange={setZoom}
          onError={onError}
        />
        {pageCount === null && (
          <View className="absolute inset-0">
            <LoadingState />
          </View>
        )}
      </View>
      <View className="min-h-[60px] justify-center">
        {pageCount !== null && (
          <PageControls
            pageNumber={pageNumber}
            pageCount={pageCount}
            zoom={zoom}
            onPageChange={showPage}
            onZoomChange={setZoom}
          />
        )}
      </View>
    </>
  );
}
