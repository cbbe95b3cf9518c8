import { useNavigation } from "@react-navigation/native";
import { partition } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useToday } from "../../hooks/useNow";
import type { ActivityType } from "../../models/activity";
import { getDatePart } from "../../models/dates";
import { getReferencedId, getTargetId, getTargetReference, type Target } from "../../models/target";
import { useGetTargetActivitiesQuery } from "../../store/activityApi";
import { ActivityListSection } from "./ActivityListSection";
import { MakeUpsSection } from "./MakeUpsSection";

const UPCOMING_ROW_COUNT = 3;
const PAST_ROW_COUNT = 10;

interface TargetActivitiesProps {
  target: Target;
  /** Lists and plans only this type, as the tutoring log does. */
  type?: ActivityType;
}

/** The make-ups owed and the upcoming and past activities of a student or a group. */
export function TargetActivities({ target, type }: TargetActivitiesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const today = useToday();
  const targetId = getTargetId(target);
  const query = useGetTargetActivitiesQuery({
    courseId: course.id,
    today,
    ...getTargetReference(target),
  });

  const planAction = {
    label: t(type === "tutoring" ? "activities.planTutoring" : "activities.planActivity"),
    onPress: () =>
      navigation.navigate(
        "ActivityForm",
        target.kind === "student" ? { type, studentId: targetId } : { type, groupId: targetId },
      ),
  };

  return (
    <QueryContent query={{ ...query, data: query.currentData }}>
      {(allEntries) => {
        const entries = allEntries.filter(
          ({ activity, isStored }) =>
            (!type || activity.type === type) && (isStored || !course.archived),
        );
        const [upcomingEntries, pastEntries] = partition(
          entries,
          ({ activity }) => !course.archived && getDatePart(activity.start) >= today,
        );
        const owedActivities = entries
          .map((entry) => entry.activity)
          .filter((activity) => activity.isMakeUpOwed && getReferencedId(activity) === targetId);
        return (
          <>
            <MakeUpsSection activities={owedActivities} />
            {!course.archived && (
              <ActivityListSection
                title={t("activities.upcoming")}
                action={planAction}
                entries={upcomingEntries}
                pageTargetId={targetId}
                initialRowCount={UPCOMING_ROW_COUNT}
                emptyMessage={t("activities.noUpcoming")}
              />
            )}
            <ActivityListSection
              title={t("activities.past")}
              entries={pastEntries.reverse()}
              pageTargetId={targetId}
              initialRowCount={PAST_ROW_COUNT}
              emptyMessage={t("activities.noPast")}
            />
          </>
        );
      }}
    </QueryContent>
  );
}
