import type { ReactNode } from "react";
import { View } from "react-native";
import { noteTouch } from "./secondTap";

/** Tells the second-tap rule where each finger lands. */
export function TouchWatcher({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={({ nativeEvent: { pageX, pageY } }) =>
        noteTouch({ x: pageX, y: pageY })
      }
    >
      {children}
    </View>
  );
}
