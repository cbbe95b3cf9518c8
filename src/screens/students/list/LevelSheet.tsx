import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { showToast } from "../../../components/feedback/showToast";
import { SuggestionField } from "../../../components/fields/SuggestionField";
import { CardList } from "../../../components/lists/CardList";
import { Sheet } from "../../../components/sheets/Sheet";
import { requiredTextSchema } from "../../../models/fields";
import { useSetStudentsLevelMutation } from "../../../store/studentsApi";
import { describeSaveError } from "../../../translations/describeError";
import { useSuggestions } from "../useSuggestions";

const levelFormSchema = z.object({ level: requiredTextSchema });

interface LevelSheetProps {
  studentIds: string[];
  onClose: () => void;
  onSaved: () => void;
}

export function LevelSheet({ studentIds, onClose, onSaved }: LevelSheetProps) {
  const { t } = useTranslation();
  const suggestions = useSuggestions("level");
  const [setStudentsLevel, { error, isLoading }] = useSetStudentsLevelMutation();
  const form = useForm({ resolver: zodResolver(levelFormSchema), defaultValues: { level: "" } });
  const count = studentIds.length;

  const saveLevel = form.handleSubmit(async ({ level }) => {
    const result = await setStudentsLevel({ studentIds, level });
    if (result.error) return;
    showToast(t("students.done.levelChanged", { count }));
    onSaved();
  });

  return (
    <Sheet
      title={t("students.changeLevelTitle", { count })}
      onClose={onClose}
      footer={<Button label={t("common.save")} isLoading={isLoading} onPress={saveLevel} />}
    >
      {error && <Banner tone="danger" message={describeSaveError(error)} />}
      <CardList>
        <SuggestionField
          control={form.control}
          name="level"
          label={t("common.level")}
          suggestions={suggestions}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => saveLevel()}
        />
      </CardList>
    </Sheet>
  );
}
