import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { useGetInboxEntryQuery } from "../../../store/inboxApi";
import { InboxItemContent } from "./InboxItemContent";
import { ReadToggle } from "./ReadToggle";

export function InboxItemDetail({ itemId }: { itemId: string }) {
  const course = useCourse();
  const query = useGetInboxEntryQuery(itemId);
  const entry = query.currentData;
  return (
    <DetailScreen
      isNarrow
      actions={entry && !course.archived && <ReadToggle key={itemId} item={entry.item} />}
    >
      <QueryContent query={{ ...query, data: entry }}>
        {(loadedEntry) => <InboxItemContent key={itemId} entry={loadedEntry} />}
      </QueryContent>
    </DetailScreen>
  );
}
