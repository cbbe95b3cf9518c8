import { PendingScreen } from "../../../components/layout/PendingScreen";
import { useCourse } from "../../../hooks/useCourse";
import { ACTIVITY_TYPES, type ActivityType, buildActivity } from "../../../models/activity";
import { findNextSlotTime, getDefaultTiming } from "../../../models/activityPlanning";
import { toDateTimeString } from "../../../models/dates";
import { dateTimeSchema } from "../../../models/fields";
import { getMakeUpFields } from "../../../models/makeUp";
import { getTargetReference, type Target } from "../../../models/target";
import { useGetPlanningContextQuery } from "../../../store/activityApi";
import { ActivityForm } from "./ActivityForm";

interface NewActivityFormProps {
  studentId?: string;
  groupId?: string;
  type?: ActivityType;
  start?: string;
  makeUpForId?: string;
}

export function NewActivityForm({
  studentId,
  groupId,
  type,
  start,
  makeUpForId,
}: NewActivityFormProps) {
  const course = useCourse();
  const query = useGetPlanningContextQuery({
    courseId: course.id,
    targetId: studentId ?? groupId,
    makeUpForId,
  });
  const context = query.data;
  if (!context) return <PendingScreen query={query} />;

  function getTiming(target: Target | null) {
    const now = toDateTimeString(new Date());
    const slotTime = target && findNextSlotTime(course, target, context?.groups ?? [], now);
    const timing = getDefaultTiming(slotTime, now);
    // At the slot's own time, a make-up would replace the regular class.
    const defaultStart = makeUpForId ? getDefaultTiming(null, now).start : timing.start;
    // Route parameters can come from a link, so they are not trusted.
    return { ...timing, start: dateTimeSchema.safeParse(start).data ?? defaultStart };
  }

  return (
    <ActivityForm
      original={null}
      initialValues={buildActivity({
        courseId: course.id,
        type: type && ACTIVITY_TYPES.includes(type) ? type : "class",
        ...(context.target && getTargetReference(context.target)),
        ...getTiming(context.target),
        ...(context.cancelledActivity && getMakeUpFields(context.cancelledActivity)),
      })}
      initialTarget={context.target}
      makeUpForId={makeUpForId}
      getTiming={getTiming}
    />
  );
}
