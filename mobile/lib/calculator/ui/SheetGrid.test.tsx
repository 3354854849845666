import { fireEvent, render, screen } from "@testing-library/react-native";
import { emptyColumns, setCounts } from "@toolbox/rules/scoring";
import { shippedSeasons } from "@toolbox/rules/season";
import { useState } from "react";
import { SheetGrid } from "./SheetGrid";

const season = shippedSeasons().find(({ id }) => id === "decode-2025")!;

function Sheet() {
  const [columns, setColumns] = useState(emptyColumns);
  return (
    <SheetGrid
      season={season}
      columns={columns}
      onSet={(alliance, values) =>
        setColumns(setCounts(season, columns, alliance, values))
      }
    />
  );
}

test("a counter takes a digit in two taps and stops at its max", () => {
  render(<Sheet />);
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
