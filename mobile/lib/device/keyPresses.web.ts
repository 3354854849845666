import type { KeyboardEvent } from "react";

/** `onKey` says whether it used the key. If it did, the browser doesn't also scroll. */
export function keyPresses(
  onKey: (key: string, at: number) => boolean,
): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
      if (!isShortcut && onKey(event.key, event.timeStamp))
        event.preventDefault();
    },
  };
}
