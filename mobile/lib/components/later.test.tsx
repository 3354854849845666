import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { later, loadAllLater } from "./later";

const importBadge = async () => (await import("./Card")).Badge;

test("a later component draws its stand-in, and then itself with its props", async () => {
  const Badge = later(importBadge, () => <Text>Soon</Text>);
  render(<Badge label="Q14" />);
  expect(screen.getByText("Soon")).toBeTruthy();
  await screen.findByText("Q14", {}, { timeout: 30_000 });
  expect(screen.queryByText("Soon")).toBeNull();
});

test("a component that was loaded ahead shows in the first frame", async () => {
  const Badge = later(importBadge);
  await act(() => loadAllLater());
  render(<Badge label="Q15" />);
  expect(screen.getByText("Q15")).toBeTruthy();
});
