import type { FeatureRoutes } from "./featureRoutes";

export type RepertoireParamList = {
  PieceDetail: { pieceId: string };
  PieceForm: { pieceId?: string } | undefined;
};

export const repertoireRoutes: FeatureRoutes<RepertoireParamList> = {};
