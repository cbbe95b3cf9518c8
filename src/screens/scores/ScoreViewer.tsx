import { useState } from "react";

import { IconButton } from "../../components/buttons/IconButton";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { LoadingState } from "../../components/states/LoadingState";
import { QueryContent } from "../../components/states/QueryContent";
import type { PdfError } from "../../interfaces/PdfView";
import type { Piece } from "../../models/piece";
import type { ScoreSource } from "../../services/scores/scoreSource";
import { useGetScorePageQuery } from "../../store/repertoireApi";
import { ScoreDownloadProgress } from "./ScoreDownloadProgress";
import { ScorePages } from "./ScorePages";
import { ScoreProblem } from "./ScoreProblem";
import { useScoreActions } from "./useScoreActions";
import { useScoreDownload } from "./useScoreDownload";

interface ScoreViewerProps {
  piece: Piece;
  source: ScoreSource;
  onRetry: () => void;
}

export function ScoreViewer({ piece, source, onRetry }: ScoreViewerProps) {
  const download = useScoreDownload(source);
  const pageQuery = useGetScorePageQuery(source.id);
  const { readerActions, shareAction } = useScoreActions(piece, source);
  const [pdfError, setPdfError] = useState<PdfError | null>(null);
  const hasFile = download.status === "ready" && pdfError !== "missing";

  function renderContent() {
    if (download.status === "checking") return <LoadingState />;
    if (download.status === "downloading") {
      return <ScoreDownloadProgress fraction={download.fraction} />;
    }
    const problem = download.status === "ready" ? pdfError : download.status;
    if (problem) {
      return (
        <ScoreProblem
          problem={problem === "missing" ? "notFound" : problem}
          pieceId={piece.id}
          link={source.link}
          onRetry={onRetry}
        />
      );
    }
    return (
      <QueryContent query={pageQuery}>
        {(pageNumber) => (
          <ScorePages source={source} initialPageNumber={pageNumber} onError={setPdfError} />
        )}
      </QueryContent>
    );
  }

  return (
    <DetailScreen
      title={piece.title}
      isScrollable={!hasFile || pdfError !== null}
      actions={
        hasFile &&
        [...readerActions, shareAction].map(({ label, icon, onPress }) => (
          <IconButton key={label} label={label} icon={icon} onPress={onPress} />
        ))
      }
    >
      {renderContent()}
    </DetailScreen>
  );
}
