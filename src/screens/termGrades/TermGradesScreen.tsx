import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../components/chips/ChipGroup";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useToday } from "../../hooks/useNow";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { findCurrentTerm, sortTerms } from "../../models/termGradeList";
import { useGetTermGradeEntriesQuery } from "../../store/reportsApi";
import { ReportButton } from "../reports/ReportButton";
import { GroupChips } from "../statistics/GroupChips";
import { TermGradeList } from "./TermGradeList";

export function TermGradesScreen({ navigation, route }: ScreenProps<"TermGrades">) {
  const { t } = useTranslation();
  const { id: courseId, terms, archived } = useCourse();
  const today = useToday();
  const [termId, setTermId] = useState<string>();
  const [groupId, setGroupId] = useState(route.params?.groupId ?? null);
  const term = terms.find(({ id }) => id === termId) ?? findCurrentTerm(terms, today);
  const query = useGetTermGradeEntriesQuery(term ? { courseId, term, groupId } : skipToken);
  const title = t("reports.termGrades.title");

  if (!term) {
    const addTerms = () => navigation.navigate("CourseForm");
    return (
      <DetailScreen title={title}>
        <EmptyState
          title={t("reports.termGrades.noTerms")}
          message={t("reports.termGrades.noTermsHint")}
          action={archived ? undefined : { label: t("course.terms.add"), onPress: addTerms }}
        />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title={title}
      actions={!archived && <ReportButton termId={term.id} groupId={groupId ?? undefined} />}
      isScrollable={false}
      toolbar={
        <>
          <ChipGroup
            label={t("reports.term")}
            options={sortTerms(terms).map(({ id, name }) => ({ value: id, label: name }))}
            value={term.id}
            onChange={setTermId}
          />
          <GroupChips nullLabel={t("reports.individual")} value={groupId} onChange={setGroupId} />
        </>
      }
    >
      {/* Rows of the previous selection must not stay editable under the new chips. */}
      <QueryContent query={{ ...query, data: query.currentData }}>
        {(entries) => <TermGradeList key={`${term.id}/${groupId}`} term={term} entries={entries} />}
      </QueryContent>
    </DetailScreen>
  );
}
