import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { PagedCardList } from "../../../components/lists/PagedCardList";
import { Section } from "../../../components/lists/Section";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { useToday } from "../../../hooks/useNow";
import { listSessions } from "../../../models/practiceTime";
import type { Student } from "../../../models/student";
import { useGetStudentInboxEntriesQuery } from "../../../store/inboxApi";
import { InboxRow } from "../InboxRow";
import { PieceMinutesSection } from "./PieceMinutesSection";
import { StudentShareCode } from "./StudentShareCode";
import { WeeklyMinutesSection } from "./WeeklyMinutesSection";

export function SharedSessionsTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatter();
  const today = useToday();
  const course = useCourse();
  const query = useGetStudentInboxEntriesQuery(student.id);
  const sessions = listSessions(query.currentData?.map(({ item }) => item) ?? []);

  return (
    <QueryContent query={{ ...query, data: query.currentData }}>
      {(entries) => (
        <>
          {!course.archived && <StudentShareCode student={student} hasItems={entries.length > 0} />}
          {sessions.length > 0 && (
            <>
              <WeeklyMinutesSection sessions={sessions} />
              <PieceMinutesSection sessions={sessions} />
            </>
          )}
          <Section title={t("inbox.sessions.history")}>
            <PagedCardList
              items={entries}
              emptyMessage={t("inbox.sessions.empty")}
              renderItem={(entry) => (
                <InboxRow
                  key={entry.item.id}
                  entry={entry}
                  title={formatRelativeDay(entry.item.payload.date, today)}
                  onPress={() => navigation.navigate("InboxItem", { itemId: entry.item.id })}
                />
              )}
            />
          </Section>
        </>
      )}
    </QueryContent>
  );
}
