import { Avatar } from "../../components/icons/Avatar";
import { StudentAvatar } from "../../components/icons/StudentAvatar";
import type { Target } from "../../models/target";

export function TargetAvatar({ target, size }: { target: Target; size?: "medium" | "large" }) {
  return target.kind === "student" ? (
    <StudentAvatar student={target.student} size={size} />
  ) : (
    <Avatar id={target.group.id} size={size} />
  );
}
