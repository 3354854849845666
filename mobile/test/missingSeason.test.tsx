import { launch, press, slowly } from "./app";
import { act, screen } from "expo-router/testing-library";
import { rememberWorkspace, useSession } from "../lib/workspace/session";

test("Home still leads to Hand over when the team's new season hasn't reached this phone", async () => {
  await launch();
  await screen.findByText("No matches coming up", {}, slowly);
  const { workspace } = useSession.getState().open;
  await act(() => rememberWorkspace({ ...workspace, seasonId: "next-2027" }));

  expect(screen.queryByText("This screen stopped")).toBeNull();
  await press("button", "Hand over");
  expect(
    await screen.findByRole("button", { name: "Save a file" }, slowly),
  ).toBeOnTheScreen();
});
