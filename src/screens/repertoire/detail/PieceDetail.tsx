import { useNavigation } from "@react-navigation/native";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { useGetPieceQuery } from "../../../store/repertoireApi";
import { DeletePieceAction } from "./DeletePieceAction";
import { PieceActivitiesSection } from "./PieceActivitiesSection";
import { PieceAssignmentsSection } from "./PieceAssignmentsSection";
import { PieceHeader } from "./PieceHeader";
import { PieceLinksSection } from "./PieceLinksSection";
import { PieceScoreSection } from "./PieceScoreSection";

export function PieceDetail({ pieceId }: { pieceId: string }) {
  const navigation = useNavigation();
  const isEditable = !useCourse().archived;
  const query = useGetPieceQuery(pieceId);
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
            <PieceActivitiesSection pieceId={pieceId} />
            <DeletePieceAction piece={piece} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
