import type { ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { noteTouch } from "./secondTap";

const sameBurstMs = 1000;
let last = { timestamp: -Infinity, at: 0 };

/**
 * A touch is heard late if the one before it opened a slow screen. The phone's own stamps say how
 * far apart they were, on a clock that starts anywhere and stops in sleep.
 */
function note({ nativeEvent }: GestureResponderEvent): void {
  const { pageX, pageY, timestamp } = nativeEvent;
  const gap = timestamp - last.timestamp;
  const at = gap < sameBurstMs ? last.at + gap : Date.now();
  last = { timestamp, at };
  noteTouch({ x: pageX, y: pageY }, at);
}

/** Tells the second-tap rule where each finger lands. */
export function TouchWatcher({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={{ flex: 1 }} onTouchStart={note}>
      {children}
    </View>
  );
}
