import type { ReactNode } from "react";
import { Pressable, type ViewStyle } from "react-native";
import type { InstantProps } from "./instantProps";

export { View as TouchRoot } from "react-native";

const noBrowserGestures = {
  touchAction: "none",
  userSelect: "none",
} as ViewStyle;

/** A button that fires on touch. Each finger has its own pointer events. */
export function Instant({
  label,
  onTap,
  onHeldChange,
  style,
  children,
}: InstantProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPointerDown={({ nativeEvent }) => {
        if (nativeEvent.button !== 0) return;
        onHeldChange(true);
        onTap();
      }}
      onPointerUp={() => onHeldChange(false)}
      onPointerLeave={() => onHeldChange(false)}
      onPress={({ nativeEvent }) => {
        // A keyboard or screen reader presses without a pointer, so with no click count.
        if ("detail" in nativeEvent && nativeEvent.detail === 0) onTap();
      }}
      style={[style, noBrowserGestures]}
    >
      {children}
    </Pressable>
  );
}
