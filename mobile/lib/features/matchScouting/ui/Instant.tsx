import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { noteTouch, tapCounts } from "../../../components/secondTap";
import type { InstantProps } from "./instantProps";

/**
 * A button that fires on touch. Pressable follows one finger at a time, so this uses a gesture
 * that never activates, and therefore never cancels the gesture under another finger.
 */
export function Instant({
  label,
  hint,
  onTap,
  shades,
  style,
  children,
}: InstantProps): ReactNode {
  const [held, setHeld] = useState(false);
  const touch = Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) => {
      setHeld(true);
      for (const { absoluteX, absoluteY } of changedTouches) {
        noteTouch({ x: absoluteX, y: absoluteY });
        if (tapCounts()) onTap();
      }
    })
    .onTouchesUp(() => setHeld(false))
    .onFinalize(() => setHeld(false));
  return (
    <GestureDetector gesture={touch}>
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityHint={hint}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onTap}
        collapsable={false}
        style={[
          style,
          { backgroundColor: held ? shades.pressed : shades.rest },
        ]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
