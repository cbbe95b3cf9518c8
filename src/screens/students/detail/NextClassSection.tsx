import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ACTIVITY_TYPE_ICONS } from "../../../components/icons/activityTypeIcons";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { MenuRow } from "../../../components/lists/MenuRow";
import { Section } from "../../../components/lists/Section";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNow } from "../../../hooks/useNow";
import { getActivityEnd } from "../../../models/activity";
import { addDaysToDate, getDatePart } from "../../../models/dates";
import { getTargetId, getTargetName, type Target } from "../../../models/target";
import { useGetAgendaQuery } from "../../../store/agendaApi";
import { joinDetails } from "../../../translations/joinDetails";
import { useOpenActivity } from "../../activities/useOpenActivity";

// Reaches past the longest holiday inside a course.
const LOOKAHEAD_DAYS = 35;

interface NextClassSectionProps {
  target: Target;
  /** A student's groups, whose classes count too. */
  groupIds?: string[];
}

export function NextClassSection({ target, groupIds = [] }: NextClassSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openActivity = useOpenActivity();
  const { formatRelativeDateTime, formatMinutes } = useFormatter();
  const course = useCourse();
  const now = useNow();
  const today = getDatePart(now);
  const targetId = getTargetId(target);
  const { data: agenda, isError } = useGetAgendaQuery({
    courseId: course.id,
    startDate: today,
    endDate: addDaysToDate(today, LOOKAHEAD_DAYS),
    targetIds: [targetId, ...groupIds],
  });
  const nextClass = agenda?.find(
    ({ activity }) =>
      activity.type === "class" && activity.status === "planned" && getActivityEnd(activity) > now,
  );
  const pendingTitle = t(isError ? "common.loadFailed" : "common.loading");
  // A group's overview has its own schedule section.
  const canAddSlot = target.kind === "student" && target.student.classSlots.length === 0;

  const planActivity = () =>
    navigation.navigate(
      "ActivityForm",
      target.kind === "student" ? { studentId: targetId } : { groupId: targetId },
    );

  return (
    <Section
      title={t("students.nextClass")}
      action={{ label: t("activities.planActivity"), onPress: planActivity }}
    >
      <CardList className="min-h-[60px] justify-center">
        {nextClass ? (
          <MenuRow
            icon={ACTIVITY_TYPE_ICONS.class}
            tone="class"
            title={formatRelativeDateTime(nextClass.activity.start, today)}
            subtitle={joinDetails(
              getTargetId(nextClass.target) !== targetId && getTargetName(nextClass.target),
              formatMinutes(nextClass.activity.durationMin),
              nextClass.activity.room,
            )}
            onPress={() => openActivity(nextClass.activity)}
          />
        ) : (
          <ListRow
            title={agenda ? t("students.noNextClass") : pendingTitle}
            titleColor="textMuted"
          />
        )}
        {canAddSlot && !nextClass && agenda && (
          <ActionRow
            label={t("students.slot.add")}
            onPress={() => navigation.navigate("ScheduleForm", { targetId })}
          />
        )}
      </CardList>
    </Section>
  );
}
