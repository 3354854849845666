import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

const catchers = new Set<(event: PopStateEvent) => void>();
window.addEventListener("popstate", (event) => {
  for (const catcher of catchers) catcher(event);
});

/**
 * While `held`, the browser's Back, and Android's in a home-screen app, calls `onBack` instead of
 * leaving. The router would reset its whole state without asking the screen.
 */
export function useBrowserBack(held: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!held) return;
    let entry: { state: unknown; href: string };
    function stay(event: PopStateEvent): void {
      if (!navigation.isFocused() || location.href === entry.href) return;
      event.stopImmediatePropagation();
      history.pushState(entry.state, "", entry.href);
      back();
    }
    // The router writes a new screen's history entry after its first effects.
    const timer = setTimeout(() => {
      entry = { state: history.state, href: location.href };
      catchers.add(stay);
    });
    return () => {
      clearTimeout(timer);
      catchers.delete(stay);
    };
  }, [held, navigation]);
}
