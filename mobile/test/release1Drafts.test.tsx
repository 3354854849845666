import { engine, mount, open, press, stored, type } from "./app";
import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { act, fireEvent, screen } from "expo-router/testing-library";
import phone from "../../fixtures/release-1/phone.json";
import { useAccount } from "../lib/storage/account";
import { disk } from "../lib/storage/disk";
import { upgradeDrafts } from "../lib/storage/migrations/003-drafts";
import { acceptSignIn } from "../lib/workspace/session";

const tap = (label) =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));
const find = (name, fields) =>
  stored(name).find((record) =>
    Object.entries(fields).every(([field, value]) => record[field] === value),
  );
async function reopen(route) {
  await open(route);
  await screen.findByText("Your unsaved changes are back.");
}

test("every draft that release 1 left on a phone opens and saves", async () => {
  axios.defaults.adapter = () => Promise.reject(new Error("No signal"));
  await AsyncStorage.multiSet(
    Object.entries(phone).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const calculator = Object.keys(phone).find((key) =>
    key.includes("/calculator/"),
  );
  await AsyncStorage.setItem(
    calculator.replace("biobuzz-2026", "decode-2025"),
    JSON.stringify({
      history: { now: { red: { autoPattern: 3 }, blue: {} }, before: [] },
    }),
  );
  await acceptSignIn({ token: "token", user: phone["v1/account"].user });
  await useAccount.update(phone["v1/account"]);
  await mount();
  const everything = async () =>
    AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.findByText("Resume Q3 · Team 13333");
  const upgraded = await everything();
  await upgradeDrafts(disk);
  expect(await everything()).toEqual(upgraded);

  await reopen("/calculator");
  screen.getByLabelText(/^Red 20, Blue 5\./);
  for (const label of ["Undo", "Save", "Save sheet", "Back"]) await tap(label);
  expect(find("score-sheets", { redTotal: 20, blueTotal: 0 })).toBeDefined();
  await open("/calculator");
  for (const label of ["Save", "Save sheet", "Back"]) await tap(label);
  expect(
    find("score-sheets", { redTotal: 6, seasonId: "decode-2025" }),
  ).toBeDefined();
  await reopen(`/sheets/${find("score-sheets", { note: "New intake" }).id}`);
  for (const label of ["Save", "Save sheet", "Back"]) await tap(label);
  expect(find("score-sheets", { note: "New intake" }).redTotal).toBe(80);

  await reopen("/teams/12222/edit");
  await tap("Save");
  expect(find("team-scouts", { teamNumber: 12222 })).toMatchObject({
    drivetrain: "Mecanum",
    notes: "Fast",
    answers: { "biobuzz-2026": { autoStart: "Rear", autoTips: 1 } },
  });
  await reopen("/teams/new");
  await tap("Save");
  const photoId = "94e7fa89-5099-4fb1-a9d7-2303e411100e";
  expect(find("team-scouts", { teamNumber: 17777 })).toMatchObject({
    teamName: "Washers",
    photoUrl: `/media/${photoId}`,
  });
  expect(engine().store.getState().queue.at(-1)).toMatchObject({ photoId });

  await reopen(`/plans/${find("plans", { name: "Plan A" }).id}`);
  await tap("Save");
  await press("button", "Save plan");
  await reopen("/plans/new");
  await tap("Save");
  await type("Plan name", "Plan B");
  await press("button", "Save plan");
  expect(
    ["Plan A", "Plan B"].map((name) => find("plans", { name }).strokes.length),
  ).toEqual([5, 1]);

  await reopen("/schedule/new");
  await tap("Save");
  expect(find("scheduled-matches", { matchNumber: 12 })).toMatchObject({
    eventName: "Lakeshore Qualifier",
    startTime: new Date(1799483700000).toISOString(),
  });

  await reopen(
    `/entries/${find("match-scouts", { teamNumber: 12222 }).id}/edit`,
  );
  await tap("Save");
  expect(find("match-scouts", { teamNumber: 12222 })).toMatchObject({
    comments: "Lost a wheel",
    estimatedScore: 23,
  });
  await open("/scout");
  for (const label of ["End or restart", "End and review", "Save"])
    await tap(label);
  expect(find("match-scouts", { matchNumber: 3 })).toMatchObject({
    teamNumber: 13333,
    alliance: "blue",
    competitionId: find("competitions", { name: "Lakeshore Qualifier" }).id,
    events: [{ key: "hit", count: 3 }, { key: "tip" }],
  });
});
