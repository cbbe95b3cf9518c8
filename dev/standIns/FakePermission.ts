import type { PermissionState } from "../../src/interfaces/Permission";

/** A system permission whose prompt is answered at once with `promptAnswer`. */
export class FakePermission {
  state: PermissionState = "undetermined";
  promptAnswer: PermissionState = "granted";

  request(): PermissionState {
    if (this.state === "undetermined") this.state = this.promptAnswer;
    return this.state;
  }
}
