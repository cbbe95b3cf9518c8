import { useNavigation } from "@react-navigation/native";
import { partition } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { Section } from "../../components/lists/Section";
import { HintCard } from "../../components/states/HintCard";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useRowLimit } from "../../hooks/useRowLimit";
import type { Group } from "../../models/group";
import { sectionByText } from "../../models/listSections";
import { useGetResultSummariesQuery } from "../../store/rosterApi";
import { joinDetails } from "../../translations/joinDetails";
import { buildCardSections } from "../students/buildCardSections";
import { useSortedStudents } from "../students/useSortedStudents";
import { MemberList } from "./MemberList";
import { MembersSheet } from "./MembersSheet";

const MEMBER_SORTS = ["name", "instrument"] as const;

export function MembersSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const course = useCourse();
  const [sort, setSort] = useState<(typeof MEMBER_SORTS)[number]>("name");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const students = useSortedStudents(group.studentIds);
  const rowLimit = useRowLimit(students.length);
  const { data: summaries = {} } = useGetResultSummariesQuery({
    studentIds: group.studentIds,
    groupId: group.id,
  });

  const [members, withdrawnMembers] = partition(students, ({ withdrawnAt }) => !withdrawnAt);
  const memberSections =
    sort === "name"
      ? [{ key: "members", title: undefined, items: members }]
      : buildCardSections(
          sectionByText(members, (student) => student.instrument, formatter.language),
          formatter,
          t("groups.noInstrument"),
        );
  const sections = [
    ...memberSections,
    { key: "withdrawn", title: t("students.withdrawnFilter"), items: withdrawnMembers },
  ].filter((section) => section.items.length > 0);
  const visibleStudents = new Set(sections.flatMap(({ items }) => items).slice(0, rowLimit));
  const chooseAction = { label: t("students.choose"), onPress: () => setIsSheetOpen(true) };

  return (
    <Section title={t("groups.members")} action={course.archived ? undefined : chooseAction}>
      {students.length === 0 && <HintCard message={t("groups.noMembers")} />}
      {members.length > 1 && (
        <SegmentedControl
          label={t("common.sortBy")}
          options={MEMBER_SORTS.map((value) => ({ value, label: t(`common.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      )}
      {sections.map(({ key, title, items }) => (
        <MemberList
          key={key}
          title={title && joinDetails(title, formatter.formatNumber(items.length))}
          students={items.filter((student) => visibleStudents.has(student))}
          summaries={summaries}
        />
      ))}
      {!course.archived && (
        <Button
          variant="text"
          label={t("students.importCsv")}
          onPress={() =>
            navigation.navigate("CsvImport", { entity: "students", groupId: group.id })
          }
        />
      )}
      {isSheetOpen && <MembersSheet group={group} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
