import { ContactDetailScreen } from "../screens/contacts/ContactDetailScreen";
import { ContactFormScreen } from "../screens/contacts/ContactFormScreen";
import { ContactsScreen } from "../screens/contacts/ContactsScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type ContactParamList = {
  Contacts: undefined;
  ContactDetail: { contactId: string };
  /** Edits `contactId`, or adds a contact that is linked to `studentId` and saved as `newContactId`. */
  ContactForm: { contactId?: string; studentId?: string; newContactId?: string } | undefined;
};

export const contactRoutes: FeatureRoutes<ContactParamList> = {
  Contacts: { component: ContactsScreen, path: "contacts" },
  ContactDetail: { component: ContactDetailScreen, path: "contacts/:contactId" },
  ContactForm: { component: ContactFormScreen, path: "contacts/edit", isForm: true },
};
