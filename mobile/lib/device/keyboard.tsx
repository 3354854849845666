import { useRef, type ReactNode } from "react";
import {
  ScrollView,
  TextInput,
  View,
  type ScrollViewProps,
  type ViewProps,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** Room under a field for its hint or error. */
const UNDER_FIELD = 32;

/** Shrinks by the keyboard's height, so that fields and the footer stay above it. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

/**
 * Keeps the field being typed in visible as the view shrinks for the keyboard or the field grows,
 * which iOS leaves to the app. The library's own scroll view would not allow for our footers.
 */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const shown = useRef({ top: 0, height: 0 });
  function reveal(): void {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_x, top, _width, height) => {
      const room = shown.current.height;
      const y = Math.min(top, top + height + UNDER_FIELD - room);
      // In a field taller than the view, the system follows the caret.
      if (height <= room && y > shown.current.top)
        scroll.current?.scrollTo({ y, animated: false });
    });
  }
  return (
    <ScrollView
      {...props}
      ref={scroll}
      innerViewRef={content}
      onScroll={({ nativeEvent }) => {
        shown.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
    />
  );
}
