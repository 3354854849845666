import type { KeyboardEvent, ReactNode } from "react";
import { View } from "react-native";
import { touchableStyle, useKeyPress, type KeyProps } from "./Touchable";

/** A finger that lands on something this soon after it scrolled is stopping it. */
const glideMs = 100;
const scrolledAt = new WeakMap<EventTarget, number>();
let stoppingScroll = false;
const early = { capture: true, passive: true };
window.addEventListener(
  "scroll",
  ({ target, timeStamp }) => target && scrolledAt.set(target, timeStamp),
  early,
);
window.addEventListener(
  "pointerdown",
  (event) => {
    stoppingScroll = event
      .composedPath()
      .some(
        (under) =>
          event.timeStamp - (scrolledAt.get(under) ?? -Infinity) < glideMs,
      );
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
  const web = {
    // index.html shows the press, which spares two renders on every tap.
    dataSet: { key: "" },
    onClick: press,
    onPointerUp({ nativeEvent }: { nativeEvent: unknown }) {
      const { pointerType, target } = nativeEvent as PointerEvent;
      if (pointerType !== "touch") return;
      // The click that follows would count it again, or hit whatever takes this key's place. The
      // listener is on the element itself, since React hears nothing from one that the press removed.
      target?.addEventListener("touchend", (end) => end.preventDefault(), {
        once: true,
      });
      if (!stoppingScroll) press();
    },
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
      style={[touchableStyle(shades, { disabled, pressed: false }), style]}
    />
  );
}
