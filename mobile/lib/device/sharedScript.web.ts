import { create } from "zustand";

/** How much of the shared script has come over the network, if it has to. */
export const useDownloadPercent = create<number | undefined>(() => undefined);

/** A script element reports no progress, so this first fetches its file into the browser's cache. */
async function download(url: string, bytes: number): Promise<void> {
  const { ok, body } = await fetch(url);
  if (!ok || !body) throw new Error(`${url} was refused.`);
  const reader = body.getReader();
  let received = 0;
  for (let piece; !(piece = await reader.read()).done;) {
    received += piece.value.length;
    useDownloadPercent.setState(
      Math.min(100, Math.floor((100 * received) / bytes)),
    );
  }
}

async function load(): Promise<void> {
  const tag = document.querySelector<HTMLMetaElement>(
    "meta[name=shared-script]",
  );
  // The development server makes no such script.
  if (!tag) return;
  if (!navigator.serviceWorker?.controller)
    await download(tag.content, Number(tag.dataset.bytes));
  await new Promise((onload, onerror) =>
    document.head.append(
      Object.assign(document.createElement("script"), {
        src: tag.content,
        onload,
        onerror,
      }),
    ),
  );
}

let loading: Promise<boolean> | undefined;

/**
 * Expo puts the code that two on-demand scripts share into one more script, which has to run before
 * either. Our build takes it off the launch and names it in the page. False if it can't be fetched.
 */
export function loadSharedScript(): Promise<boolean> {
  return (loading ??= load()
    .then(
      () => true,
      () => {
        loading = undefined;
        return false;
      },
    )
    .finally(() => useDownloadPercent.setState(undefined)));
}
