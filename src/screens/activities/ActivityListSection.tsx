import { PagedCardList } from "../../components/lists/PagedCardList";
import { Section } from "../../components/lists/Section";
import type { SectionHeaderProps } from "../../components/lists/SectionHeader";
import type { ActivityEntry } from "../../models/activityEntry";
import { ActivityRow } from "./ActivityRow";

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
  return (
    <Section {...headerProps}>
      <PagedCardList
        items={entries}
        initialRowCount={initialRowCount}
        emptyMessage={emptyMessage}
        renderItem={(entry) => (
          <ActivityRow
            key={entry.activity.id}
            entry={entry}
            layout="target"
            pageTargetId={pageTargetId}
          />
        )}
      />
    </Section>
  );
}
