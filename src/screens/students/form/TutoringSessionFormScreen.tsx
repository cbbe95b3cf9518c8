import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../../components/fields/DateTimeField";
import { NumberField } from "../../../components/fields/NumberField";
import { TextField } from "../../../components/fields/TextField";
import { FormScreen } from "../../../components/layout/FormScreen";
import { CardList } from "../../../components/lists/CardList";
import { useCourse } from "../../../hooks/useCourse";
import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { toDateTimeString } from "../../../models/dates";
import { buildTutoringSession, tutoringSessionSchema } from "../../../models/tutoringLog";
import { useLogTutoringSessionMutation } from "../../../store/studentsApi";

export function TutoringSessionFormScreen({ route }: ScreenProps<"TutoringSessionForm">) {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const courseId = useCourse().id;
  const [logTutoringSession] = useLogTutoringSessionMutation();
  const [defaultValues] = useState(() => buildTutoringSession(toDateTimeString(new Date())));
  const form = useForm({ resolver: zodResolver(tutoringSessionSchema), defaultValues });
  const { control } = form;

  return (
    <FormScreen
      title={t("students.tutoring.log")}
      form={form}
      onSubmit={(session) => logTutoringSession({ ...session, courseId, studentId }).unwrap()}
    >
      <CardList>
        <TextField
          control={control}
          name="content"
          kind="multiline"
          label={t("students.tutoring.content")}
          autoFocus
        />
        <TextField
          control={control}
          name="tasks"
          kind="multiline"
          label={t("students.tutoring.tasks")}
        />
      </CardList>
      <CardList>
        <DateTimeField
          control={control}
          name="start"
          mode="datetime"
          icon="event"
          label={t("students.tutoring.start")}
        />
        <NumberField
          control={control}
          name="durationMin"
          isInteger
          icon="timelapse"
          label={t("common.duration")}
          unit={t("common.minuteUnit")}
        />
      </CardList>
    </FormScreen>
  );
}
