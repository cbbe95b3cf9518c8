import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StaffDrawing } from "../../components/icons/StaffDrawing";
import { Card } from "../../components/lists/Card";
import { CardList } from "../../components/lists/CardList";
import { Section } from "../../components/lists/Section";
import { AppText } from "../../components/text/AppText";
import { useCourse } from "../../hooks/useCourse";
import { useFocusedQuery } from "../../hooks/useFocusedQuery";
import { useFormatter } from "../../hooks/useFormatter";
import { findHoliday } from "../../models/course";
import { getTargetName } from "../../models/target";
import { homeApi } from "../../store/homeApi";
import { ActivityRow } from "../activities/ActivityRow";
import { NextStep } from "./NextStep";

interface FreeTimeCardProps {
  today: string;
  /** True when today's activities are over, false when there are none. */
  hadActivities: boolean;
}

/** Stands in for the current activity and names the next one. */
export function FreeTimeCard({ today, hadActivities }: FreeTimeCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDateTime } = useFormatter();
  const course = useCourse();
  const nextItem = useFocusedQuery(homeApi.endpoints.getNextItem, {
    courseId: course.id,
    today,
  }).data;

  if (hadActivities) {
    return (
      <Card>
        <AppText variant="name">{t("home.dayOver")}</AppText>
        {nextItem && (
          <AppText variant="subtitle">
            {t("home.nextNamed", {
              name: getTargetName(nextItem.target),
              dateTime: formatRelativeDateTime(nextItem.activity.start, today),
            })}
          </AppText>
        )}
      </Card>
    );
  }

  const holiday = findHoliday(course, today);

  return (
    <>
      <View className="items-center gap-2 px-6 pb-4 pt-8">
        <StaffDrawing />
        <AppText role="heading" variant="figure" className="mt-3 text-center">
          {t("home.emptyTitle")}
        </AppText>
        {holiday && (
          <AppText color="textMuted" className="max-w-[300px] text-center">
            {t("home.holiday", { name: holiday.name, date: formatDate(holiday.endDate, "short") })}
          </AppText>
        )}
        {(nextItem === null || today > course.endDate) && <NextStep today={today} />}
      </View>
      {nextItem && (
        <Section title={t("home.next")}>
          <CardList>
            <ActivityRow entry={nextItem} layout="date" />
          </CardList>
        </Section>
      )}
    </>
  );
}
