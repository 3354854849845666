import { loadAllLater } from "../components/later";
import { keepOfflineCopy } from "../device/offlineCopy.web";

const idleMoment = (): Promise<unknown> =>
  new Promise((resolve) =>
    // Safari has no idle callback.
    typeof requestIdleCallback === "function"
      ? requestIdleCallback(resolve, { timeout: 100 })
      : setTimeout(resolve),
  );

let warming: Promise<void> | undefined;

/** Loads the other screens in idle moments, and then stores the app for offline use. */
export async function warmUp(): Promise<void> {
  if (__DEV__) return;
  await (warming ??= loadAllLater(idleMoment).then(keepOfflineCopy));
}
