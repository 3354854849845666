import type { ReactNode } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "./Overlay";

/** Covers the app, holds the keyboard's focus, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** A browser's screen reader stays inside a modal by itself. */
export function Underlay({ children }: { children: ReactNode }): ReactNode {
  return children;
}
