import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// The browser moves the page for its keyboard by itself.
export { Fragment as KeyboardProvider } from "react";
export { View as AboveKeyboard } from "react-native";

/** It takes the focus, so that arrow keys can scroll a page that has no controls. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  return <ScrollView tabIndex={0} {...props} />;
}
