import { useTranslation } from "react-i18next";

import type { CardSection } from "../../components/lists/SectionedCardList";
import { useCourse } from "../../hooks/useCourse";
import { useGetInboxEntriesQuery } from "../../store/inboxApi";
import type { HomeRowData } from "../home/homeRows";
import { useUnreadCount } from "./useUnreadCount";

const MAX_ROW_COUNT = 3;

/** Home's section with the newest unread items. It has no rows when everything is read. */
export function useUnreadSection(): CardSection<HomeRowData> {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const { data: entries = [] } = useGetInboxEntriesQuery({
    courseId: useCourse().id,
    kind: null,
    isUnreadOnly: true,
    limit: MAX_ROW_COUNT,
  });
  const rows = entries.map((entry): HomeRowData => ({
    kind: "inboxEntry",
    key: entry.item.id,
    entry,
  }));
  return {
    key: "inbox",
    title: t("more.inbox"),
    caption: t("inbox.newCount", { count }),
    items: rows.length > 0 ? [...rows, { kind: "openInbox", key: "openInbox" }] : [],
  };
}
