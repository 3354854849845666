import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { shippedSeasons } from "@toolbox/rules/season";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Zones } from "./Zones";

function show() {
  const onTap = jest.fn();
  render(
    <Zones
      season={shippedSeasons()[0]!}
      events={[]}
      landscape={false}
      turn={0}
      isClosed={() => false}
      onTap={onTap}
    />,
  );
  return onTap;
}

test("each finger that lands records an event before it lifts", () => {
  const onTap = show();
  for (const [id, label] of ["Made 3", "Missed 1"].entries()) {
    const { gesture } = screen
      .UNSAFE_getAllByType(GestureDetector)
      .find(
        ({ props }) => props.children.props.accessibilityLabel === label,
      )!.props;
    act(() =>
      DeviceEventEmitter.emit("onGestureHandlerEvent", {
        handlerTag: gesture.handlerTag,
        eventType: 1,
        changedTouches: [{ id }],
        allTouches: [{ id }],
      }),
    );
  }
  expect(onTap.mock.calls).toEqual([
    ["hit", 3],
    ["miss", 1],
  ]);
});

test("a screen reader can activate a zone", () => {
  const onTap = show();
  fireEvent(screen.getByLabelText("Tip, 0 so far"), "accessibilityAction", {
    nativeEvent: { actionName: "activate" },
  });
  expect(onTap.mock.calls).toEqual([["tip", 1]]);
});
