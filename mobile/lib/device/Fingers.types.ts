import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

/** A finger, pen or mouse, in points from the surface's top left corner. */
export type Finger = { id: number; x: number; y: number };

export type FingerListener = {
  /** `onScreen` is given where the root's touch watcher may hear of the finger too late. */
  down(finger: Finger, onScreen?: { x: number; y: number }): void;
  move(finger: Finger): void;
  up(finger: Finger): void;
  /** The system took the touch away, as it does for a call or for what it takes to be a palm. */
  cancel(id: number): void;
};

export type FingersProps = {
  /** Must keep its identity while a finger is down. */
  listener: FingerListener;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};
