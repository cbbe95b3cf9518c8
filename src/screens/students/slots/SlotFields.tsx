import type { ReactNode } from "react";
import { Controller, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeField } from "../../../components/fields/DateTimeField";
import { NumberField } from "../../../components/fields/NumberField";
import { SuggestionField } from "../../../components/fields/SuggestionField";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { useSuggestions } from "../useSuggestions";
import type { SlotFormValues, SlotListName } from "./slotFormValues";
import { WeekdayPicker } from "./WeekdayPicker";

interface SlotFieldsProps {
  path: `${SlotListName}.${number}`;
  /** Shown under the time. */
  warning: ReactNode;
  onRemove: () => void;
}

export function SlotFields({ path, warning, onRemove }: SlotFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<SlotFormValues>();
  const roomSuggestions = useSuggestions("room");
  return (
    <CardList>
      <Controller
        control={control}
        name={`${path}.weekday`}
        render={({ field }) => <WeekdayPicker value={field.value} onChange={field.onChange} />}
      />
      <View>
        <DateTimeField
          control={control}
          name={`${path}.startTime`}
          mode="time"
          icon="schedule"
          label={t("common.time")}
        />
        {warning}
      </View>
      <NumberField
        control={control}
        name={`${path}.durationMin`}
        isInteger
        icon="timelapse"
        label={t("common.duration")}
        unit={t("common.minuteUnit")}
      />
      <SuggestionField
        control={control}
        name={`${path}.room`}
        icon="meeting-room"
        label={t("common.room")}
        placeholder={t("common.notSet")}
        suggestions={roomSuggestions}
      />
      <DateTimeField
        control={control}
        name={`${path}.validUntil`}
        mode="date"
        isClearable
        icon="event-busy"
        label={t("students.slot.until")}
      />
      <ActionRow
        isDestructive
        icon="remove-circle-outline"
        label={t("students.slot.remove")}
        onPress={onRemove}
      />
    </CardList>
  );
}
