import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { AppText } from "../../../components/text/AppText";
import { buildTemplate } from "../../../services/csv/import/buildTemplate";
import type { ImportEntity } from "../../../services/csv/import/importFields";
import { useShareCsv } from "../useShareCsv";
import { ExampleSheet } from "./ExampleSheet";

interface ChooseFileStepProps {
  entity: ImportEntity;
  isReading: boolean;
  onPick: () => void;
}

export function ChooseFileStep({ entity, isReading, onPick }: ChooseFileStepProps) {
  const { t } = useTranslation();
  const { shareCsv } = useShareCsv();

  return (
    <DetailScreen
      isNarrow
      title={t(`csv.importTitle.${entity}`)}
      footer={
        <>
          <Button
            icon="upload-file"
            label={t("csv.chooseFile")}
            isLoading={isReading}
            onPress={onPick}
          />
          <Button
            variant="text"
            label={t("csv.shareTemplate")}
            onPress={() => shareCsv("template", () => buildTemplate(entity, t))}
          />
        </>
      }
    >
      <View className="grow items-center justify-center px-3 py-4">
        <ExampleSheet entity={entity} />
        <AppText role="heading" variant="figure" className="mt-7 text-center">
          {t(`csv.intro.${entity}`)}
        </AppText>
        <AppText color="textMuted" className="mt-2 max-w-[340px] text-center">
          {t("csv.introHint")}
        </AppText>
      </View>
    </DetailScreen>
  );
}
