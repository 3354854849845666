import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { ScrollView as FormScroll } from "react-native";
export { KeyboardProvider } from "react-native-keyboard-controller";

/** Shrinks by the keyboard's height, so that fields and the footer stay above it. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
