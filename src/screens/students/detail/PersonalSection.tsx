import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import { useFormatter } from "../../../hooks/useFormatter";
import type { Student } from "../../../models/student";
import { getFullName } from "../../../models/studentName";
import { ContactAddressRow } from "../../contacts/ContactAddressRow";

export function PersonalSection({ student }: { student: Student }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { phone, email, birthDate } = student;
  const name = getFullName(student);
  if (!phone && !email && !birthDate) return null;
  return (
    <Section title={t("students.personal")}>
      <CardList>
        {phone && <ContactAddressRow name={name} kind="phone" address={phone} />}
        {email && <ContactAddressRow name={name} kind="email" address={email} />}
        {birthDate && (
          <ListRow title={formatDate(birthDate, "long")} subtitle={t("students.birthDate")} />
        )}
      </CardList>
    </Section>
  );
}
