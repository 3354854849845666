import { useEffect, type ReactNode } from "react";
import { endDoubleTap, noteTouch } from "./secondTap";

function watch(): () => void {
  const watching = new AbortController();
  const early = { capture: true, passive: true, signal: watching.signal };
  let byMouse = false;
  function note(event: PointerEvent): void {
    byMouse = event.pointerType === "mouse";
    noteTouch({ x: event.clientX, y: event.clientY }, event.timeStamp);
  }
  window.addEventListener("pointerdown", note, early);
  window.addEventListener("pointerup", note, early);
  // The system counts a mouse's clicks, at the speed that its user has set.
  window.addEventListener(
    "mousedown",
    ({ detail }) => byMouse && detail < 2 && endDoubleTap(),
    early,
  );
  window.addEventListener("keydown", endDoubleTap, early);
  return () => watching.abort();
}

/** Tells the second-tap rule where each finger or click lands. */
export function TouchWatcher({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => watch(), []);
  return children;
}
