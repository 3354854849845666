import { applyWrite, writeForChange } from "@toolbox/rules/merge";
import { act, screen } from "expo-router/testing-library";
import { findSeason } from "../lib/storage/seasons";
import { useSession } from "../lib/workspace/session";
import { engine, mount } from "./app";

export const workspace = () => useSession.getState().open.workspace;
export const recordOf = (name, id) =>
  engine().store.getState().records[name].get(id);

/** Another phone saves a change to `seen`, and its copy reaches this one. */
export async function teammateSaves(
  name,
  id,
  change,
  seen = recordOf(name, id),
) {
  jest.setSystemTime(Date.now() + 1000);
  const write = writeForChange(name, seen, change, new Date().toISOString());
  const { id: workspaceId, seasonId } = workspace();
  const { record } = applyWrite(name, seen, write, {
    id,
    workspaceId,
    seasonId,
    findSeason,
    userId: "teammate",
  });
  await act(() => engine().receive({ [name]: [record] }));
  jest.setSystemTime(Date.now() + 1000);
}

/** Closes the app, and opens it at Home with only what was stored. */
export function restart() {
  screen.unmount();
  engine().close();
  useSession.setState({ started: false, open: undefined });
  return mount();
}
