import type { ReactNode } from "react";

import type { Course } from "../models/course";
import { CourseContext } from "./appContexts";

/** Sets the course that the screens inside show. It is null only during onboarding. */
export function CourseProvider({
  course,
  children,
}: {
  course: Course | null;
  children: ReactNode;
}) {
  return <CourseContext value={course}>{children}</CourseContext>;
}
