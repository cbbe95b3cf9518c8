import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardList } from "../../components/lists/CardList";
import { ListRow } from "../../components/lists/ListRow";
import { Section } from "../../components/lists/Section";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import { useGetStudentTermGradesQuery } from "../../store/archiveApi";

export function TermGradesSection({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const { formatGrade } = useFormatter();
  const { currentData: entries = [] } = useGetStudentTermGradesQuery(studentId);
  if (entries.length === 0) return null;
  return (
    <Section title={t("reports.termGrades.title")}>
      <CardList>
        {entries.map(({ termGrade, term, group }) => (
          <View key={termGrade.id}>
            <ListRow
              title={term.name}
              subtitle={group?.name ?? t("reports.individual")}
              trailing={<AppText variant="name">{formatGrade(termGrade.grade)}</AppText>}
            />
            {termGrade.comment !== "" && (
              <AppText selectable className="px-3.5 pb-3">
                {termGrade.comment}
              </AppText>
            )}
          </View>
        ))}
      </CardList>
    </Section>
  );
}
