import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "../../components/fields/TextField";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { FormScreen } from "../../components/layout/FormScreen";
import { CardList } from "../../components/lists/CardList";
import { buildContact, type Contact, CONTACT_ROLES, contactSchema } from "../../models/contact";
import { useSaveContactMutation } from "../../store/contactsApi";
import { StudentsSection } from "../students/picker/StudentsSection";

interface ContactFormProps {
  original: Contact | null;
  /** The initial values of a new contact. */
  defaults: Partial<Contact>;
}

export function ContactForm({ original, defaults }: ContactFormProps) {
  const { t } = useTranslation();
  const [saveContact] = useSaveContactMutation();
  const [defaultValues] = useState(() => original ?? buildContact(defaults));
  const form = useForm({ resolver: zodResolver(contactSchema), defaultValues });
  const { control } = form;
  const roleOptions = CONTACT_ROLES.map((value) => ({
    value,
    label: t(`contacts.roles.${value}`),
  }));

  return (
    <FormScreen
      title={t(original ? "contacts.editTitle" : "contacts.newTitle")}
      form={form}
      onSubmit={(edited) => saveContact({ original, edited }).unwrap()}
    >
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <SegmentedControl
            label={t("contacts.role")}
            options={roleOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <CardList>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t("common.name")}
          autoFocus={!original}
        />
        <TextField control={control} name="phone" kind="phone" label={t("common.phone")} />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t("common.email")}
          enterKeyHint="done"
        />
      </CardList>
      <StudentsSection title={t("contacts.sharedStudents")} />
    </FormScreen>
  );
}
