import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/icons/Avatar";
import { ListRow } from "../../components/lists/ListRow";
import type { GroupEntry, GroupSort } from "../../models/groupList";
import { joinDetails } from "../../translations/joinDetails";
import { SlotSummary } from "../students/slots/SlotSummary";

interface GroupListRowProps {
  entry: GroupEntry;
  sort: GroupSort;
  onPress: () => void;
}

export function GroupListRow({ entry, sort, onPress }: GroupListRowProps) {
  const { t } = useTranslation();
  const { group, memberCount, slots } = entry;
  const description = sort === "subject" ? group.level : group.subject || group.level;
  return (
    <ListRow
      title={group.name}
      subtitle={joinDetails(description, t("common.studentCount", { count: memberCount }))}
      leading={<Avatar id={group.id} />}
      trailing={<SlotSummary slots={slots} isUnderWeekday={sort === "schedule"} />}
      onPress={onPress}
    />
  );
}
