import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { Badge } from "../../../components/chips/Badge";
import { showSaveError } from "../../../components/feedback/showSaveError";
import { showToast } from "../../../components/feedback/showToast";
import { AppText } from "../../../components/text/AppText";
import type { ReplacedEditDetails } from "../../../database/sync/replacedEditDetails";
import { useFormatter } from "../../../hooks/useFormatter";
import type { ReplacedEdit } from "../../../models/sync/replacedEdit";
import {
  useDismissReplacedEditsMutation,
  useRestoreReplacedEditMutation,
} from "../../../store/syncApi";
import { ComparedValue } from "./ComparedValue";
import { compareValues, describeEditedRecord } from "./describeReplacedEdit";

interface ReplacedEditRowProps {
  edit: ReplacedEdit;
  details: ReplacedEditDetails;
}

export function ReplacedEditRow({ edit, details }: ReplacedEditRowProps) {
  const { t } = useTranslation();
  const context = { formatter: useFormatter(), referencedData: details.referencedData };
  const [restoreEdit] = useRestoreReplacedEditMutation();
  const [dismissEdits] = useDismissReplacedEditsMutation();
  const currentData = details.currentData[edit.recordId];
  const { title, subtitle } = describeEditedRecord(edit, context);

  return (
    <View className="gap-3 p-3.5">
      <View className="items-start gap-0.5">
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        <AppText variant="caption">{subtitle}</AppText>
        {!currentData && (
          <View className="mt-1">
            <Badge tone="danger" label={t("sync.replaced.deleted")} />
          </View>
        )}
      </View>
      {compareValues(edit, currentData, context).map((comparison) => (
        <ComparedValue key={comparison.label} {...comparison} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="neutral"
          className="grow"
          label={t("sync.dismiss")}
          onPress={() => dismissEdits([edit.id]).unwrap().catch(showSaveError)}
        />
        <Button
          variant="tonal"
          className="grow"
          label={t("sync.replaced.restore")}
          onPress={() =>
            restoreEdit(edit)
              .unwrap()
              .then(() => showToast(t("sync.replaced.restored")), showSaveError)
          }
        />
      </View>
    </View>
  );
}
