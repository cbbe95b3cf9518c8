import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { TargetAvatar } from "../../../components/icons/TargetAvatar";
import { SelectSheet } from "../../../components/sheets/SelectSheet";
import { Sheet } from "../../../components/sheets/Sheet";
import { EmptyState } from "../../../components/states/EmptyState";
import { ErrorState } from "../../../components/states/ErrorState";
import { useCourse } from "../../../hooks/useCourse";
import { useLanguage } from "../../../hooks/useLanguage";
import { useToday } from "../../../hooks/useNow";
import { buildGroupEntries } from "../../../models/groupList";
import { isEnrolledOn } from "../../../models/student";
import { createNameComparator } from "../../../models/studentName";
import { getTargetId, getTargetName, type Target } from "../../../models/target";
import { useGetGroupsQuery, useGetStudentsQuery } from "../../../store/rosterApi";
import { useTeacherSettings } from "../../../store/settingsApi";
import { describeTarget } from "../describeActivity";

interface TargetPickerSheetProps {
  target: Target | null;
  onSelect: (target: Target) => void;
  onClose: () => void;
}

/** Lists the groups, then the enrolled students. */
export function TargetPickerSheet({ target, onSelect, onClose }: TargetPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useToday();
  const { nameOrder } = useTeacherSettings();
  const courseId = useCourse().id;
  const studentsQuery = useGetStudentsQuery(courseId);
  const groupsQuery = useGetGroupsQuery(courseId);
  const { data: students } = studentsQuery;
  const { data: groups } = groupsQuery;

  const targets = useMemo(() => {
    if (!students || !groups) return null;
    return [
      ...buildGroupEntries(groups, students, { language, today }).map(
        ({ group, memberCount }): Target => ({ kind: "group", group, memberCount }),
      ),
      ...students
        .filter((student) => isEnrolledOn(student, today))
        .sort(createNameComparator(language, nameOrder))
        .map((student): Target => ({ kind: "student", student })),
    ];
  }, [students, groups, language, nameOrder, today]);

  const title = t("activities.target");
  const failedQuery = [studentsQuery, groupsQuery].find((query) => query.isError);
  if (failedQuery) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ErrorState onRetry={failedQuery.refetch} />
      </Sheet>
    );
  }
  if (!targets) return null;

  function addStudent() {
    onClose();
    navigation.navigate("StudentForm");
  }

  if (targets.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState
          title={t("activities.noTargets")}
          action={{ label: t("home.addStudent"), onPress: addStudent }}
        />
      </Sheet>
    );
  }

  function selectTarget(targetId: string) {
    const selectedTarget = targets?.find((candidate) => getTargetId(candidate) === targetId);
    if (selectedTarget) onSelect(selectedTarget);
  }

  return (
    <SelectSheet
      title={title}
      options={targets.map((candidate) => ({
        value: getTargetId(candidate),
        label: getTargetName(candidate),
        description: describeTarget(t, candidate),
        leading: <TargetAvatar target={candidate} />,
      }))}
      value={target && getTargetId(target)}
      onSelect={selectTarget}
      onClose={onClose}
    />
  );
}
