import type { Target } from "../../models/target";
import { Avatar } from "./Avatar";
import { StudentAvatar } from "./StudentAvatar";

export function TargetAvatar({ target, size }: { target: Target; size?: "medium" | "large" }) {
  return target.kind === "student" ? (
    <StudentAvatar student={target.student} size={size} />
  ) : (
    <Avatar id={target.group.id} size={size} />
  );
}
