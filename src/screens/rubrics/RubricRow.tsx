import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/buttons/IconButton";
import { showSaveError } from "../../components/feedback/showSaveError";
import { MenuRow } from "../../components/lists/MenuRow";
import { useActionSheet } from "../../hooks/useActionSheet";
import { useConfirm } from "../../hooks/useConfirm";
import type { Rubric } from "../../models/rubric";
import { duplicateRubric } from "../../models/rubricEditing";
import { useDeleteRubricMutation, useSaveRubricMutation } from "../../store/rubricApi";
import { describeCriteria } from "./describeCriteria";

export function RubricRow({ rubric }: { rubric: Rubric }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const [saveRubric] = useSaveRubricMutation();
  const [deleteRubric] = useDeleteRubricMutation();
  const { id: rubricId, name } = rubric;

  function saveDuplicate() {
    const edited = duplicateRubric(rubric, t("rubrics.copyName", { name }));
    saveRubric({ original: null, edited }).unwrap().catch(showSaveError);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("rubrics.deleteTitle", { name }),
      message: t("rubrics.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRubric(rubricId).unwrap().catch(showSaveError);
  }

  function showActions() {
    showActionSheet({
      title: name,
      actions: [
        { icon: "content-copy", label: t("rubrics.duplicate"), onPress: saveDuplicate },
        {
          icon: "delete-outline",
          label: t("common.delete"),
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ],
    });
  }

  return (
    <MenuRow
      icon="rule"
      tone="warning"
      title={name}
      subtitle={describeCriteria(rubric)}
      hasChevron={false}
      actions={
        <IconButton
          icon="more-horiz"
          color="textMuted"
          label={t("rubrics.actionsFor", { name })}
          onPress={showActions}
        />
      }
      onPress={() => navigation.navigate("RubricForm", { rubricId })}
    />
  );
}
