import { describeSaveError } from "../../translations/describeError";
import { showToast } from "./showToast";

/** For a write outside a form: `save(value).unwrap().catch(showSaveError)`. */
export function showSaveError(error: unknown): void {
  showToast(describeSaveError(error));
}
