import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import type { Guardian } from "../../../models/student";
import { joinDetails } from "../../../translations/joinDetails";
import { ContactButtons } from "../../contacts/ContactButtons";

export function FamilySection({ guardians }: { guardians: Guardian[] }) {
  const { t } = useTranslation();
  if (guardians.length === 0) return null;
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
      </CardList>
    </Section>
  );
}
