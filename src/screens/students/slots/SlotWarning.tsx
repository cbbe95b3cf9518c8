import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../../components/feedback/Banner";
import { useFormatter } from "../../../hooks/useFormatter";
import { useToday } from "../../../hooks/useNow";
import { slotSchema } from "../../../models/slot";
import { findOverlaps, hasSlotEnded, type TimetableEntry } from "../../../models/timetable";
import type { SlotFormValues, SlotListName } from "./slotFormValues";

const MAX_LISTED_OVERLAPS = 3;

interface SlotWarningProps {
  name: SlotListName;
  index: number;
  timetable: TimetableEntry[];
}

/** Says when the slot has ended or overlaps another. Neither prevents saving. */
export function SlotWarning({ name, index, timetable }: SlotWarningProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const today = useToday();
  const slots = useWatch<SlotFormValues, SlotListName>({ name }).map(
    (values) => slotSchema.safeParse(values).data,
  );
  const slot = slots[index];
  if (!slot) return null;
  if (hasSlotEnded(slot, today))
    return (
      <View className="px-2.5 pb-2.5">
        <Banner tone="neutral" message={t("students.slot.ended")} />
      </View>
    );

  const siblings = slots.flatMap((sibling) =>
    sibling && !hasSlotEnded(sibling, today)
      ? [{ slot: sibling, ownerName: t("students.slot.sibling") }]
      : [],
  );
  const overlaps = findOverlaps(slot, [...siblings, ...timetable]);
  if (overlaps.length === 0) return null;
  const names = overlaps
    .slice(0, MAX_LISTED_OVERLAPS)
    .map(
      ({ ownerName, slot: { startTime, durationMin } }) =>
        `${ownerName} (${formatTimeRange(startTime, durationMin)})`,
    );
  if (overlaps.length > names.length) {
    names.push(t("students.moreCount", { count: overlaps.length - names.length }));
  }
  return (
    <View className="px-2.5 pb-2.5">
      <Banner
        icon="warning-amber"
        message={t("students.slot.overlap", { names: names.join(", ") })}
      />
    </View>
  );
}
