import { skipToken } from "@reduxjs/toolkit/query";

import { FormLoader } from "../../components/layout/FormLoader";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetContactQuery } from "../../store/contactsApi";
import { ContactForm } from "./ContactForm";

export function ContactFormScreen({ route }: ScreenProps<"ContactForm">) {
  const { contactId, studentId, newContactId } = route.params ?? {};
  const query = useGetContactQuery(contactId ?? skipToken);
  const defaults = {
    studentIds: studentId ? [studentId] : [],
    ...(newContactId && { id: newContactId }),
  };
  return (
    <FormLoader query={query}>
      {(original) => <ContactForm original={original} defaults={defaults} />}
    </FormLoader>
  );
}
