import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { InstantProps } from "./instantProps";

/** A button that fires on touch. Each finger has its own pointer events. */
export function Instant({
  label,
  onTap,
  onHeldChange,
  style,
  children,
}: InstantProps): ReactNode {
  const web = {
    // A keyboard or screen reader clicks without a pointer, so with no click count.
    onClick: ({ detail }: MouseEvent) => detail === 0 && onTap(),
  };
  return (
    <View
      {...web}
      role="button"
      aria-label={label}
      onPointerDown={({ nativeEvent }) => {
        if (nativeEvent.button !== 0) return;
        onHeldChange(true);
        onTap();
      }}
      onPointerUp={() => onHeldChange(false)}
      // The touch has counted, so the browser needn't play it again as mouse events.
      onTouchEnd={(event) => event.preventDefault()}
      onPointerLeave={() => onHeldChange(false)}
      style={[style, styles.noBrowserGestures]}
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
