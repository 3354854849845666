/** `impossible` is a browser tab that may not keep a copy, as on plain HTTP. */
export type OfflineCopy = "saving" | "ready" | "impossible";

/** Whether the web app will open with no signal. An installed phone app always does, and says nothing. */
export function useOfflineCopy(): OfflineCopy | undefined {
  return undefined;
}
