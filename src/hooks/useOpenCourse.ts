import { useState } from "react";

import type { Course } from "../models/course";
import { useGetActiveCourseQuery } from "../store/courseApi";
import { useIsFirstSyncPending } from "./useSync";

/** The active course, held back on a new device until the whole notebook has been downloaded. */
export function useOpenCourse(): Course | null {
  const { data: course = null } = useGetActiveCourseQuery();
  const isFirstSyncPending = useIsFirstSyncPending();
  const [isOpen, setIsOpen] = useState(course !== null);
  if (!isOpen && course && !isFirstSyncPending) setIsOpen(true);
  return isOpen ? course : null;
}
