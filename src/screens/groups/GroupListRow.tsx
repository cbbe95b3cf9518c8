import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/icons/Avatar";
import { ListRow } from "../../components/lists/ListRow";
import type { GroupEntry } from "../../models/groupList";
import { joinDetails } from "../../translations/joinDetails";
import { SlotSummary } from "../students/slots/SlotSummary";

interface GroupListRowProps {
  entry: GroupEntry;
  isUnderWeekday: boolean;
  onPress: () => void;
}

export function GroupListRow({ entry, isUnderWeekday, onPress }: GroupListRowProps) {
  const { t } = useTranslation();
  const { group, memberCount, slots } = entry;
  return (
    <ListRow
      title={group.name}
      subtitle={joinDetails(
        t("common.studentCount", { count: memberCount }),
        group.subject,
        group.level,
      )}
      leading={<Avatar id={group.id} />}
      trailing={<SlotSummary slots={slots} isUnderWeekday={isUnderWeekday} />}
      onPress={onPress}
    />
  );
}
