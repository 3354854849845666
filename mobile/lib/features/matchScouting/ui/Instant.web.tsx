import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { tapCounts } from "../../../components/secondTap";
import { usePointers } from "../../../components/usePointers.web";
import type { InstantProps } from "./instantProps";

/** A button that fires on touch. Each finger has its own pointer events. */
export function Instant({
  label,
  onTap,
  shades,
  style,
  children,
}: InstantProps): ReactNode {
  const zone = usePointers(({ type, button, pointerType }, element) => {
    const lands = type === "pointerdown" && button === 0;
    // index.html shows the press, which spares two renders on every tap.
    if (lands || type === "pointerup" || type === "pointerout")
      element.toggleAttribute("data-held", lands);
    if (lands && pointerType !== "mouse" && tapCounts()) onTap();
  });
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
      ref={zone}
      role="button"
      aria-label={label}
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
