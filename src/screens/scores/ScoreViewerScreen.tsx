import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useServices } from "../../hooks/useServices";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { findScoreSource } from "../../services/scores/scoreSource";
import { useGetPieceQuery } from "../../store/repertoireApi";
import { ScoreProblem } from "./ScoreProblem";
import { ScoreViewer } from "./ScoreViewer";

export function ScoreViewerScreen({ route }: ScreenProps<"ScoreViewer">) {
  const { pieceId, link } = route.params;
  const { device } = useServices();
  const query = useGetPieceQuery(pieceId);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const retry = useCallback(() => setAttemptIndex((index) => index + 1), []);
  useFocusEffect(useCallback(() => device.keepScreenAwake(), [device]));

  const piece = query.data;
  const source = piece && findScoreSource(piece, link);
  if (piece && source) {
    const key = `${source.id}/${attemptIndex}`;
    return <ScoreViewer key={key} piece={piece} source={source} onRetry={retry} />;
  }
  return (
    <DetailScreen title={piece?.title}>
      <QueryContent query={query}>
        {() => <ScoreProblem problem="notFound" pieceId={pieceId} />}
      </QueryContent>
    </DetailScreen>
  );
}
