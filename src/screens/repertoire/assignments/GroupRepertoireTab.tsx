import type { Group } from "../../../models/group";
import { TargetRepertoire } from "./TargetRepertoire";

export function GroupRepertoireTab({ group }: { group: Group }) {
  return <TargetRepertoire target={{ kind: "group", group }} />;
}
