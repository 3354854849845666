import { engine, launch, open, press, slowly, type } from "./app";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { limits } from "@toolbox/rules/records";
import { recordFormat } from "@toolbox/rules/merge";
import { shippedSeasons } from "@toolbox/rules/season";
import axios from "axios";
import { act, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { v4 } from "uuid";
import { recordsApi } from "../lib/api/records";
import { persistedStore } from "../lib/storage/persistedStore";
import { rememberWorkspace, useSession } from "../lib/workspace/session";
import { restart } from "./teammate";

const mends = [];
function mend() {
  for (const undo of mends.splice(0)) undo();
}
afterEach(mend);

/** Fails the next `times` calls that name a matching key. */
function fail(module, method, keys, times = 1) {
  const working = module[method];
  module[method] = (...args) =>
    keys.test(String(args[0])) && times-- > 0
      ? Promise.reject(new Error("database is locked"))
      : working(...args);
  mends.push(() => (module[method] = working));
}

test("with a keystore that can't be read the tools still open, until the server asks to sign in", async () => {
  await launch();
  fail(require("expo-secure-store"), "getItemAsync", /token/, Infinity);
  await restart();
  await screen.findByText("Offline · 0 pending", {}, slowly);

  const data = { code: "signed_out", message: "Sign in to continue." };
  axios.defaults.adapter = async (config) => ({ status: 401, data, config });
  await act(() => engine().sync());
  await screen.findByLabelText("Password", {}, slowly);
});

test("unsaved changes to several full plans stay within what Android reads from one key", async () => {
  await launch();
  const points = Array(limits.pointsPerPlan).fill([0.123, 0.456]);
  const strokes = [{ color: "#ffffff", width: 2, points }];
  for (const id of [v4(), v4(), v4(), v4()]) {
    await act(() => engine().save("plans", id, { name: id, strokes }));
    await open(`/plans/${id}`);
    await screen.findByText(id, {}, slowly);
    await press("button", "Clear");
  }
  await open("/plans");
  expect(await screen.findAllByText(/Has unsaved changes/)).toHaveLength(4);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const largest = Math.max(...stored.map(([, text]) => text.length));
  expect(largest).toBeLessThan(limits.recordBytes);
});

test("records and drafts whose first read fails still open", async () => {
  await launch();
  await act(() => engine().save("plans", v4(), { name: "Defence" }));
  await open("/teams/new");
  await type("Team name", "Gears");
  fail(AsyncStorage, "multiGet", /queue/);
  fail(AsyncStorage, "getItem", /unsaved/);
  await restart();
  await open("/plans");
  await screen.findByText("Defence", {}, slowly);
  await open("/teams/new");
  await screen.findByDisplayValue("Gears", {}, slowly);
});

test("a store that could not be read for a while reads again, and overwrites nothing", async () => {
  jest.useRealTimers();
  await AsyncStorage.setItem("v1/held", '{"taps":7}');
  fail(AsyncStorage, "getItem", /held/, Infinity);
  const store = persistedStore("held", { taps: 0, turn: 0 });
  await expect(store.ready).rejects.toThrow("locked");
  mend();
  await store.ready;
  await store.update({ turn: 90 });
  expect(await AsyncStorage.getItem("v1/held")).toBe('{"taps":7,"turn":90}');
});

test("seasons that could not be stored are stored at the next poll", async () => {
  await launch();
  const changes = jest.spyOn(recordsApi, "changes").mockResolvedValue({
    items: {},
    serverTime: new Date().toISOString(),
    recordFormat,
    seasonsVersion: "corrected",
    workspace: useSession.getState().open.workspace,
  });
  mends.push(() => changes.mockRestore());
  const data = shippedSeasons();
  axios.defaults.adapter = async (config) => ({ status: 200, data, config });
  fail(AsyncStorage, "multiSet", /^v1\/seasons/, Infinity);
  await act(() => engine().sync());
  expect(await AsyncStorage.getItem("v1/seasons")).toBeNull();
  mends.pop()();
  await act(() => engine().sync());
  expect(await AsyncStorage.getItem("v1/seasons")).toContain("corrected");
});

test("a signal that came back in the background is noticed on return", async () => {
  await launch();
  const [report] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => report({ isConnected: false }));
  const setActive = jest.spyOn(engine(), "setActive");
  NetInfo.refresh.mockImplementationOnce(async () =>
    report({ isConnected: true }),
  );
  await act(async () => {
    for (const [, hear] of AppState.addEventListener.mock.calls) hear("active");
  });
  expect(setActive).toHaveBeenLastCalledWith(true);
});

test("work can be handed over before the workspace's season has reached the phone", async () => {
  await launch();
  const { workspace } = useSession.getState().open;
  await act(() => rememberWorkspace({ ...workspace, seasonId: "next-year" }));
  await open("/handover");
  expect(
    await screen.findByRole("button", { name: "Receive" }, slowly),
  ).toBeEnabled();
});
