// The real routes, offline, in a new workspace. Import this before anything that uses the router.
import axios from "axios";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from "expo-router/testing-library";
import { join } from "node:path";
import { v4 } from "uuid";
import { useAccount } from "../lib/storage/account";
import { acceptSignIn, useSession } from "../lib/workspace/session";

export const slowly = { timeout: 30_000 };
export const engine = () => useSession.getState().open.engine;
export const stored = (name) => [
  ...engine().store.getState().records[name].values(),
];

export async function press(role, name) {
  const control = await screen.findByRole(role, { name }, slowly);
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label, {}, slowly);
  await act(async () => fireEvent.changeText(field, text));
}

export const open = (route) =>
  act(async () => require("expo-router").router.push(route));

/** Starts the app. `overrides` replaces or adds route files. */
export const draw = (overrides = {}) =>
  renderRouter({ appDir: join(__dirname, "../app"), overrides });

/** Draws the app from Home. */
export async function mount(overrides?) {
  draw(overrides);
  await screen.findByRole("button", { name: "Settings" }, slowly);
  // Home shows before the workspace has opened.
  await waitFor(() => expect(useSession.getState().started).toBe(true), slowly);
}

/** Starts at Home and opens `route`. */
export async function launch(route?, overrides = {}) {
  axios.defaults.adapter = () => Promise.reject(new Error("No signal"));
  const user = { id: v4(), displayName: "Scout" };
  const workspace = {
    id: v4(),
    teamNumber: 4321,
    teamName: "Test",
    joinCode: "ACDEFG",
    ownerId: user.id,
    seasonId: "biobuzz-2026",
  };
  await acceptSignIn({ token: "token", user });
  await useAccount.update({
    workspaces: [workspace],
    workspaceId: workspace.id,
  });
  useSession.setState({ started: false, open: undefined });
  await mount(overrides);
  if (route) await open(route);
}

// The tests' competitions are on this day, and Home and the schedule go by the date.
beforeAll(
  () => void jest.useFakeTimers({ now: Date.parse("2027-01-09T09:30Z") }),
);
afterEach(() => useSession.getState().open?.engine.close());
