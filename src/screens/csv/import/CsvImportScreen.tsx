import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { EmptyState } from "../../../components/states/EmptyState";
import { useFormatter } from "../../../hooks/useFormatter";
import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { describeRefusal } from "../../../services/csv/import/importMessages";
import { ChooseFileStep } from "./ChooseFileStep";
import { ImportSteps } from "./ImportSteps";
import { usePickedFile } from "./usePickedFile";

export function CsvImportScreen({ route }: ScreenProps<"CsvImport">) {
  const { entity, groupId = null } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { file, refusal, isReading, pickFile, acceptHeader } = usePickedFile(entity);

  if (refusal) {
    return (
      <DetailScreen isNarrow title={t(`csv.importTitle.${entity}`)}>
        <EmptyState
          icon="error-outline"
          {...describeRefusal(refusal, formatter)}
          action={{
            label: t("csv.chooseAnotherFile"),
            isLoading: isReading,
            onPress: () => void pickFile(),
          }}
          secondaryAction={
            file ? { label: t("csv.acceptHeader"), onPress: acceptHeader } : undefined
          }
        />
      </DetailScreen>
    );
  }
  if (!file) return <ChooseFileStep entity={entity} isReading={isReading} onPick={pickFile} />;
  return (
    <ImportSteps
      key={file.path}
      file={file}
      entity={entity}
      groupId={groupId}
      onChangeFile={pickFile}
    />
  );
}
