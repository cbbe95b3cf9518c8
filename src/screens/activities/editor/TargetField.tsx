import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { FieldError } from "../../../components/fields/FieldError";
import { IconTile } from "../../../components/icons/IconTile";
import { TargetAvatar } from "../../../components/icons/TargetAvatar";
import { ListRow } from "../../../components/lists/ListRow";
import { useFormatter } from "../../../hooks/useFormatter";
import { useToday } from "../../../hooks/useNow";
import type { Activity } from "../../../models/activity";
import { compareSlots } from "../../../models/slot";
import { getTargetName, getTargetSlots, type Target } from "../../../models/target";
import { describeFieldError } from "../../../translations/describeError";
import { joinDetails } from "../../../translations/joinDetails";
import { describeTarget } from "../describeActivity";
import { TargetPickerSheet } from "./TargetPickerSheet";

interface TargetFieldProps {
  control: Control<Activity>;
  target: Target | null;
  /** Omit when the target cannot change. */
  onChange?: (target: Target) => void;
}

export function TargetField({ control, target, onChange }: TargetFieldProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatTime } = useFormatter();
  const today = useToday();
  const { fieldState } = useController({ control, name: "studentId" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const timetable = (target ? getTargetSlots(target) : [])
    .filter(({ validUntil }) => validUntil === null || validUntil >= today)
    .sort(compareSlots)
    .map((slot) => `${formatWeekday(slot.weekday)}, ${formatTime(slot.startTime)}`);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View>
      <ListRow
        title={target ? getTargetName(target) : t("activities.chooseTarget")}
        titleColor={target ? "text" : "action"}
        subtitle={target ? joinDetails(...timetable) || describeTarget(t, target) : undefined}
        leading={
          target ? <TargetAvatar target={target} /> : <IconTile icon="person-add" tone="action" />
        }
        hasChevron={onChange !== undefined}
        onPress={onChange && openPicker}
      />
      {fieldState.error && (
        <View className="px-3.5 pb-2.5">
          <FieldError message={describeFieldError(fieldState.error)} />
        </View>
      )}
      {isPickerOpen && onChange && (
        <TargetPickerSheet
          target={target}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
