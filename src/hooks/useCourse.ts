import type { Course } from "../models/course";
import { CourseContext } from "../provider/appContexts";
import { useRequiredContext } from "./useRequiredContext";

/** The course being viewed. When `archived` is true, the screen offers no edits. */
export function useCourse(): Course {
  return useRequiredContext(CourseContext, "CourseProvider");
}
