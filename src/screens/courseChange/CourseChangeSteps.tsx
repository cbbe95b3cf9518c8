import { zodResolver } from "@hookform/resolvers/zod";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { isEqual, pick } from "es-toolkit";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ProgressScreen } from "../../components/layout/ProgressScreen";
import { changeCourse } from "../../database/courseChange";
import { useConfirmDiscard } from "../../hooks/useConfirmDiscard";
import { useNotebook } from "../../hooks/useNotebook";
import { useTask } from "../../hooks/useTask";
import { type Course, courseSchema } from "../../models/course";
import { type CourseChangePlan, suggestNextCourse } from "../../models/courseChange";
import { getToday } from "../../models/dates";
import { describeSaveError } from "../../translations/describeError";
import type { Roster } from "../students/useRoster";
import { CourseStartedStep } from "./CourseStartedStep";
import { GroupsStep } from "./GroupsStep";
import { LevelsStep } from "./LevelsStep";
import { NewCourseStep } from "./NewCourseStep";
import { StudentsStep } from "./StudentsStep";
import { SummaryStep } from "./SummaryStep";

type StepName = "course" | "students" | "levels" | "groups" | "summary";

const DETAIL_FIELDS = ["name", "startDate", "endDate", "gradeScale"] as const;

function listSteps({ students, groups }: Roster): StepName[] {
  const studentSteps: StepName[] = students.length > 0 ? ["students", "levels"] : [];
  const groupSteps: StepName[] = groups.length > 0 ? ["groups"] : [];
  return ["course", ...studentSteps, ...groupSteps, "summary"];
}

/** Holds the teacher's choices, so that going back or a failed change loses none of them. */
export function CourseChangeSteps({ source, roster }: { source: Course; roster: Roster }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const confirmDiscard = useConfirmDiscard();
  const [suggestedCourse] = useState(() => suggestNextCourse(source, getToday()));
  const form = useForm<Course>({
    resolver: zodResolver(courseSchema),
    defaultValues: suggestedCourse,
  });
  const initialPlan: CourseChangePlan = {
    sourceCourseId: source.id,
    details: pick(suggestedCourse, DETAIL_FIELDS),
    studentIds: [],
    groupIds: [],
    isEveryoneMovedUp: false,
    levels: {},
    keepsSlots: true,
    keepsRepertoire: true,
  };
  const [plan, setPlan] = useState(initialPlan);
  const [step, setStep] = useState<StepName>("course");
  const { task, runTask } = useTask<void>();

  const steps = listSteps(roster);
  const shownSteps = steps.filter((name) => name !== "levels" || plan.studentIds.length > 0);
  const moveStep = (offset: number) =>
    setStep(shownSteps[shownSteps.indexOf(step) + offset] ?? step);
  const updatePlan = (fields: Partial<CourseChangePlan>) => setPlan({ ...plan, ...fields });
  const { isDirty } = useFormState({ control: form.control });
  const hasEdits = isDirty || !isEqual(plan, initialPlan);

  async function handleBack(action: NavigationAction) {
    if (task.status === "running") return;
    if (step !== "course") moveStep(-1);
    else if (await confirmDiscard()) navigation.dispatch(action);
  }

  const isGuarded = task.status !== "done" && (step !== "course" || hasEdits);
  usePreventRemove(isGuarded, ({ data }) => void handleBack(data.action));

  if (task.status === "done") return <CourseStartedStep source={source} plan={plan} />;
  if (task.status === "running") {
    return (
      <ProgressScreen
        icon="event-repeat"
        tone="tutoring"
        title={t("archive.change.progress", { name: plan.details.name })}
        progress={task.progress}
        caption={t("maintenance.keepOpen")}
      />
    );
  }

  const frame = {
    stepNumber: steps.indexOf(step) + 1,
    stepCount: steps.length,
    onContinue: () => moveStep(1),
  };
  const stepProps = { frame, roster, plan, onChange: updatePlan };
  switch (step) {
    case "course": {
      const onContinue = form.handleSubmit((course) => {
        updatePlan({ details: pick(course, DETAIL_FIELDS) });
        moveStep(1);
      });
      return (
        <NewCourseStep frame={{ ...frame, onContinue }} source={source} control={form.control} />
      );
    }
    case "students":
      return <StudentsStep {...stepProps} />;
    case "levels":
      return <LevelsStep {...stepProps} />;
    case "groups":
      return <GroupsStep {...stepProps} />;
    case "summary": {
      const onContinue = () =>
        runTask((onProgress) =>
          notebook.write((transaction) => changeCourse(transaction, plan, onProgress)),
        );
      return (
        <SummaryStep
          {...stepProps}
          frame={{ ...frame, onContinue }}
          source={source}
          saveError={task.status === "failed" ? describeSaveError(task.error) : undefined}
        />
      );
    }
  }
}
