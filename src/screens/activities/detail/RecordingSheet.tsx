import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { TextField } from "../../../components/fields/TextField";
import { CardList } from "../../../components/lists/CardList";
import { Sheet } from "../../../components/sheets/Sheet";
import { optionalLinkSchema } from "../../../models/fields";
import type { AgendaItem } from "../../../models/occurrences";
import { useUpdateActivityMutation } from "../../../store/activityApi";
import { describeSaveError } from "../../../translations/describeError";

const recordingSchema = z.object({ recordingUrl: optionalLinkSchema });

export function RecordingSheet({ item, onClose }: { item: AgendaItem; onClose: () => void }) {
  const { t } = useTranslation();
  const [updateActivity, { error, isLoading }] = useUpdateActivityMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recordingSchema),
    defaultValues: { recordingUrl: item.activity.recordingUrl },
  });

  const saveRecording = handleSubmit(async (fields) => {
    const result = await updateActivity({ item, fields });
    if (!result.error) onClose();
  });

  return (
    <Sheet
      title={t("activities.addRecording")}
      onClose={onClose}
      footer={<Button label={t("common.save")} isLoading={isLoading} onPress={saveRecording} />}
    >
      <CardList>
        <TextField
          control={control}
          name="recordingUrl"
          kind="url"
          autoFocus
          enterKeyHint="done"
          label={t("activities.recordingLink")}
          placeholder="https://"
          onSubmitEditing={() => saveRecording()}
        />
      </CardList>
      {error ? <Banner tone="danger" message={describeSaveError(error)} /> : null}
    </Sheet>
  );
}
