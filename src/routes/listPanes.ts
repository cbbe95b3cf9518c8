import type { NavigationState } from "@react-navigation/native";
import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";

import type { IconName } from "../components/icons/Icon";
import { ContactsScreen } from "../screens/contacts/ContactsScreen";
import { GroupsScreen } from "../screens/groups/GroupsScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { RepertoireScreen } from "../screens/repertoire/RepertoireScreen";
import { StudentsScreen } from "../screens/students/StudentsScreen";
import type { RootStackParamList } from "./rootRoutes";
import { getSelectedTab, type TabName } from "./tabs";

export interface ListPane {
  /** The route of the list: a tab, or a screen that opens from one. */
  listName: TabName | keyof RootStackParamList;
  /** Rendered outside its route, so it has no `route` or `navigation` props. */
  component: ComponentType;
  detailName: keyof RootStackParamList;
  /** The detail's parameter whose value is the selected row's item key. */
  idParam: string;
  icon: IconName;
  hintKey: ParseKeys;
}

/** The lists that a wide window shows beside their detail screen. */
export const LIST_PANES: ListPane[] = [
  {
    listName: "Students",
    component: StudentsScreen,
    detailName: "StudentDetail",
    idParam: "studentId",
    icon: "person",
    hintKey: "desktop.noSelection.student",
  },
  {
    listName: "Groups",
    component: GroupsScreen,
    detailName: "GroupDetail",
    idParam: "groupId",
    icon: "groups",
    hintKey: "desktop.noSelection.group",
  },
  {
    listName: "Repertoire",
    component: RepertoireScreen,
    detailName: "PieceDetail",
    idParam: "pieceId",
    icon: "library-music",
    hintKey: "desktop.noSelection.piece",
  },
  {
    listName: "Contacts",
    component: ContactsScreen,
    detailName: "ContactDetail",
    idParam: "contactId",
    icon: "contacts",
    hintKey: "desktop.noSelection.contact",
  },
  {
    listName: "Inbox",
    component: InboxScreen,
    detailName: "InboxItem",
    idParam: "itemId",
    icon: "inbox",
    hintKey: "desktop.noSelection.sharedItem",
  },
];

export function findListPane(listName: string): ListPane | undefined {
  return LIST_PANES.find((pane) => pane.listName === listName);
}

export interface OpenList {
  pane: ListPane;
  /** How many screens of the root stack are above the list. */
  depth: number;
  /** Set while the list's detail is the only screen above it. */
  selectedId: string | undefined;
}

/** Finds the topmost route of the root stack that has a list pane. */
export function findOpenList({ routes }: Pick<NavigationState, "routes">): OpenList | null {
  const panes = routes.map((route) =>
    findListPane(route.name === "Tabs" ? getSelectedTab(route) : route.name),
  );
  const depth = panes.reverse().findIndex(Boolean);
  const pane = panes[depth];
  if (!pane) return null;

  const topRoute = routes.at(-1);
  const hasDetail = depth === 1 && topRoute?.name === pane.detailName;
  const params = topRoute?.params as Record<string, string> | undefined;
  return { pane, depth, selectedId: hasDetail ? params?.[pane.idParam] : undefined };
}
