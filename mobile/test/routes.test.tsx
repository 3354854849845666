import { shippedSeasons } from "@toolbox/rules/season";
import axios from "axios";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { useSession } from "../lib/workspace/session";

const user = {
  id: "0b6f0a52-6c0e-4c53-8a53-1f2f0d6f7a10",
  email: "scout@example.org",
  displayName: "Scout",
};
const season = { ...shippedSeasons()[0], id: "added-2027" };
const workspace = {
  id: "7f0c7c1e-5a52-4c0b-9d53-0a6f6c3a1b11",
  teamNumber: 4321,
  teamName: "Test Team",
  joinCode: "ACDEFG",
  ownerId: user.id,
  seasonId: season.id,
  createdAt: "2027-01-01T00:00:00.000Z",
};
const replies = {
  "/auth/login": { token: "token", user },
  "/workspaces": [workspace],
  "/seasons": [season],
};
const slowly = { timeout: 30_000 };

afterAll(() => useSession.getState().open?.engine.close());

test("after signing in at a typed address, the routes work with no network, in a season that only the server had", async () => {
  const addresses = new Set();
  axios.defaults.adapter = async (config) => {
    addresses.add(config.baseURL);
    if (!replies[config.url]) throw new Error("No signal");
    return { status: 200, data: replies[config.url], headers: {}, config };
  };
  renderRouter({
    _layout: require("../app/_layout"),
    index: require("../app/index"),
    "sign-in": require("../app/sign-in"),
    workspaces: require("../app/workspaces"),
    "competition/index": require("../app/competition"),
    "competition/[id]": require("../app/competition/[id]"),
  });

  fireEvent.changeText(
    await screen.findByLabelText("Email", {}, slowly),
    user.email,
  );
  fireEvent.changeText(screen.getByLabelText("Password"), "a long password");
  fireEvent.changeText(
    screen.getByLabelText("Server address"),
    "toolbox.example.org/app/",
  );
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  fireEvent.press(await screen.findByText("4321 Test Team", {}, slowly));

  fireEvent.press(await screen.findByText("Choose a competition", {}, slowly));
  fireEvent.changeText(
    await screen.findByLabelText("Competition name", {}, slowly),
    "League meet",
  );
  fireEvent.press(screen.getByRole("button", { name: "Add and choose" }));
  expect(
    await screen.findByText("Offline · 1 pending", {}, slowly),
  ).toBeTruthy();
  expect([...addresses]).toEqual(["https://toolbox.example.org"]);
});
