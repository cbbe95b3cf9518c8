import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../components/chips/ChipGroup";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import type { InboxFilter } from "../../database/inbox/sharedItems";

const KIND_ORDER = ["question", "study", "rehearsal"] as const;

interface InboxFiltersProps {
  filter: InboxFilter;
  unreadCount: number;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilters({ filter, unreadCount, onChange }: InboxFiltersProps) {
  const { t } = useTranslation();
  const unreadLabel =
    unreadCount > 0 ? t("inbox.unreadWithCount", { total: unreadCount }) : t("inbox.unread");
  return (
    <>
      <SegmentedControl
        label={t("more.inbox")}
        options={[
          { value: false, label: t("inbox.everything") },
          { value: true, label: unreadLabel },
        ]}
        value={filter.isUnreadOnly}
        onChange={(isUnreadOnly) => onChange({ ...filter, isUnreadOnly })}
      />
      <ChipGroup
        label={t("inbox.kind")}
        options={[
          { value: null, label: t("common.all") },
          ...KIND_ORDER.map((kind) => ({ value: kind, label: t(`inbox.kindFilters.${kind}`) })),
        ]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </>
  );
}
