import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { Section } from "../../../components/lists/Section";
import { HintCard } from "../../../components/states/HintCard";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { listCurrentEntries, listOwnCurrentEntries } from "../../../models/repertoire";
import { getTargetReference, type Target } from "../../../models/target";
import { useAssignPiecesMutation } from "../../../store/repertoireApi";
import { PiecePickerSheet } from "../picker/PiecePickerSheet";
import { RepertoireRows } from "./RepertoireRows";
import { useRepertoire } from "./useRepertoire";

interface CurrentRepertoireSectionProps {
  target: Target;
  /** Leaves out a student's groups' pieces, for a page that lists them separately. */
  isOwnOnly?: boolean;
}

export function CurrentRepertoireSection({ target, isOwnOnly }: CurrentRepertoireSectionProps) {
  const { t } = useTranslation();
  const { id: courseId, archived } = useCourse();
  const reference = getTargetReference(target);
  const query = useRepertoire(reference);
  const [assignPieces] = useAssignPiecesMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ownEntries = listOwnCurrentEntries(query.data ?? []);
  const entries = isOwnOnly ? ownEntries : listCurrentEntries(query.data ?? []);

  function closePicker(pieceIds: string[]) {
    setIsPickerOpen(false);
    assignPieces({ courseId, ...reference, pieceIds })
      .unwrap()
      .catch(showSaveError);
  }

  const assignAction = { label: t("repertoire.assign"), onPress: () => setIsPickerOpen(true) };
  return (
    <Section title={t("repertoire.inProgress")} action={archived ? undefined : assignAction}>
      <QueryContent query={query}>
        {() =>
          entries.length > 0 ? (
            <RepertoireRows entries={entries} />
          ) : (
            <HintCard message={t("repertoire.nothingInProgress")} />
          )
        }
      </QueryContent>
      {isPickerOpen && (
        <PiecePickerSheet
          title={t("repertoire.assignTitle")}
          excludedIds={ownEntries.map(({ piece }) => piece.id)}
          onClose={closePicker}
        />
      )}
    </Section>
  );
}
