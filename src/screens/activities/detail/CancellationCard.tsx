import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { SwitchRow } from "../../../components/lists/SwitchRow";
import type { AgendaItem } from "../../../models/occurrences";
import { useCancelActivityMutation, useReopenActivityMutation } from "../../../store/activityApi";
import { usePlanMakeUp } from "../usePlanMakeUp";

export function CancellationCard({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const planMakeUp = usePlanMakeUp();
  const [cancelActivity] = useCancelActivityMutation();
  const [reopenActivity] = useReopenActivityMutation();
  const { activity } = item;

  return (
    <Section title={t("activities.cancellation")} footnote={t("activities.cancelledHint")}>
      <CardList>
        <SwitchRow
          title={t("activities.makeUpOwed")}
          value={activity.isMakeUpOwed}
          onValueChange={(isMakeUpOwed) =>
            cancelActivity({ item, isMakeUpOwed }).unwrap().catch(showSaveError)
          }
        />
        {activity.isMakeUpOwed && (
          <ActionRow
            icon="event-repeat"
            label={t("activities.planMakeUp")}
            onPress={() => planMakeUp(activity)}
          />
        )}
        <ActionRow
          icon="undo"
          label={t("activities.reinstate")}
          onPress={() => reopenActivity(item).unwrap().catch(showSaveError)}
        />
      </CardList>
    </Section>
  );
}
