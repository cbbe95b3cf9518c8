import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../../components/chips/ChipGroup";
import { type Activity, ACTIVITY_TYPES } from "../../../models/activity";

export function TypeField({ control }: { control: Control<Activity> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "type" });
  return (
    <ChipGroup
      label={t("activities.type")}
      options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`common.activityType.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
