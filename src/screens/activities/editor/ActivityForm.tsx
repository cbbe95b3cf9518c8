import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../components/feedback/showToast";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { NumberField } from "../../../components/fields/NumberField";
import { TextField } from "../../../components/fields/TextField";
import { DeferredContent } from "../../../components/layout/DeferredContent";
import { FormScreen } from "../../../components/layout/FormScreen";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import type { ActivityDetail } from "../../../database/activityDetail";
import { useFormatter } from "../../../hooks/useFormatter";
import type { Activity } from "../../../models/activity";
import type { ActivityTiming } from "../../../models/activityPlanning";
import { getTargetReference, type Target } from "../../../models/target";
import { useSaveActivityMutation } from "../../../store/activityApi";
import { useOpenActivity } from "../useOpenActivity";
import { activityFormSchema } from "./activityFormSchema";
import { EvaluationFields } from "./EvaluationFields";
import { FormScheduleWarnings } from "./FormScheduleWarnings";
import { PlanFields } from "./PlanFields";
import { TargetField } from "./TargetField";
import { TypeField } from "./TypeField";

const TIMING_FIELDS = ["start", "durationMin", "room"] as const;

interface ActivityFormProps {
  /** Null for a new activity. */
  original: ActivityDetail | null;
  initialValues: Activity;
  initialTarget: Target | null;
  makeUpForId?: string;
  /** Refills, when the target changes, the timing fields that the teacher has not set. */
  getTiming?: (target: Target) => ActivityTiming;
}

export function ActivityForm({
  original,
  initialValues,
  initialTarget,
  makeUpForId,
  getTiming,
}: ActivityFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const openActivity = useOpenActivity();
  const [saveActivity] = useSaveActivityMutation();
  const form = useForm({ resolver: zodResolver(activityFormSchema), defaultValues: initialValues });
  const { control } = form;
  const [target, setTarget] = useState(initialTarget);
  const [prefilledTiming, setPrefilledTiming] = useState<ActivityTiming>(initialValues);
  const [isStartSet, setIsStartSet] = useState(false);
  // A timetable class stands for its slot's week, and attendance belongs to who was there.
  const isTargetFixed =
    makeUpForId !== undefined ||
    initialValues.slotId !== null ||
    initialValues.status !== "planned";

  function changeTarget(newTarget: Target) {
    const { studentId, groupId } = getTargetReference(newTarget);
    setTarget(newTarget);
    form.setValue("groupId", groupId, { shouldDirty: true });
    form.setValue("studentId", studentId, { shouldDirty: true, shouldValidate: true });
    if (!getTiming) return;

    const timing = getTiming(newTarget);
    for (const field of TIMING_FIELDS) {
      const isSet =
        field === "start" ? isStartSet : form.getValues(field) !== prefilledTiming[field];
      if (!isSet) form.setValue(field, timing[field]);
    }
    setPrefilledTiming(timing);
  }

  async function submitActivity(edited: Activity) {
    const id = await saveActivity({
      original: original?.item ?? null,
      edited,
      makeUpForId,
    }).unwrap();
    return { id, start: edited.start };
  }

  function closeForm(saved: Pick<Activity, "id" | "start">) {
    navigation.goBack();
    if (original) return;
    showToast(t("activities.planned", { dateTime: formatDateTime(saved.start) }), {
      label: t("activities.open"),
      onPress: () => openActivity(saved),
    });
  }

  return (
    <FormScreen
      title={t(original ? "activities.editActivity" : "activities.newActivity")}
      form={form}
      onSubmit={submitActivity}
      onSaved={closeForm}
    >
      <TypeField control={control} />
      <CardList>
        <TargetField
          control={control}
          target={target}
          onChange={isTargetFixed ? undefined : changeTarget}
        />
        <DateTimeField
          control={control}
          name="start"
          mode="datetime"
          icon="event"
          label={t("activities.start")}
          onValueChange={() => setIsStartSet(true)}
        />
        <NumberField
          control={control}
          name="durationMin"
          isInteger
          icon="timelapse"
          label={t("common.duration")}
          unit={t("common.minuteUnit")}
        />
        <TextField
          control={control}
          name="room"
          icon="meeting-room"
          label={t("common.room")}
          placeholder={t("common.notSet")}
        />
      </CardList>
      {target && <FormScheduleWarnings control={control} isNew={!original} />}
      <PlanFields />
      <DeferredContent>
        <EvaluationFields control={control} lockedDetail={original?.isGraded ? original : null} />
        <Section title={t("activities.details")}>
          <CardList>
            <TextField
              control={control}
              name="title"
              label={t("activities.title")}
              placeholder={t("activities.titlePlaceholder")}
            />
            <TextField
              control={control}
              name="recordingUrl"
              kind="url"
              enterKeyHint="done"
              label={t("activities.recordingLink")}
              placeholder="https://"
            />
          </CardList>
        </Section>
      </DeferredContent>
    </FormScreen>
  );
}
