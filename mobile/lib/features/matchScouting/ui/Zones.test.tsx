import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { shippedSeasons } from "@toolbox/rules/season";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { keptStore } from "../../../storage/keptStore";
import { openLiveRun } from "../liveRun";
import { Zones } from "./Zones";

/** Shows a match that has begun, and returns a way to read its taps. */
async function show() {
  const store = keptStore(expect.getState().currentTestName, {
    draft: { run: { startedAt: Date.now(), taps: [] } },
  });
  await store.ready;
  render(
    <Zones
      live={openLiveRun(store, shippedSeasons()[0])}
      landscape={false}
      turn={0}
    />,
  );
  return () =>
    store.getState().draft.run.taps.map(({ key, count }) => [key, count]);
}

test("each finger that lands records an event before it lifts", async () => {
  const taps = await show();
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
  expect(taps()).toEqual([
    ["hit", 3],
    ["miss", 1],
  ]);
});

test("a screen reader can activate a zone", async () => {
  const taps = await show();
  fireEvent(screen.getByLabelText("Tip, 0 so far"), "accessibilityAction", {
    nativeEvent: { actionName: "activate" },
  });
  expect(taps()).toEqual([["tip", 1]]);
});
