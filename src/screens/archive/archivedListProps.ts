import type { Roster } from "../students/useRoster";

export interface ArchivedListProps {
  roster: Roster;
  searchText: string;
  onClearSearch: () => void;
}
