import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../components/buttons/AddButton";
import { SearchBox } from "../../components/inputs/SearchBox";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { QueryContent } from "../../components/states/QueryContent";
import { useRetainedState } from "../../hooks/useRetainedState";
import { useRouteKey } from "../../hooks/useRouteKey";
import { type Contact, CONTACT_ROLES } from "../../models/contact";
import { createSearchMatcher, normalizeSearchText } from "../../models/search";
import { useRoster } from "../students/useRoster";
import { ContactRow } from "./ContactRow";
import { useSortedContacts } from "./useSortedContacts";

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSortedContacts();
  const courseStudentIds = new Set(useRoster().roster.students.map((student) => student.id));
  const routeKey = useRouteKey("Contacts");
  const [searchText, setSearchText] = useRetainedState(`contactSearchText/${routeKey}`, "");
  const addContact = () => navigation.navigate("ContactForm");
  const hasContacts = query.contacts.length > 0;

  const matchesSearch = createSearchMatcher(searchText);
  const sections = CONTACT_ROLES.map((role) => ({
    key: role,
    title: t(`contacts.roleSections.${role}`),
    items: query.contacts.filter(
      (contact) =>
        contact.role === role &&
        (searchText === "" ||
          matchesSearch(normalizeSearchText(`${contact.name} ${contact.email}`))),
    ),
  }));

  function describeStudents({ studentIds }: Contact): string {
    const count = studentIds.filter((id) => courseStudentIds.has(id)).length;
    return count === 0 ? "" : t("common.studentCount", { count });
  }

  return (
    <DetailScreen
      title={t("more.contacts")}
      isScrollable={!hasContacts && !query.isLoading}
      actions={hasContacts && <AddButton variant="plain" onPress={addContact} />}
      toolbar={
        hasContacts && (
          <SearchBox
            placeholder={t("contacts.searchPlaceholder")}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <QueryContent query={query}>
        {() =>
          hasContacts ? (
            <SectionedCardList
              sections={sections}
              getItemKey={(contact) => contact.id}
              scrollResetKey={searchText}
              emptyState={<NoResultsState onClear={() => setSearchText("")} />}
              renderItem={(contact) => (
                <ContactRow contact={contact} subtitle={describeStudents(contact)} />
              )}
            />
          ) : (
            <EmptyState
              title={t("contacts.emptyTitle")}
              message={t("contacts.emptyMessage")}
              action={{ label: t("common.add"), icon: "add", onPress: addContact }}
              secondaryAction={{
                label: t("students.importCsv"),
                onPress: () => navigation.navigate("CsvImport", { entity: "contacts" }),
              }}
            />
          )
        }
      </QueryContent>
    </DetailScreen>
  );
}
