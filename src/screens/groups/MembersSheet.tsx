import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showSaveError } from "../../components/feedback/showSaveError";
import type { Group } from "../../models/group";
import { useSaveGroupMutation } from "../../store/groupsApi";
import { StudentPickerSheet } from "../students/picker/StudentPickerSheet";

/** Saves the members when it closes. */
export function MembersSheet({ group, onClose }: { group: Group; onClose: () => void }) {
  const { t } = useTranslation();
  const [saveGroup] = useSaveGroupMutation();
  const [original] = useState(group);
  const [studentIds, setStudentIds] = useState(group.studentIds);

  function saveMembers() {
    saveGroup({ original, edited: { ...original, studentIds }, shouldMoveActivities: false })
      .unwrap()
      .catch(showSaveError);
    onClose();
  }

  return (
    <StudentPickerSheet
      title={t("groups.members")}
      selectedIds={studentIds}
      onChange={setStudentIds}
      onClose={saveMembers}
    />
  );
}
