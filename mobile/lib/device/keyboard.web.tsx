// The browser moves the page for its keyboard by itself.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as FormScroll, View as AboveKeyboard } from "react-native";
