import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { shippedSeasons } from "@toolbox/rules/season";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { keptStore } from "../../../storage/keptStore";
import { openSheetDraft } from "../sheetDraft";
import { SheetGrid } from "./SheetGrid";

const season = shippedSeasons().find(({ id }) => id === "decode-2025")!;

test("a counter takes a digit in two taps and stops at its max", async () => {
  const store = keptStore("sheet", {});
  await store.ready;
  render(<SheetGrid draft={openSheetDraft(store, {}, { season })} />);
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
  const store = keptStore("thumbs", {});
  await store.ready;
  const draft = openSheetDraft(store, {}, { season });
  render(<SheetGrid draft={draft} />);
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
  expect(draft.read().score).toMatchObject({
    red: { total: 2 },
    blue: { total: 2 },
  });
}, 60_000);
