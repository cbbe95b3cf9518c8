import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { showToast } from "../../../components/feedback/showToast";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { CardList } from "../../../components/lists/CardList";
import { Sheet } from "../../../components/sheets/Sheet";
import { AppText } from "../../../components/text/AppText";
import { useFormatter } from "../../../hooks/useFormatter";
import { dateTimeSchema } from "../../../models/fields";
import type { AgendaItem } from "../../../models/occurrences";
import { useUpdateActivityMutation } from "../../../store/activityApi";
import { describeSaveError } from "../../../translations/describeError";
import { ScheduleWarnings } from "../ScheduleWarnings";

const moveSchema = z.object({ start: dateTimeSchema });

export function MoveSheet({ item, onClose }: { item: AgendaItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [updateActivity, { error, isLoading }] = useUpdateActivityMutation();
  const { activity } = item;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(moveSchema),
    defaultValues: { start: activity.start },
  });
  const start = useWatch({ control, name: "start" });

  const moveActivity = handleSubmit(async (fields) => {
    const result = await updateActivity({ item, fields });
    if (result.error) return;
    onClose();
    showToast(t("activities.moved", { dateTime: formatDateTime(fields.start) }));
  });

  return (
    <Sheet
      title={t("activities.move")}
      onClose={onClose}
      footer={<Button label={t("common.save")} isLoading={isLoading} onPress={moveActivity} />}
    >
      <CardList>
        <DateTimeField
          control={control}
          name="start"
          mode="datetime"
          icon="event"
          label={t("activities.start")}
        />
      </CardList>
      <ScheduleWarnings placement={{ ...activity, start }} isNew={false} />
      {activity.slotId && (
        <AppText variant="caption" className="px-1">
          {t("activities.onlyThisWeek")}
        </AppText>
      )}
      {error ? <Banner tone="danger" message={describeSaveError(error)} /> : null}
    </Sheet>
  );
}
