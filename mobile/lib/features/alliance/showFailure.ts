import { showToast } from "../../components/Toast";
import { messageOf } from "../../components/useAction";

/** For a save that has no button of its own to show its error. */
export function showFailure(error: unknown): void {
  showToast(messageOf(error));
}
