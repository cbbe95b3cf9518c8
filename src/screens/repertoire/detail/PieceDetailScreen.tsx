import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { PieceDetail } from "./PieceDetail";

export function PieceDetailScreen({ route }: ScreenProps<"PieceDetail">) {
  return <PieceDetail key={route.params.pieceId} pieceId={route.params.pieceId} />;
}
