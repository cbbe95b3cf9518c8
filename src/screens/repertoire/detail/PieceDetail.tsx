import { useNavigation } from "@react-navigation/native";

import { DeferredContent } from "../../../components/layout/DeferredContent";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { usePiece } from "../../../store/repertoireApi";
import { DeletePieceAction } from "./DeletePieceAction";
import { PieceActivitiesSection } from "./PieceActivitiesSection";
import { PieceAssignmentsSection } from "./PieceAssignmentsSection";
import { PieceHeader } from "./PieceHeader";
import { PieceLinksSection } from "./PieceLinksSection";
import { PieceScoreSection } from "./PieceScoreSection";

export function PieceDetail({ pieceId }: { pieceId: string }) {
  const navigation = useNavigation();
  const isEditable = !useCourse().archived;
  const query = usePiece(pieceId);
  const editPiece = () => navigation.navigate("PieceForm", { pieceId });

  return (
    <DetailScreen isNarrow onEdit={query.data && isEditable ? editPiece : undefined}>
      <QueryContent query={query}>
        {(piece) => (
          <>
            <PieceHeader piece={piece} />
            <PieceScoreSection piece={piece} />
            <PieceAssignmentsSection piece={piece} />
            <PieceLinksSection piece={piece} />
            <DeferredContent>
              <PieceActivitiesSection pieceId={pieceId} />
              <DeletePieceAction piece={piece} />
            </DeferredContent>
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
