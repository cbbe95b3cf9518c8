import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { useFormatter } from "../../../hooks/useFormatter";
import type { RepertoireEntry } from "../../../models/repertoire";
import { joinDetails } from "../../../translations/joinDetails";
import { describeStart } from "./describeAssignment";
import { StatusBadge } from "./StatusBadge";
import { StatusButton } from "./StatusButton";

/** A group's piece on a student's page is read-only: its status belongs to the whole group. */
export function RepertoireRows({ entries }: { entries: RepertoireEntry[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <CardList>
      {entries.map(({ assignment, piece, groupName }) => (
        <ListRow
          key={assignment.id}
          title={piece.title}
          subtitle={joinDetails(
            piece.composer,
            groupName ?? describeStart(t, formatter, assignment),
          )}
          trailing={groupName !== null && <StatusBadge status={assignment.status} />}
          actions={
            groupName === null && <StatusButton assignment={assignment} name={piece.title} />
          }
          onPress={
            piece.isDeleted
              ? undefined
              : () => navigation.navigate("PieceDetail", { pieceId: piece.id })
          }
        />
      ))}
    </CardList>
  );
}
