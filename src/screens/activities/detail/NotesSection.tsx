import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../components/feedback/showToast";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { useFormatter } from "../../../hooks/useFormatter";
import { useServices } from "../../../hooks/useServices";
import type { AgendaItem } from "../../../models/occurrences";
import { getTargetName } from "../../../models/target";
import { useUpdateActivityMutation } from "../../../store/activityApi";
import { AutosavedTextField } from "./AutosavedTextField";

/** What was worked on and the tasks for next time, saved as they are typed. */
export function NotesSection({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { sharing } = useServices();
  const [updateActivity] = useUpdateActivityMutation();
  const { activity, target } = item;
  // Share can be pressed before the last keystrokes are stored.
  const [unsavedTasks, setUnsavedTasks] = useState<{ text: string; storedText: string }>();
  const tasks = unsavedTasks?.storedText === activity.tasks ? unsavedTasks.text : activity.tasks;
  const createSaveHandler =
    (field: "content" | "exercises" | "tasks") => (text: string, originalText: string) =>
      updateActivity({
        item,
        fields: { [field]: text },
        original: { [field]: originalText },
      }).unwrap();

  async function shareTasks() {
    const heading = t("activities.sharedTasksHeading", {
      name: getTargetName(target),
      date: formatDate(activity.start, "weekdayLong"),
    });
    try {
      const outcome = await sharing.shareText(`${heading}\n${tasks.trim()}`);
      if (outcome === "copied") showToast(t("common.copied"));
    } catch {
      showToast(t("activities.shareFailed"));
    }
  }

  return (
    <Section
      title={t("activities.notes")}
      action={
        tasks.trim()
          ? { label: t("activities.shareTasks"), onPress: () => void shareTasks() }
          : undefined
      }
    >
      <CardList>
        <AutosavedTextField
          label={t("activities.content")}
          placeholder={t("activities.contentPlaceholder")}
          storedText={activity.content}
          onSave={createSaveHandler("content")}
        />
        <AutosavedTextField
          label={t("activities.exercises")}
          placeholder={t("activities.exercisesPlaceholder")}
          storedText={activity.exercises}
          onSave={createSaveHandler("exercises")}
        />
        <AutosavedTextField
          label={t("activities.tasks")}
          placeholder={t("activities.tasksPlaceholder")}
          storedText={activity.tasks}
          onChangeText={(text) => setUnsavedTasks({ text, storedText: activity.tasks })}
          onSave={createSaveHandler("tasks")}
        />
      </CardList>
    </Section>
  );
}
