import { create } from "zustand";
import type { OfflineCopy } from "./offlineCopy";

const retryMs = 15_000;
// It exists only on HTTPS and localhost, and Safari can lack it even there.
const workers: ServiceWorkerContainer | undefined = __DEV__
  ? undefined
  : navigator.serviceWorker;

export const useOfflineCopy = create<OfflineCopy>(() => {
  if (!workers) return "impossible";
  return workers.controller ? "ready" : "saving";
});

/** Has the service worker store every file of the app. */
export async function keepOfflineCopy(): Promise<void> {
  if (!workers) return;
  const register = (): void =>
    void workers.register("/app/sw.js").catch(console.warn);
  register();
  // One lost request fails the whole download, and the browser doesn't try again by itself.
  const retries = setInterval(register, retryMs);
  await workers.ready;
  clearInterval(retries);
  useOfflineCopy.setState("ready");
}
