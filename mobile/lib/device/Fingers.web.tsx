import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { Finger, FingerListener, FingersProps } from "./Fingers.types";

function followEach(
  surface: HTMLElement,
  listener: FingerListener,
): () => void {
  const following = new AbortController();
  const on = (
    type: `pointer${"down" | "move" | "up" | "cancel"}`,
    hear: (event: PointerEvent) => void,
  ): void => surface.addEventListener(type, hear, { signal: following.signal });
  let corner = { left: 0, top: 0 };
  const fingerOf = ({ pointerId, clientX, clientY }: PointerEvent): Finger => ({
    id: pointerId,
    x: clientX - corner.left,
    y: clientY - corner.top,
  });

  on("pointerdown", (event) => {
    if (event.button !== 0) return;
    corner = surface.getBoundingClientRect();
    surface.setPointerCapture(event.pointerId);
    listener.down(fingerOf(event));
  });
  on("pointermove", (event) => listener.move(fingerOf(event)));
  on("pointerup", (event) => listener.up(fingerOf(event)));
  on("pointercancel", (event) => listener.cancel(event.pointerId));
  // Safari would otherwise go back on a stroke from the screen's edge, and magnify under a resting finger.
  surface.addEventListener("touchstart", (event) => event.preventDefault(), {
    passive: false,
    signal: following.signal,
  });
  return () => following.abort();
}

/** A surface that follows each finger by itself, also beyond its edges. */
export function Fingers({
  listener,
  style,
  children,
}: FingersProps): ReactNode {
  const surface = useRef<View>(null);
  useEffect(
    () => followEach(surface.current as unknown as HTMLElement, listener),
    [listener],
  );
  return (
    <View ref={surface} style={[style, styles.noBrowserGestures]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  noBrowserGestures: { touchAction: "none", userSelect: "none" } as ViewStyle,
});
