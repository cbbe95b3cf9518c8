import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../../hooks/useConfirm";
import { useCourse } from "../../hooks/useCourse";
import { showSaveError } from "../feedback/showSaveError";
import { ActionRow } from "./ActionRow";
import { CardList } from "./CardList";

interface DeleteActionProps {
  label: string;
  confirmationTitle: string;
  describeConsequences: () => string | Promise<string>;
  onDelete: () => Promise<void>;
}

/** Asks, deletes the record that the screen shows, and leaves the screen. */
export function DeleteAction({
  label,
  confirmationTitle,
  describeConsequences,
  onDelete,
}: DeleteActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: confirmationTitle,
      message: await describeConsequences(),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete();
    navigation.goBack();
  }

  if (useCourse().archived) return null;
  return (
    <CardList className="mt-3">
      <ActionRow
        isDestructive
        icon="delete-outline"
        label={label}
        onPress={() => confirmDeletion().catch(showSaveError)}
      />
    </CardList>
  );
}
