import { fireEvent, render, screen } from "@testing-library/react-native";
import { shippedSeasons } from "@toolbox/rules/season";
import { keptStore } from "../../storage/keptStore";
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
