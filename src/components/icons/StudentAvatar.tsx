import type { ComponentProps } from "react";

import { getInitials } from "../../models/initials";
import type { Student } from "../../models/student";
import { Avatar } from "./Avatar";

interface StudentAvatarProps extends Pick<ComponentProps<typeof Avatar>, "size"> {
  student: Student;
}

export function StudentAvatar({ student, size }: StudentAvatarProps) {
  return <Avatar id={student.id} initials={getInitials(student)} icon="person" size={size} />;
}
