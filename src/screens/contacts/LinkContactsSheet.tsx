import { difference } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showSaveError } from "../../components/feedback/showSaveError";
import { MultiSelectSheet } from "../../components/sheets/MultiSelectSheet";
import type { Contact } from "../../models/contact";
import { useUpdateStudentLinksMutation } from "../../store/studentsApi";
import { ContactAvatar } from "./ContactAvatar";

interface LinkContactsSheetProps {
  studentId: string;
  contacts: Contact[];
  linkedIds: string[];
  onClose: () => void;
}

/** Saves the links when it closes. */
export function LinkContactsSheet({
  studentId,
  contacts,
  linkedIds,
  onClose,
}: LinkContactsSheetProps) {
  const { t } = useTranslation();
  const [updateStudentLinks] = useUpdateStudentLinksMutation();
  const [initialIds] = useState(linkedIds);
  const [selectedIds, setSelectedIds] = useState(linkedIds);

  function saveLinks() {
    const type = "contact" as const;
    updateStudentLinks([
      ...difference(selectedIds, initialIds).map((id) => ({ type, id, addedIds: [studentId] })),
      ...difference(initialIds, selectedIds).map((id) => ({ type, id, removedIds: [studentId] })),
    ])
      .unwrap()
      .catch(showSaveError);
    onClose();
  }

  return (
    <MultiSelectSheet
      title={t("contacts.link")}
      options={contacts.map((contact) => ({
        value: contact.id,
        label: contact.name,
        description: t(`contacts.roles.${contact.role}`),
        leading: <ContactAvatar contact={contact} />,
      }))}
      values={selectedIds}
      onChange={setSelectedIds}
      onClose={saveLinks}
    />
  );
}
