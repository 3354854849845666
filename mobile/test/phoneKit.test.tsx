// Where a phone treats the kit differently from a browser.
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import {
  AccessibilityInfo,
  PixelRatio,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { Button } from "../lib/components/Button";
import { Dialog } from "../lib/components/Dialog";
import { DialogHost } from "../lib/components/DialogHost";
import { Field } from "../lib/components/Field";
import { TitleBar } from "../lib/components/Screen";
import { noteScreenChange } from "../lib/components/secondTap";
import { TouchWatcher } from "../lib/components/TouchWatcher";
import { AtPictureSize } from "../lib/device/AtPictureSize";
import { nativeSource } from "./nativeSource";

// React Native's own TextInput runs, and this hears what it tells the native view.
const mockCommand = jest.fn();
jest.unmock("react-native/Libraries/Components/TextInput/TextInput");
jest.mock("react-native/Libraries/Utilities/codegenNativeCommands", () => ({
  __esModule: true,
  default: ({ supportedCommands }) =>
    Object.fromEntries(
      supportedCommands.map((name) => [
        name,
        (_view, ...args) => mockCommand(name, ...args),
      ]),
    ),
}));

/** The nearest value of a style, on the element or around it. */
const styleAround = (element, name) =>
  element &&
  (StyleSheet.flatten(element.props.style)?.[name] ??
    styleAround(element.parent, name));

test("a field in a dialog keeps what is typed, and is rewritten only when its screen refuses that", () => {
  function DigitsOnly() {
    const [text, setText] = useState("");
    return (
      <Dialog title="Add a team">
        <Field
          label="Number"
          value={text}
          onChangeText={(typed) => setText(typed.replace(/\D/g, ""))}
        />
      </Dialog>
    );
  }
  render(
    <DialogHost>
      <DigitsOnly />
    </DialogHost>,
    { createNodeMock: () => ({}) },
  );
  const type = (text) =>
    fireEvent(screen.getByLabelText("Number"), "change", {
      nativeEvent: { text, eventCount: text.length },
    });
  type("1");
  type("12");
  expect(mockCommand.mock.calls).toEqual([]);
  type("12x");
  expect(mockCommand.mock.calls).toEqual([
    ["setTextAndSelection", 3, "12", -1, -1],
  ]);
});

test("a dialog is a native view of its own, and takes the screen reader's focus", () => {
  expect(
    nativeSource(
      "react-native/ReactCommon/react/renderer/components/view/ViewShadowNode.cpp",
    ),
  ).toMatch(/bool formsStackingContext =[^;]+accessibilityViewIsModal/);
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  render(
    <DialogHost>
      <Dialog title="Delete it?" />
    </DialogHost>,
  );
  expect(screen.getByLabelText("Delete it?")).toHaveProp(
    "accessibilityViewIsModal",
    true,
  );
  expect(
    AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([view, event]) => [
      view.props.role,
      event,
    ]),
  ).toEqual([["dialog", "focus"]]);
});

test("a double tap opens a slow screen once, though its second half is heard late", () => {
  jest.useFakeTimers();
  const openScreen = jest.fn(() => {
    jest.advanceTimersByTime(600);
    noteScreenChange();
  });
  render(
    <TouchWatcher>
      <Button label="Standings" onPress={openScreen} />
    </TouchWatcher>,
  );
  function tapAt(timestamp) {
    const button = screen.getByRole("button");
    fireEvent(button, "touchStart", {
      nativeEvent: { pageX: 50, pageY: 50, timestamp },
    });
    fireEvent.press(button);
  }
  tapAt(5000);
  tapAt(5150);
  expect(openScreen).toHaveBeenCalledTimes(1);
  tapAt(5600);
  expect(openScreen).toHaveBeenCalledTimes(2);
  jest.useRealTimers();
});

test("a long title can't take the room of Back", () => {
  render(<TitleBar title={"A long name ".repeat(9)} />);
  const back = screen.getByRole("button", { name: "Back" });
  expect([
    styleAround(back, "flexBasis"),
    styleAround(back, "flexShrink"),
  ]).toEqual([null, null]);
});

test("on iOS a drawing is laid out at the size of the picture that it becomes", () => {
  expect(
    nativeSource("react-native-svg/apple/Elements/RNSVGSvgView.mm"),
  ).toContain("[self drawToContext:context withRect:[self bounds]]");
  render(
    <AtPictureSize size={{ width: 600 * PixelRatio.get(), height: 900 }}>
      <View testID="drawing" />
    </AtPictureSize>,
  );
  const drawing = screen.getByTestId("drawing");
  fireEvent(drawing, "layout", { nativeEvent: { layout: { width: 300 } } });
  expect([
    styleAround(drawing, "width"),
    styleAround(drawing, "transform"),
  ]).toEqual(Platform.OS === "ios" ? [600, [{ scale: 0.5 }]] : [null, null]);
});
