import type { KeyboardEvent, ReactNode } from "react";
import { View } from "react-native";
import { touchableStyle, type KeyProps } from "./Touchable";

let overlapping = false;
window.addEventListener(
  "touchstart",
  ({ touches }) => (overlapping = touches.length > 1),
  { capture: true, passive: true },
);

/** A browser sends no click for touches that overlap, so each counts as it lifts. A scroll or pinch cancels it. */
export function TwoThumbKey({
  onPress,
  shades,
  style,
  disabled,
  role = "button",
  ...rest
}: KeyProps): ReactNode {
  const press = (): void => void (disabled || onPress());
  const web = {
    // index.html shows the press, which spares two renders on every tap.
    dataSet: { key: "" },
    onClick: press,
    // A button turns its keys into clicks by itself.
    onKeyDown(event: KeyboardEvent) {
      if (role === "button" || ![" ", "Enter"].includes(event.key)) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <View
      {...rest}
      {...web}
      role={role}
      aria-disabled={disabled}
      onPointerUp={({ nativeEvent }) =>
        overlapping && nativeEvent.pointerType === "touch" && press()
      }
      onTouchEnd={(event) => overlapping && event.preventDefault()}
      style={[touchableStyle(shades, { disabled, pressed: false }), style]}
    />
  );
}
