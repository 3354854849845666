import { createStore, type StoreApi } from "zustand/vanilla";
import type { Finger, FingerListener } from "../../device/Fingers.types";
import { extended, toPoint, type Point, type Trail } from "./drawing";

/** The way that one finger has come since it landed. */
export type Trace = { from: Point; to: Point; trail: Trail; isTap: boolean };

/** `live` is under the drawing finger now. `finished` changes each time that finger lifts. */
export type TraceStore = StoreApi<{ live?: Trace; finished?: Trace }>;

type Touch = {
  landed: Finger;
  trace: Trace;
  /** The furthest that it has been from where it landed, in points. */
  reach: number;
  /** No other touch has competed with it. */
  alone: boolean;
};

/** A finger that stays within this many points has tapped, or is resting. */
const restingReach = 8;
/** The system cancels what it takes for a palm, so a cancelled touch must have come this far to be kept. */
const cancelledReach = 40;

/**
 * Tells the drawing finger from a resting palm, whichever lands first: the touch that has come
 * furthest draws. Any other that is down when its stroke ends is ignored until it lifts.
 */
export function traceOn(side: number): FingerListener & { store: TraceStore } {
  const store: TraceStore = createStore(() => ({}));
  const touches = new Map<number, Touch>();

  function drawing(): Touch | undefined {
    const [furthest] = [...touches.values()].sort((a, b) => b.reach - a.reach);
    return furthest?.alone || !furthest?.trace.isTap ? furthest : undefined;
  }
  const show = (): void => store.setState({ live: drawing()?.trace });

  function move({ id, x, y }: Finger): void {
    const touch = touches.get(id);
    if (!touch) return;
    const { landed, trace } = touch;
    const to = toPoint(x, y, side);
    touch.reach = Math.max(touch.reach, Math.hypot(x - landed.x, y - landed.y));
    const isTap = touch.reach < restingReach;
    touch.trace = { ...trace, to, trail: extended(trace.trail, to), isTap };
    show();
  }

  return {
    store,
    move,
    down(landed) {
      for (const other of touches.values()) other.alone = false;
      const from = toPoint(landed.x, landed.y, side);
      const trace = { from, to: from, trail: [[from]], isTap: true };
      touches.set(landed.id, {
        landed,
        trace,
        reach: 0,
        alone: touches.size === 0,
      });
      show();
    },
    up(finger) {
      move(finger);
      const touch = touches.get(finger.id);
      if (touch && touch === drawing()) {
        touches.clear();
        store.setState({ finished: touch.trace });
      }
      touches.delete(finger.id);
      show();
    },
    cancel(id) {
      const touch = touches.get(id);
      if (touch && touch === drawing() && touch.reach >= cancelledReach)
        store.setState({ finished: touch.trace });
      touches.delete(id);
      show();
    },
  };
}
