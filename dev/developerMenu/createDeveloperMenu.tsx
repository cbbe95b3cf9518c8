import type { ExtraScreen } from "../../src/interfaces/ExtraScreen";
import type { StandIns } from "../standIns/createStandIns";
import { DeveloperMenu } from "./DeveloperMenu";

/** `standIns` is null on a phone, which has the real services. */
export function createDeveloperMenu(standIns: StandIns | null): ExtraScreen {
  return {
    title: "Developer",
    icon: "code",
    component: () => <DeveloperMenu standIns={standIns} />,
  };
}
