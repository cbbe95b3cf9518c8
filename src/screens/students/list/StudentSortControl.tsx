import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { SegmentedControl } from "../../../components/inputs/SegmentedControl";
import { useDeviceSettings, useUpdateDeviceSettingsMutation } from "../../../store/settingsApi";

const SORTS = ["name", "level", "schedule"] as const;

export function StudentSortControl() {
  const { t } = useTranslation();
  const [updateDeviceSettings] = useUpdateDeviceSettingsMutation();
  return (
    <SegmentedControl
      label={t("common.sortBy")}
      options={SORTS.map((value) => ({ value, label: t(`common.${value}`) }))}
      value={useDeviceSettings().studentSort}
      onChange={(studentSort) =>
        updateDeviceSettings({ studentSort }).unwrap().catch(showSaveError)
      }
    />
  );
}
