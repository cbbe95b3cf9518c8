import { useNavigation } from "@react-navigation/native";

import { DeferredContent } from "../../../components/layout/DeferredContent";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { useGetPiecesQuery } from "../../../store/repertoireApi";
import { DeletePieceAction } from "./DeletePieceAction";
import { PieceActivitiesSection } from "./PieceActivitiesSection";
import { PieceAssignmentsSection } from "./PieceAssignmentsSection";
import { PieceHeader } from "./PieceHeader";
import { PieceLinksSection } from "./PieceLinksSection";
import { PieceScoreSection } from "./PieceScoreSection";

export function PieceDetail({ pieceId }: { pieceId: string }) {
  const navigation = useNavigation();
  const isEditable = !useCourse().archived;
  const piecesQuery = useGetPiecesQuery();
  // The list has already loaded the pieces, so the first render needs no query.
  const data = piecesQuery.data && (piecesQuery.data.find(({ id }) => id === pieceId) ?? null);
  const editPiece = () => navigation.navigate("PieceForm", { pieceId });

  return (
    <DetailScreen isNarrow onEdit={data && isEditable ? editPiece : undefined}>
      <QueryContent query={{ ...piecesQuery, data }}>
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
