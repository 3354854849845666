import type { KeyboardEvent, ReactNode } from "react";
import { View } from "react-native";
import { touchableStyle, useKeyPress, type KeyProps } from "./Touchable";

/** A finger that lands this soon after a scroll is stopping it. */
const glideMs = 100;
let scrolledAt = -Infinity;
let stoppingScroll = false;
const early = { capture: true, passive: true };
window.addEventListener(
  "scroll",
  ({ timeStamp }) => (scrolledAt = timeStamp),
  early,
);
window.addEventListener(
  "pointerdown",
  ({ timeStamp }) => (stoppingScroll = timeStamp - scrolledAt < glideMs),
  early,
);

/**
 * A touch counts as it lifts, since a browser sends no click for touches that overlap or linger.
 * A scroll or pinch cancels it.
 */
export function TwoThumbKey(props: KeyProps): ReactNode {
  const { onPress, shades, style, disabled, role = "button", ...rest } = props;
  const press = useKeyPress(props);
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
        nativeEvent.pointerType === "touch" && !stoppingScroll && press()
      }
      // Its click would count it again.
      onTouchEnd={(event) => event.preventDefault()}
      style={[touchableStyle(shades, { disabled, pressed: false }), style]}
    />
  );
}
