import { useEffect } from "react";

/** Reports the digits, "Backspace" and "Enter" that a laptop's keyboard sends to no control. */
export function useTypedKeys(onKey: ((key: string) => void) | undefined): void {
  useEffect(() => {
    function hear(event: KeyboardEvent): void {
      const { key, ctrlKey, metaKey, altKey } = event;
      if (
        !onKey ||
        ctrlKey ||
        metaKey ||
        altKey ||
        !/^(\d|Backspace|Enter)$/.test(key)
      )
        return;
      const focused = document.activeElement as HTMLElement | null;
      if (focused?.closest("input, textarea, [aria-modal]")) return;
      if (key === "Enter" && focused?.matches("button, [aria-checked]")) return;
      event.preventDefault();
      // Enter after a number means the pad's action, and not the control that was clicked before.
      focused?.blur();
      onKey(key);
    }
    window.addEventListener("keydown", hear);
    return () => window.removeEventListener("keydown", hear);
  }, [onKey]);
}
