import type { ReactNode } from "react";
import { Touchable, type KeyProps } from "./Touchable";

let overlapping = false;
window.addEventListener(
  "touchstart",
  ({ touches }) => (overlapping = touches.length > 1),
  { capture: true, passive: true },
);

/** A browser sends no click for touches that overlap, so each counts as it lifts. A scroll or pinch cancels it. */
export function TwoThumbKey({ onPress, ...props }: KeyProps): ReactNode {
  return (
    <Touchable
      {...props}
      onPress={onPress}
      onPointerUp={({ nativeEvent }) => {
        if (
          overlapping &&
          nativeEvent.pointerType === "touch" &&
          !props.disabled
        )
          onPress();
      }}
      onTouchEnd={(event) => overlapping && event.preventDefault()}
    />
  );
}
