import type { ReactNode } from "react";
import {
  StyleSheet,
  View,
  type PointerEvent,
  type ViewStyle,
} from "react-native";
import { tapCounts } from "../../../components/secondTap";
import type { InstantProps } from "./instantProps";

/** index.html shows the press, which spares two renders on every tap. */
function showHeld({ currentTarget, type }: PointerEvent): void {
  (currentTarget as unknown as Element).toggleAttribute(
    "data-held",
    type === "pointerdown",
  );
}

/** A button that fires on touch. Each finger has its own pointer events. */
export function Instant({
  label,
  onTap,
  shades,
  style,
  children,
}: InstantProps): ReactNode {
  const web = {
    // A keyboard or screen reader clicks without a pointer, so with no click count.
    onClick: ({ detail }: MouseEvent) => detail === 0 && onTap(),
    // Only this event of a mouse tells whether its click is the second of a double.
    onMouseDown: ({ button }: MouseEvent) =>
      button === 0 && tapCounts() && onTap(),
  };
  return (
    <View
      {...web}
      role="button"
      aria-label={label}
      onPointerDown={(event) => {
        if (event.nativeEvent.button !== 0) return;
        showHeld(event);
        if (event.nativeEvent.pointerType !== "mouse" && tapCounts()) onTap();
      }}
      onPointerUp={showHeld}
      // The touch has counted, so the browser needn't play it again as mouse events.
      onTouchEnd={(event) => event.preventDefault()}
      onPointerLeave={showHeld}
      style={[
        style,
        styles.noBrowserGestures,
        { backgroundColor: shades.rest },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  noBrowserGestures: {
    cursor: "pointer",
    touchAction: "none",
    userSelect: "none",
  } as ViewStyle,
});
