import { useTranslation } from "react-i18next";

import { showToast } from "../../../components/feedback/showToast";
import { TextValueSheet } from "../../../components/sheets/TextValueSheet";
import { useSetStudentsLevelMutation } from "../../../store/studentsApi";
import { useSuggestions } from "../useSuggestions";

interface LevelSheetProps {
  studentIds: string[];
  onClose: () => void;
  onSaved: () => void;
}

export function LevelSheet({ studentIds, onClose, onSaved }: LevelSheetProps) {
  const { t } = useTranslation();
  const suggestions = useSuggestions("level");
  const [setStudentsLevel] = useSetStudentsLevelMutation();
  const count = studentIds.length;

  async function saveLevel(level: string) {
    await setStudentsLevel({ studentIds, level }).unwrap();
    showToast(t("students.done.levelChanged", { count }));
    onSaved();
  }

  return (
    <TextValueSheet
      title={t("students.changeLevelTitle", { count })}
      label={t("common.level")}
      suggestions={suggestions}
      onSubmit={saveLevel}
      onClose={onClose}
    />
  );
}
