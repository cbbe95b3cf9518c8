import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { ListRow } from "../../components/lists/ListRow";
import { Section } from "../../components/lists/Section";
import type { SectionHeaderProps } from "../../components/lists/SectionHeader";
import type { ActivityEntry } from "../../models/activityEntry";
import { ActivityRow } from "./ActivityRow";

const PAGE_SIZE = 20;

interface ActivityListSectionProps extends SectionHeaderProps {
  entries: ActivityEntry[];
  pageTargetId: string;
  initialRowCount: number;
  emptyMessage: string;
}

export function ActivityListSection({
  entries,
  pageTargetId,
  initialRowCount,
  emptyMessage,
  ...headerProps
}: ActivityListSectionProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <Section {...headerProps}>
      <CardList>
        {entries.length === 0 && <ListRow title={emptyMessage} titleColor="textMuted" />}
        {entries.slice(0, rowCount).map((entry) => (
          <ActivityRow
            key={entry.activity.id}
            entry={entry}
            layout="target"
            pageTargetId={pageTargetId}
          />
        ))}
        {entries.length > rowCount && (
          <ActionRow
            icon="expand-more"
            label={t("activities.showMore")}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </CardList>
    </Section>
  );
}
