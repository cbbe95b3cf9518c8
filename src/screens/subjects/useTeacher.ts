import type { Contact } from "../../models/contact";
import type { SubjectRecord } from "../../models/subjectRecord";
import { useGetContactsQuery } from "../../store/contactsApi";

export function useTeacher({ teacherContactId }: SubjectRecord): Contact | undefined {
  return useGetContactsQuery().data?.find((contact) => contact.id === teacherContactId);
}
