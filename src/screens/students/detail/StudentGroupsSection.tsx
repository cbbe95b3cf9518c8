import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../../components/icons/Avatar";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { useCourseDate } from "../../../hooks/useCourseDate";
import type { Group } from "../../../models/group";
import type { Student } from "../../../models/student";
import { listCurrentSlots } from "../../../models/timetable";
import { joinDetails } from "../../../translations/joinDetails";
import { AddToGroupSheet } from "../AddToGroupSheet";
import { describeSlots } from "../slots/describeSlots";
import { useRoster } from "../useRoster";

export function StudentGroupsSection({ student, groups }: { student: Student; groups: Group[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const courseDate = useCourseDate();
  const course = useCourse();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherGroups = useRoster().roster.groups.filter(
    (group) => !group.studentIds.includes(student.id),
  );
  const canJoin = !course.archived && student.withdrawnAt === null && otherGroups.length > 0;

  if (groups.length === 0 && !canJoin) return null;
  return (
    <Section title={t("common.tabs.groups")}>
      <CardList>
        {groups.map(({ id, name, subject, slots }) => (
          <ListRow
            key={id}
            hasChevron
            title={name}
            subtitle={joinDetails(
              subject,
              describeSlots(listCurrentSlots(slots, courseDate), formatter),
            )}
            leading={<Avatar id={id} size="small" />}
            onPress={() => navigation.navigate("GroupDetail", { groupId: id })}
          />
        ))}
        {canJoin && (
          <ActionRow label={t("students.addToGroup")} onPress={() => setIsSheetOpen(true)} />
        )}
      </CardList>
      {isSheetOpen && (
        <AddToGroupSheet
          studentIds={[student.id]}
          groups={otherGroups}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
