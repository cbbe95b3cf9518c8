import { useNavigation } from "@react-navigation/native";
import { groupBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { PullToSync } from "../../components/layout/PullToSync";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import type { InboxEntry, InboxFilter } from "../../database/inbox/sharedItems";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { useRetainedState } from "../../hooks/useRetainedState";
import { useRouteKey } from "../../hooks/useRouteKey";
import { useIsSignedIn } from "../../hooks/useSync";
import { getDatePart } from "../../models/dates";
import { useGetInboxEntriesQuery, useHasItemsOutsideCourseQuery } from "../../store/inboxApi";
import { getReceivedDateTime } from "./describeItem";
import { EmptyInbox } from "./EmptyInbox";
import { InboxFilters } from "./InboxFilters";
import { InboxRow } from "./InboxRow";
import { MarkAllReadButton } from "./MarkAllReadButton";
import { OutsideCourseBanner } from "./OutsideCourseBanner";
import { SignInBanner } from "./SignInBanner";
import { useUnreadCount } from "./useUnreadCount";

const PAGE_SIZE = 50;
const NO_FILTER: InboxFilter = { kind: null, isUnreadOnly: false };

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const today = useToday();
  const { id: courseId, archived } = useCourse();
  const isSignedIn = useIsSignedIn();
  const unreadCount = useUnreadCount();
  const routeKey = useRouteKey("Inbox");
  const [filter, setFilter] = useRetainedState(`inboxFilter/${routeKey}`, NO_FILTER);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useGetInboxEntriesQuery({ courseId, ...filter, limit });
  const newestQuery = useGetInboxEntriesQuery({ courseId, ...NO_FILTER, limit: PAGE_SIZE });
  const hasItems = Boolean(newestQuery.data?.length);
  const outsideCourseQuery = useHasItemsOutsideCourseQuery(undefined, { skip: archived });
  const outsideCourseBanner = outsideCourseQuery.data ? <OutsideCourseBanner /> : undefined;

  function changeFilter(nextFilter: InboxFilter) {
    setFilter(nextFilter);
    setLimit(PAGE_SIZE);
  }

  function buildSections(entries: InboxEntry[]) {
    const entriesByDate = groupBy(entries, ({ item }) => getDatePart(getReceivedDateTime(item)));
    return Object.entries(entriesByDate).map(([date, items]) => ({
      key: date,
      title: formatRelativeDay(date, today, "weekdayLong"),
      items,
    }));
  }

  const showMoreButton = (
    <Button
      variant="text"
      label={t("activities.showMore")}
      onPress={() => setLimit(limit + PAGE_SIZE)}
    />
  );
  const filteredEmptyState = (
    <EmptyState
      icon={filter.isUnreadOnly ? "done-all" : "inbox"}
      title={filter.isUnreadOnly ? t("inbox.nothingUnread") : t("inbox.nothingOfKind")}
      action={{
        label: t("common.showAll"),
        variant: "tonal",
        onPress: () => changeFilter(NO_FILTER),
      }}
    />
  );

  return (
    <PullToSync>
      <DetailScreen
        title={t("more.inbox")}
        isScrollable={!hasItems && !query.isLoading}
        actions={hasItems && !archived && <MarkAllReadButton isDisabled={unreadCount === 0} />}
        toolbar={
          hasItems && (
            <InboxFilters filter={filter} unreadCount={unreadCount} onChange={changeFilter} />
          )
        }
      >
        <QueryContent query={query}>
          {(entries) =>
            hasItems ? (
              <SectionedCardList
                sections={buildSections(entries)}
                getItemKey={({ item }) => item.id}
                scrollResetKey={`${filter.kind}/${filter.isUnreadOnly}`}
                header={
                  isSignedIn ? outsideCourseBanner : <SignInBanner message={t("inbox.signedOut")} />
                }
                emptyState={filteredEmptyState}
                footer={entries.length === limit ? showMoreButton : undefined}
                renderItem={(entry) => (
                  <InboxRow
                    entry={entry}
                    timeLabel={formatTime(getReceivedDateTime(entry.item))}
                    onPress={() => navigation.navigate("InboxItem", { itemId: entry.item.id })}
                  />
                )}
              />
            ) : (
              <>
                {outsideCourseBanner}
                <EmptyInbox />
              </>
            )
          }
        </QueryContent>
      </DetailScreen>
    </PullToSync>
  );
}
