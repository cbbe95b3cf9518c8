import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DetailHeading } from "../../components/layout/DetailHeading";
import { CardList } from "../../components/lists/CardList";
import { DeleteAction } from "../../components/lists/DeleteAction";
import { Section } from "../../components/lists/Section";
import { HintCard } from "../../components/states/HintCard";
import type { Contact } from "../../models/contact";
import { useDeleteContactMutation } from "../../store/contactsApi";
import { StudentRow } from "../students/StudentRow";
import { useSortedStudents } from "../students/useSortedStudents";
import { ContactAddressRow } from "./ContactAddressRow";
import { ContactAvatar } from "./ContactAvatar";

export function ContactOverview({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteContact] = useDeleteContactMutation();
  const students = useSortedStudents(contact.studentIds);
  const { id, name, role, phone, email } = contact;

  return (
    <>
      <DetailHeading
        title={name}
        subtitle={t(`contacts.roles.${role}`)}
        leading={<ContactAvatar contact={contact} size="header" />}
      />
      {(phone !== "" || email !== "") && (
        <CardList>
          {phone && <ContactAddressRow name={name} kind="phone" address={phone} />}
          {email && <ContactAddressRow name={name} kind="email" address={email} />}
        </CardList>
      )}
      <Section title={t("contacts.sharedStudents")}>
        {students.length === 0 ? (
          <HintCard message={t("contacts.noStudents")} />
        ) : (
          <CardList>
            {students.map((student) => (
              <StudentRow
                key={student.id}
                student={student}
                hasChevron
                onPress={() => navigation.navigate("StudentDetail", { studentId: student.id })}
              />
            ))}
          </CardList>
        )}
      </Section>
      <DeleteAction
        label={t("contacts.delete")}
        confirmationTitle={t("students.deleteTitle", { count: 1, name })}
        describeConsequences={() => t("contacts.deleteMessage")}
        onDelete={() => deleteContact(id).unwrap()}
      />
    </>
  );
}
