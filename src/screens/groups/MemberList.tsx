import { CardList } from "../../components/lists/CardList";
import { AppText } from "../../components/text/AppText";
import type { ResultSummary } from "../../models/results";
import type { Student } from "../../models/student";
import { MemberRow } from "./MemberRow";

interface MemberListProps {
  title?: string;
  students: readonly Student[];
  /** Totals in this group, by student id. */
  summaries: Record<string, ResultSummary>;
}

export function MemberList({ title, students, summaries }: MemberListProps) {
  if (students.length === 0) return null;

  return (
    <>
      {title && (
        <AppText role="heading" variant="label" color="textMuted" className="-mb-1 px-1 pt-1">
          {title}
        </AppText>
      )}
      <CardList>
        {students.map((student) => (
          <MemberRow key={student.id} student={student} summary={summaries[student.id]} />
        ))}
      </CardList>
    </>
  );
}
