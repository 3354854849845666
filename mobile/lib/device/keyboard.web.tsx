import { useEffect, type ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// The whole page shrinks for the keyboard, so no part of it has to.
export { View as AboveKeyboard } from "react-native";

/**
 * Chrome shrinks the page for its keyboard, as index.html asks. Safari lays the keyboard over the
 * page and slides the page up, so there the app is fitted to the part that can still be seen.
 */
function fitToVisibleArea({ height, offsetTop, scale }: VisualViewport): void {
  const { style } = document.body;
  const zoomedIn = scale > 1.01;
  const covered =
    !zoomedIn && height < document.documentElement.clientHeight - 1;
  const before = style.height;
  style.height = covered ? `${height}px` : "";
  style.transform = covered ? `translateY(${offsetTop}px)` : "";
  if (covered && style.height !== before)
    document.activeElement?.scrollIntoView({ block: "nearest" });
}

export function KeyboardProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  useEffect(() => {
    const area = window.visualViewport;
    const leaving = new AbortController();
    for (const change of ["resize", "scroll"])
      area?.addEventListener(change, () => fitToVisibleArea(area), {
        signal: leaving.signal,
      });
    return () => leaving.abort();
  }, []);
  return children;
}

/** It takes the focus, so that arrow keys can scroll a page that has no controls. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  return <ScrollView tabIndex={0} {...props} />;
}
