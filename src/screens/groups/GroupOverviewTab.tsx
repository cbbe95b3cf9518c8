import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DeferredContent } from "../../components/layout/DeferredContent";
import { DeleteAction } from "../../components/lists/DeleteAction";
import { useCourse } from "../../hooks/useCourse";
import { useCourseDate } from "../../hooks/useCourseDate";
import type { Group } from "../../models/group";
import { buildTimetable } from "../../models/timetable";
import { useDeleteGroupMutation, useLazyGetGroupDependentCountsQuery } from "../../store/groupsApi";
import { CurrentRepertoireSection } from "../repertoire/assignments/CurrentRepertoireSection";
import { describeDependents } from "../students/describeDependents";
import { NextClassSection } from "../students/detail/NextClassSection";
import { ScheduleSection } from "../students/slots/ScheduleSection";
import { MembersSection } from "./MembersSection";

export function GroupOverviewTab({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const courseDate = useCourseDate();
  const [getDependentCounts] = useLazyGetGroupDependentCountsQuery();
  const [deleteGroup] = useDeleteGroupMutation();
  const editSchedule = () => navigation.navigate("ScheduleForm", { targetId: group.id });

  async function describeConsequences(): Promise<string> {
    const counts = await getDependentCounts(group.id).unwrap();
    return `${describeDependents(counts)}\n\n${t("groups.studentsStay")}`;
  }

  return (
    <>
      {!course.archived && <NextClassSection target={{ kind: "group", group }} />}
      <CurrentRepertoireSection target={{ kind: "group", group }} />
      <ScheduleSection
        title={t("common.schedule")}
        timetable={buildTimetable({ groups: [group] }, courseDate)}
        getEntryAction={() => (course.archived ? undefined : editSchedule)}
        onAddSlot={editSchedule}
      />
      <DeferredContent>
        <MembersSection group={group} />
        <DeleteAction
          label={t("groups.delete")}
          confirmationTitle={t("students.deleteTitle", { count: 1, name: group.name })}
          describeConsequences={describeConsequences}
          onDelete={() => deleteGroup(group.id).unwrap()}
        />
      </DeferredContent>
    </>
  );
}
