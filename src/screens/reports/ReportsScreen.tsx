import { without } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { CardList } from "../../components/lists/CardList";
import { SelectRow } from "../../components/lists/SelectRow";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { AppText } from "../../components/text/AppText";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { REPORT_SECTIONS, type ReportSectionName } from "../../models/report";
import { findCurrentTerm, sortTerms } from "../../models/termGradeList";
import { useRoster } from "../students/useRoster";
import { ReportSectionChoices } from "./ReportSectionChoices";
import { ReportTargetRow } from "./ReportTargetRow";
import { INDIVIDUAL_TARGET_ID, type ReportKind, useReportTargetIds } from "./useReportTargetIds";

const REPORT_KINDS: ReportKind[] = ["student", "group", "everyStudent"];

const DEFAULT_SECTIONS: Record<"student" | "group", ReportSectionName[]> = {
  student: [...REPORT_SECTIONS],
  group: without(REPORT_SECTIONS, "subjects", "tutoring", "practice"),
};

export function ReportsScreen({ navigation, route }: ScreenProps<"Reports">) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const course = useCourse();
  const today = useToday();
  const rosterQuery = useRoster();
  const { studentId, groupId, termId: initialTermId } = route.params ?? {};
  const targetKind = groupId ? "group" : "student";
  const [kind, setKind] = useState<ReportKind>(initialTermId ? "everyStudent" : targetKind);
  const [targetIdByKind, setTargetIdByKind] = useState({
    student: studentId,
    group: groupId,
    everyStudent: groupId ?? (initialTermId ? INDIVIDUAL_TARGET_ID : undefined),
  });
  const [termId, setTermId] = useState(initialTermId ?? findCurrentTerm(course.terms, today)?.id);
  const [sectionsByKind, setSectionsByKind] = useState(DEFAULT_SECTIONS);

  const selection = { kind, targetId: targetIdByKind[kind], termId };
  const reportCount = useReportTargetIds(selection).length;
  const sectionsKey = kind === "group" ? "group" : "student";
  const sections = sectionsByKind[sectionsKey];
  const title = t("more.reports");

  const { data: roster } = rosterQuery;
  if (!roster || roster.students.length + roster.groups.length === 0) {
    const addStudent = () => navigation.navigate("StudentForm");
    return (
      <DetailScreen title={title}>
        <QueryContent query={rosterQuery}>
          {() => (
            <EmptyState
              title={t("reports.emptyTitle")}
              message={t("reports.emptyHint")}
              action={{ label: t("home.addStudent"), onPress: addStudent }}
            />
          )}
        </QueryContent>
      </DetailScreen>
    );
  }

  const periodOptions = [
    ...sortTerms(course.terms).map((term) => ({
      value: term.id,
      label: term.name,
      description: formatDateRange(term),
    })),
    { value: undefined, label: t("reports.wholeCourse"), description: formatDateRange(course) },
  ];

  return (
    <DetailScreen
      isNarrow
      title={title}
      footer={
        <>
          {sections.length === 0 && (
            <AppText variant="caption" className="text-center">
              {t("reports.chooseSection")}
            </AppText>
          )}
          <Button
            label={t("reports.previewCount", { count: Math.max(reportCount, 1) })}
            isDisabled={reportCount === 0 || sections.length === 0}
            onPress={() =>
              navigation.navigate("ReportPreview", { ...selection, sections: sections.join() })
            }
          />
        </>
      }
    >
      <SegmentedControl
        label={t("reports.reportFor")}
        options={REPORT_KINDS.map((value) => ({ value, label: t(`reports.for.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <CardList>
        <ReportTargetRow
          kind={kind}
          targetId={selection.targetId}
          onChange={(targetId) => setTargetIdByKind({ ...targetIdByKind, [kind]: targetId })}
        />
        <SelectRow<string | undefined>
          icon="date-range"
          tone="recital"
          title={t("reports.period")}
          options={periodOptions}
          value={termId}
          onChange={setTermId}
        />
      </CardList>
      <ReportSectionChoices
        sections={sections}
        onChange={(selected) => setSectionsByKind({ ...sectionsByKind, [sectionsKey]: selected })}
      />
    </DetailScreen>
  );
}
