import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import { useCourse } from "../../../hooks/useCourse";
import type { Student } from "../../../models/student";
import { joinDetails } from "../../../translations/joinDetails";
import { ContactButtons } from "../../contacts/ContactButtons";

export function FamilySection({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const { guardians } = student;
  const isUnreachable = guardians.length === 0 && !student.phone && !student.email;
  const offersGuardian = isUnreachable && !course.archived;

  if (guardians.length === 0 && !offersGuardian) return null;
  return (
    <Section title={t("students.family")}>
      <CardList>
        {guardians.map(({ id, name, relation, phone, email }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails(relation, phone || email)}
            actions={<ContactButtons name={name} phone={phone} email={email} />}
          />
        ))}
        {offersGuardian && (
          <ActionRow
            label={t("students.guardian.add")}
            onPress={() => navigation.navigate("StudentForm", { studentId: student.id })}
          />
        )}
      </CardList>
    </Section>
  );
}
