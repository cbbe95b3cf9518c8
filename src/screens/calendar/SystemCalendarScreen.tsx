import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/icons/IconTile";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { ListRow } from "../../components/lists/ListRow";
import { Section } from "../../components/lists/Section";
import { useBackgroundServices } from "../../hooks/useBackgroundServices";
import { useObservable } from "../../hooks/useObservable";
import { SystemCalendarCard } from "./SystemCalendarCard";

export function SystemCalendarScreen() {
  const { t } = useTranslation();
  const { systemCalendar } = useBackgroundServices();
  const status = useObservable(systemCalendar?.status);

  return (
    <DetailScreen isNarrow title={t("systemCalendar.title")}>
      <SystemCalendarCard />
      {(status?.phase === "upToDate" || status?.phase === "waitingForSync") && (
        <CardList>
          <ListRow
            leading={<IconTile icon="calendar-month" tone="action" />}
            title={status.calendar.title}
            value={status.calendar.accountName}
          />
          <ActionRow
            icon="refresh"
            label={t("systemCalendar.updateNow")}
            onPress={() => void systemCalendar?.syncNow()}
          />
        </CardList>
      )}
      <Section
        title={t("systemCalendar.contentTitle")}
        footnote={
          systemCalendar ? t("systemCalendar.oneWayHint") : t("systemCalendar.reimportHint")
        }
      >
        <CardList>
          <ListRow
            leading={<IconTile icon="event-available" tone="class" />}
            title={t("systemCalendar.included")}
            subtitle={t("systemCalendar.includedHint")}
          />
          <ListRow
            leading={<IconTile icon="lock" tone="success" />}
            title={t("systemCalendar.excluded")}
            subtitle={t("systemCalendar.excludedHint")}
          />
        </CardList>
      </Section>
    </DetailScreen>
  );
}
