import { useTranslation } from "react-i18next";

import { CardList } from "../../components/lists/CardList";
import { Section } from "../../components/lists/Section";
import type { Student } from "../../models/student";
import { useGetOtherYearsQuery } from "../../store/archiveApi";
import { StudentYearRow } from "./StudentYearRow";

/** Links to the same person's records in archived courses. */
export function EarlierYearsSection({ student }: { student: Student }) {
  const { t } = useTranslation();
  const { personId, courseId, archived } = student;
  const { currentData: years = [] } = useGetOtherYearsQuery({ personId, courseId });
  const archivedYears = years.filter(({ course }) => course.archived);
  if (archivedYears.length === 0) return null;
  return (
    <Section title={t(archived ? "archive.otherYears" : "archive.earlierYears")}>
      <CardList>
        {archivedYears.map((year) => (
          <StudentYearRow key={year.student.id} year={year} />
        ))}
      </CardList>
    </Section>
  );
}
