import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { EmptyState } from "../../components/states/EmptyState";
import { useLanguage } from "../../hooks/useLanguage";
import type { Period } from "../../models/course";
import { createNameComparator } from "../../models/studentName";
import type { TermGradeEntry } from "../../models/termGradeList";
import { useTeacherSettings } from "../../store/settingsApi";
import { GradingSheet } from "../activities/detail/GradingSheet";
import { TermGradeEditor } from "./TermGradeEditor";
import { TermGradeProgress } from "./TermGradeProgress";
import { TermGradeRow } from "./TermGradeRow";

export function TermGradeList({ term, entries }: { term: Period; entries: TermGradeEntry[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { nameOrder } = useTeacherSettings();
  const [openStudentId, setOpenStudentId] = useState<string | null>(null);

  const sortedEntries = useMemo(() => {
    const compareNames = createNameComparator(language, nameOrder);
    return [...entries].sort((left, right) => compareNames(left.student, right.student));
  }, [entries, language, nameOrder]);

  if (entries.length === 0) {
    return (
      <EmptyState
        title={t("reports.termGrades.noStudents")}
        message={t("reports.termGrades.noStudentsHint")}
      />
    );
  }

  return (
    <>
      <SectionedCardList
        header={<TermGradeProgress term={term} entries={entries} />}
        sections={[{ key: term.id, items: sortedEntries }]}
        getItemKey={({ student }) => student.id}
        renderItem={(entry) => (
          <TermGradeRow entry={entry} onPress={() => setOpenStudentId(entry.student.id)} />
        )}
      />
      {openStudentId && (
        <GradingSheet
          entries={sortedEntries}
          initialStudentId={openStudentId}
          onClose={() => setOpenStudentId(null)}
        >
          {(entry, entryOptions) => <TermGradeEditor entry={entry} {...entryOptions} />}
        </GradingSheet>
      )}
    </>
  );
}
