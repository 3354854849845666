import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { noteTouch } from "./secondTap";
import { touchableStyle, useKeyPress, type KeyProps } from "./Touchable";

/**
 * A button that counts a tap while another finger is down elsewhere, which Pressable drops.
 */
export function TwoThumbKey(props: KeyProps): ReactNode {
  const { onPress, shades, style, disabled = false, ...rest } = props;
  const press = useKeyPress(props);
  const [pressed, setPressed] = useState(false);
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .runOnJS(true)
    .maxDuration(10_000)
    .maxDistance(30)
    .onBegin(() => setPressed(true))
    .onEnd(({ absoluteX, absoluteY }, tapped) => {
      if (!tapped) return;
      noteTouch({ x: absoluteX, y: absoluteY });
      press();
    })
    .onFinalize(() => setPressed(false));
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-disabled={disabled}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => !disabled && onPress()}
        collapsable={false}
        {...rest}
        style={[touchableStyle(shades, { disabled, pressed }), style]}
      />
    </GestureDetector>
  );
}
