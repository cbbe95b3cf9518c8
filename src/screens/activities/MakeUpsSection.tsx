import { useTranslation } from "react-i18next";

import { TextButton } from "../../components/buttons/TextButton";
import { IconTile } from "../../components/icons/IconTile";
import { CardList } from "../../components/lists/CardList";
import { ListRow } from "../../components/lists/ListRow";
import { Section } from "../../components/lists/Section";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import type { Activity } from "../../models/activity";
import { useOpenActivity } from "./useOpenActivity";
import { usePlanMakeUp } from "./usePlanMakeUp";

export function MakeUpsSection({ activities }: { activities: Activity[] }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMinutes } = useFormatter();
  const course = useCourse();
  const openActivity = useOpenActivity();
  const planMakeUp = usePlanMakeUp();
  if (activities.length === 0) return null;

  return (
    <Section title={t("activities.makeUpsOwed")}>
      <CardList>
        {activities.map((activity) => (
          <ListRow
            key={activity.id}
            title={formatDateTime(activity.start)}
            subtitle={formatMinutes(activity.durationMin)}
            leading={<IconTile icon="event-repeat" tone="warning" />}
            actions={
              !course.archived && (
                <TextButton
                  size="small"
                  label={t("activities.plan")}
                  aria-label={t("activities.planMakeUp")}
                  onPress={() => planMakeUp(activity)}
                />
              )
            }
            onPress={() => openActivity(activity)}
          />
        ))}
      </CardList>
    </Section>
  );
}
