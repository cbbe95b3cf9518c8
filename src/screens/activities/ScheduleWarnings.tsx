import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/feedback/Banner";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import {
  type ActivityPlacement,
  findDuplicate,
  findOccurrenceToTakeOver,
  listOverlaps,
} from "../../models/activityPlanning";
import { findHoliday } from "../../models/course";
import { addDaysToDate, getDatePart } from "../../models/dates";
import { dateTimeSchema, durationSchema } from "../../models/fields";
import { getTargetName } from "../../models/target";
import { useGetAgendaQuery } from "../../store/agendaApi";
import { useOpenActivity } from "./useOpenActivity";

interface ScheduleWarningsProps {
  /** As typed so far: its start and duration can be invalid. */
  placement: ActivityPlacement;
  /** Only a new class takes an occurrence over. */
  isNew: boolean;
}

/** Overlaps and holidays are pointed out, but never prevent saving. */
export function ScheduleWarnings({ placement, isNew }: ScheduleWarningsProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const course = useCourse();
  const openActivity = useOpenActivity();
  const isValid =
    dateTimeSchema.safeParse(placement.start).success &&
    durationSchema.safeParse(placement.durationMin).success;
  const date = isValid ? getDatePart(placement.start) : null;
  // An activity can run past midnight, so the neighbouring days count too.
  const { currentData: agenda } = useGetAgendaQuery(
    date
      ? { courseId: course.id, startDate: addDaysToDate(date, -1), endDate: addDaysToDate(date, 1) }
      : skipToken,
  );
  if (!date || !agenda) return null;

  const holiday = findHoliday(course, date);
  const takenOver = isNew ? findOccurrenceToTakeOver(placement, agenda) : undefined;
  const [overlap, ...otherOverlaps] = listOverlaps(placement, agenda).filter(
    (item) => item !== takenOver,
  );
  const duplicate = isNew ? findDuplicate(placement, agenda) : undefined;
  if (duplicate) {
    const action = { label: t("activities.open"), onPress: () => openActivity(duplicate.activity) };
    return <Banner icon="warning-amber" message={t("activities.alreadyPlanned")} action={action} />;
  }

  const overlapMessage =
    overlap &&
    t(otherOverlaps.length > 0 ? "activities.overlapSeveral" : "activities.overlap", {
      name: getTargetName(overlap.target),
      time: formatTimeRange(overlap.activity.start, overlap.activity.durationMin),
      otherCount: otherOverlaps.length,
    });

  return (
    <>
      {overlapMessage && <Banner icon="warning-amber" message={overlapMessage} />}
      {holiday && <Banner message={t("activities.inHoliday", { name: holiday.name })} />}
    </>
  );
}
