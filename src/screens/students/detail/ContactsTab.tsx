import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { HintCard } from "../../../components/states/HintCard";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import type { Student } from "../../../models/student";
import { ContactRow } from "../../contacts/ContactRow";
import { LinkContactsSheet } from "../../contacts/LinkContactsSheet";
import { useSortedContacts } from "../../contacts/useSortedContacts";

export function ContactsTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const query = useSortedContacts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const linkedContacts = query.contacts.filter(({ studentIds }) => studentIds.includes(student.id));

  return (
    <Section title={t("contacts.colleagues")}>
      <QueryContent query={query}>
        {() =>
          linkedContacts.length === 0 ? (
            <HintCard message={t("contacts.noneLinked")} />
          ) : (
            <CardList>
              {linkedContacts.map((contact) => (
                <ContactRow key={contact.id} contact={contact} />
              ))}
            </CardList>
          )
        }
      </QueryContent>
      {!course.archived && (
        <CardList>
          {query.contacts.length > 0 && (
            <ActionRow
              icon="link"
              label={t("contacts.link")}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
          <ActionRow
            label={t("contacts.newTitle")}
            onPress={() => navigation.navigate("ContactForm", { studentId: student.id })}
          />
        </CardList>
      )}
      {isSheetOpen && (
        <LinkContactsSheet
          studentId={student.id}
          contacts={query.contacts}
          linkedIds={linkedContacts.map((contact) => contact.id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
