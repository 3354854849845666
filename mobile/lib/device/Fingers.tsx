import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type ManualGesture,
} from "react-native-gesture-handler";
import type { Finger, FingerListener, FingersProps } from "./Fingers.types";

/** How long a finger that was cancelled along with another has to show that it is still down. */
const survivalMs = 1000;

/**
 * A pan follows the middle of all touches, and ends by rules of its own. A manual gesture only reports.
 * When iOS cancels one touch, gesture-handler cancels them all, and goes on reporting the rest under
 * the id -1. Those get their own ids back here.
 */
function followEach(listener: FingerListener): ManualGesture {
  const byTouchId = new Map<number, Finger>();
  let cancelled: Finger[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextId = 0;

  function confirmCancelled(survivor?: Finger): void {
    clearTimeout(timer);
    for (const one of cancelled) if (one !== survivor) listener.cancel(one.id);
    cancelled = [];
  }
  function survivorNear({ x, y }: Finger): Finger | undefined {
    const distance = (one: Finger): number => Math.hypot(one.x - x, one.y - y);
    const [nearest] = cancelled.sort((a, b) => distance(a) - distance(b));
    confirmCancelled(nearest);
    return nearest;
  }
  function report(touch: Finger, event: "move" | "up"): void {
    const known = byTouchId.get(touch.id) ?? survivorNear(touch);
    if (!known) return;
    const finger = { id: known.id, x: touch.x, y: touch.y };
    if (event === "move") byTouchId.set(touch.id, finger);
    else byTouchId.delete(touch.id);
    listener[event](finger);
  }

  // Callbacks chained straight onto Gesture.Manual() are compiled to worklets, each with its own copy of the state.
  const manual = Gesture.Manual();
  return manual
    .withTestId("fingers")
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) => {
      for (const { id, x, y, absoluteX, absoluteY } of changedTouches) {
        const finger = { id: nextId++, x, y };
        byTouchId.set(id, finger);
        listener.down(finger, { x: absoluteX, y: absoluteY });
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      for (const touch of changedTouches) report(touch, "move");
    })
    .onTouchesUp(({ changedTouches }) => {
      for (const touch of changedTouches) report(touch, "up");
    })
    .onTouchesCancelled(() => {
      confirmCancelled();
      cancelled = [...byTouchId.values()];
      byTouchId.clear();
      if (cancelled.length < 2) confirmCancelled();
      else timer = setTimeout(() => confirmCancelled(), survivalMs);
    });
}

/** A surface that follows each finger by itself, also beyond its edges. */
export function Fingers({ listener, ...view }: FingersProps): ReactNode {
  const gesture = useMemo(() => followEach(listener), [listener]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
