import type { KeyboardEvent, ReactNode } from "react";
import { View } from "react-native";
import { touchableStyle, useKeyPress, type KeyProps } from "./Touchable";
import { usePointers } from "./usePointers.web";

/** A finger that lands on something this soon after a swipe moved it is stopping it. */
const glideMs = 100;
/** Only a swipe glides. A page also scrolls by itself, as when a notice comes in above. */
let swipe: { lastScroll?: Event } | undefined;
let stoppingScroll = false;
const early = { capture: true, passive: true };
window.addEventListener("pointercancel", () => (swipe = {}), early);
window.addEventListener(
  "scroll",
  (lastScroll) => (swipe &&= { lastScroll }),
  early,
);
window.addEventListener(
  "pointerdown",
  (landing) => {
    const { target, timeStamp = -Infinity } = swipe?.lastScroll ?? {};
    swipe = undefined;
    stoppingScroll =
      landing.timeStamp - timeStamp < glideMs &&
      landing.composedPath().some((under) => under === target);
  },
  early,
);

/**
 * A touch counts as it lifts, since a browser sends no click for touches that overlap or linger.
 * A scroll or pinch cancels it.
 */
export function TwoThumbKey(props: KeyProps): ReactNode {
  const { onPress, shades, style, disabled, role = "button", ...rest } = props;
  const press = useKeyPress(props);
  const key = usePointers(({ type, pointerType }) => {
    if (type === "pointerup" && pointerType === "touch" && !stoppingScroll)
      press();
  });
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
      ref={key}
      role={role}
      aria-disabled={disabled}
      style={[touchableStyle(shades, { disabled, pressed: false }), style]}
    />
  );
}
