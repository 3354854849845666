import { launch } from "../../../../test/app";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { workspace } from "../../../../test/teammate";
import { rememberWorkspace } from "../../../workspace/session";

beforeEach(async () => {
  await launch("/calculator");
  await act(() =>
    rememberWorkspace({ ...workspace(), seasonId: "decode-2025" }),
  );
});

test("a counter takes a digit in two taps and stops at its max", async () => {
  expect(
    screen.getByLabelText("Red Autonomous Pattern: remove one"),
  ).toBeDisabled();
  fireEvent.press(
    screen.getByLabelText("Red Autonomous Pattern: 0, enter a number"),
  );
  fireEvent.press(screen.getByLabelText("9"));
  expect(
    screen.getByLabelText("Red Autonomous Pattern: add one"),
  ).toBeDisabled();
  expect(screen.getByText("Red 18")).toBeTruthy();
}, 60_000);

test("two thumbs that overlap both count, and a touch that becomes a scroll doesn't", async () => {
  async function thumb(side, oldState, state) {
    const { gesture } = screen
      .UNSAFE_getAllByType(GestureDetector)
      .find(
        ({ props }) =>
          props.children.props["aria-label"] ===
          `${side} Autonomous Pattern: add one`,
      ).props;
    await act(async () => {
      DeviceEventEmitter.emit("onGestureHandlerStateChange", {
        handlerTag: gesture.handlerTag,
        oldState,
        state,
      });
    });
  }
  for (const side of ["Red", "Blue"])
    await thumb(side, State.UNDETERMINED, State.BEGAN);
  for (const side of ["Red", "Blue"]) {
    await thumb(side, State.BEGAN, State.ACTIVE);
    await thumb(side, State.ACTIVE, State.END);
  }
  await thumb("Red", State.UNDETERMINED, State.BEGAN);
  await thumb("Red", State.BEGAN, State.CANCELLED);
  screen.getByLabelText(/^Red 2, Blue 2\./);
}, 60_000);
