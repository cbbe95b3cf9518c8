import { useTranslation } from "react-i18next";

import { showSaveError } from "../../components/feedback/showSaveError";
import { showToast } from "../../components/feedback/showToast";
import { Avatar } from "../../components/icons/Avatar";
import { SelectSheet } from "../../components/sheets/SelectSheet";
import { useLanguage } from "../../hooks/useLanguage";
import { getTextComparator } from "../../models/collation";
import type { Group } from "../../models/group";
import { useUpdateStudentLinksMutation } from "../../store/studentsApi";
import { joinDetails } from "../../translations/joinDetails";

interface AddToGroupSheetProps {
  studentIds: string[];
  groups: Group[];
  onClose: () => void;
  onAdded?: () => void;
}

export function AddToGroupSheet({ studentIds, groups, onClose, onAdded }: AddToGroupSheetProps) {
  const { t } = useTranslation();
  const compareText = getTextComparator(useLanguage());
  const [updateStudentLinks] = useUpdateStudentLinksMutation();
  const options = groups
    .map(({ id, name, subject, level }) => ({
      value: id,
      label: name,
      description: joinDetails(subject, level),
      leading: <Avatar id={id} />,
    }))
    .sort((left, right) => compareText(left.label, right.label));

  function addToGroup(groupId: string) {
    const name = groups.find((group) => group.id === groupId)?.name;
    updateStudentLinks([{ type: "group", id: groupId, addedIds: studentIds }])
      .unwrap()
      .then(() => {
        showToast(t("students.done.addedToGroup", { name }));
        onAdded?.();
      }, showSaveError);
  }

  return (
    <SelectSheet
      title={t("students.addToGroup")}
      options={options}
      value={null}
      onSelect={addToGroup}
      onClose={onClose}
    />
  );
}
