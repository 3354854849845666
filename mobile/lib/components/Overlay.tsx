import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { AccessibilityInfo, BackHandler, StyleSheet, View } from "react-native";

export type OverlayProps = {
  label: string;
  onClose(): void;
  children: ReactNode;
};

/**
 * Covers the app, and takes Android's Back. It is no native modal, because iOS refuses one that
 * arrives while another is leaving.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const close = useEffectEvent(onClose);
  const view = useRef<View>(null);
  useEffect(() => {
    // A screen reader would stay on the button that opened it, which is now hidden.
    if (view.current)
      AccessibilityInfo.sendAccessibilityEvent(view.current, "focus");
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
  return (
    <View
      ref={view}
      role="dialog"
      // A View ignores aria-modal, and would then be left out of the native tree along with its escape.
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** What an overlay may lie over. While `covered`, a screen reader passes it by. */
export function Underlay({
  covered,
  children,
}: {
  covered: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
