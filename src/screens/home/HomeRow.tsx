import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../../components/lists/ActionRow";
import { MenuRow } from "../../components/lists/MenuRow";
import { useFormatter } from "../../hooks/useFormatter";
import { getActivityEnd } from "../../models/activity";
import { getDatePart } from "../../models/dates";
import type { AgendaItem } from "../../models/occurrences";
import { getFullName } from "../../models/studentName";
import { joinDetails } from "../../translations/joinDetails";
import { ActivityRow } from "../activities/ActivityRow";
import { getReceivedDateTime } from "../inbox/describeItem";
import { InboxRow } from "../inbox/InboxRow";
import type { HomeRowData } from "./homeRows";

interface HomeRowProps {
  row: HomeRowData;
  now: string;
  /** Called for an activity that has ended: only such a row leaves its list when completed. */
  onCompleted: (item: AgendaItem) => void;
}

export function HomeRow({ row, now, onCompleted }: HomeRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatter();

  switch (row.kind) {
    case "activity":
      return (
        <ActivityRow
          entry={row.entry}
          layout={row.layout}
          onCompleted={getActivityEnd(row.entry.activity) <= now ? onCompleted : undefined}
        />
      );
    case "subjectAssessment": {
      const { student, subject, date, subjectRecordId } = row.assessment;
      return (
        <MenuRow
          icon="assignment"
          tone="exam"
          title={getFullName(student)}
          subtitle={joinDetails(formatRelativeDay(date, getDatePart(now)), subject)}
          onPress={() => navigation.navigate("SubjectDetail", { subjectRecordId })}
        />
      );
    }
    case "inboxEntry": {
      const { item } = row.entry;
      return (
        <InboxRow
          entry={row.entry}
          timeLabel={formatRelativeDay(getReceivedDateTime(item), getDatePart(now), "short")}
          onPress={() => navigation.navigate("InboxItem", { itemId: item.id })}
        />
      );
    }
    case "openInbox":
      return (
        <ActionRow
          icon="inbox"
          label={t("inbox.open")}
          onPress={() => navigation.navigate("Inbox")}
        />
      );
    case "showAll":
      return (
        <ActionRow
          icon="expand-more"
          label={t("home.showAll", { total: row.totalCount })}
          onPress={row.onPress}
        />
      );
  }
}
