import { useLayoutEffect, useRef, type Ref } from "react";
import type { View } from "react-native";

type Hear = (event: PointerEvent, key: Element) => void;

const hearers = new WeakMap<object, Hear>();

/** The click that follows a touch would count it again, or hit whatever takes the key's place. */
function dropClick(end: Event): void {
  if (end.cancelable) end.preventDefault();
}

function handOver(event: Event): void {
  const key = event.composedPath().find((under) => hearers.has(under));
  if (!key) return;
  const isTouch = !("pointerType" in event) || event.pointerType === "touch";
  if (isTouch) event.stopPropagation();
  if (event.type === "touchend") dropClick(event);
  // The page hears nothing more from a key that the touch removes.
  if (isTouch && event.type === "pointerdown")
    event.target?.addEventListener("touchend", dropClick, { once: true });
  if (event instanceof PointerEvent) hearers.get(key)?.(event, key as Element);
}

for (const type of [
  "pointerover",
  "pointerdown",
  "touchstart",
  "gotpointercapture",
  "pointerup",
  "lostpointercapture",
  "pointerout",
  "touchend",
])
  document.addEventListener(type, handOver, true);

/**
 * Gives the ref of a key that hears its own pointer events. A touch on it makes no click, and doesn't
 * reach React, which takes as long over a touch's eight events as over drawing what it changed.
 */
export function usePointers(hear: Hear): Ref<View> {
  const key = useRef<View>(null);
  useLayoutEffect(() => {
    if (key.current) hearers.set(key.current, hear);
  });
  return key;
}
