import { launch, press, stored, type } from "../../../../test/app";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

function land(label, absoluteX) {
  const { gesture } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(
      ({ props }) => props.children.props.accessibilityLabel === label,
    )!.props;
  const touches = [{ id: absoluteX, absoluteX, absoluteY: 700 }];
  return act(async () =>
    DeviceEventEmitter.emit("onGestureHandlerEvent", {
      handlerTag: gesture.handlerTag,
      eventType: 1,
      changedTouches: touches,
      allTouches: touches,
    }),
  );
}

test("each finger that lands records an event, as does a screen reader, but not the second half of a double tap on Start", async () => {
  await launch("/scout");
  await type("Team number", "1234");
  await press("button", "Scout this match");
  fireEvent(screen.getByLabelText("Start match"), "touchStart", {
    nativeEvent: { pageX: 200, pageY: 700 },
  });
  await press("button", "Start match");
  await land("Made 2", 205);
  await land("Made 3", 300);
  await land("Missed 1", 50);
  await act(async () =>
    fireEvent(screen.getByLabelText("Tip, 0 so far"), "accessibilityAction"),
  );
  for (const name of ["End or restart", "End and review", "Save"])
    await press("button", name);
  expect(stored("match-scouts")[0].events).toMatchObject([
    { key: "hit", count: 3 },
    { key: "miss", count: 1 },
    { key: "tip", count: 1 },
  ]);
});
