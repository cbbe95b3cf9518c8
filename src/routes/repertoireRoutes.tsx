import { PieceDetailScreen } from "../screens/repertoire/detail/PieceDetailScreen";
import { PieceFormScreen } from "../screens/repertoire/form/PieceFormScreen";
import { ScoreViewerScreen } from "../screens/scores/ScoreViewerScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type RepertoireParamList = {
  PieceDetail: { pieceId: string };
  PieceForm: { pieceId?: string } | undefined;
  /** Opens the attached PDF, or `link` if it is one of the piece's links. */
  ScoreViewer: { pieceId: string; link?: string };
};

export const repertoireRoutes: FeatureRoutes<RepertoireParamList> = {
  PieceDetail: { component: PieceDetailScreen, path: "repertoire/:pieceId" },
  PieceForm: { component: PieceFormScreen, path: "repertoire/edit", isForm: true },
  ScoreViewer: { component: ScoreViewerScreen, path: "repertoire/:pieceId/score" },
};
