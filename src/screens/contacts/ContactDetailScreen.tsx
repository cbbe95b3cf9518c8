import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetContactQuery } from "../../store/contactsApi";
import { ContactOverview } from "./ContactOverview";

export function ContactDetailScreen({ route, navigation }: ScreenProps<"ContactDetail">) {
  const { contactId } = route.params;
  const course = useCourse();
  const query = useGetContactQuery(contactId);
  const editContact = () => navigation.navigate("ContactForm", { contactId });
  return (
    <DetailScreen isNarrow onEdit={query.data && !course.archived ? editContact : undefined}>
      <QueryContent query={query}>
        {(contact) => <ContactOverview contact={contact} />}
      </QueryContent>
    </DetailScreen>
  );
}
