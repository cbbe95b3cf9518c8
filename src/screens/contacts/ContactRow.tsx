import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components/lists/ListRow";
import type { Contact } from "../../models/contact";
import { ContactAvatar } from "./ContactAvatar";
import { ContactButtons } from "./ContactButtons";

interface ContactRowProps {
  contact: Contact;
  /** Defaults to the role. */
  subtitle?: string;
}

export function ContactRow({ contact, subtitle }: ContactRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, role, phone, email } = contact;
  return (
    <ListRow
      title={name}
      subtitle={subtitle ?? t(`contacts.roles.${role}`)}
      leading={<ContactAvatar contact={contact} />}
      actions={<ContactButtons name={name} phone={phone} email={email} />}
      onPress={() => navigation.navigate("ContactDetail", { contactId: id })}
    />
  );
}
