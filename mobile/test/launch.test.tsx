import { draw, engine, launch, press, slowly, stored } from "./app";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { chanceText, forecast, rateTeams } from "@toolbox/rules/rating";
import { matchId } from "@toolbox/rules/records";
import { shippedSeasons } from "@toolbox/rules/season";
import { simulateCompetition } from "@toolbox/rules/simulation";
import { act, screen, waitFor } from "expo-router/testing-library";
import { v4 } from "uuid";
import { useHomeSummary } from "../lib/features/home";
import { disk } from "../lib/storage/disk";
import {
  openWorkspace,
  signOutHere,
  useSession,
} from "../lib/workspace/session";
import { restart } from "./teammate";

const season = shippedSeasons()[0];
const teams = [4321, 11, 12, 13, 14, 15, 16, 17];
const past = simulateCompetition({ season, teams }).matches;
const ours = {
  level: "qualification",
  number: 1,
  red: [4321, 11],
  blue: [12, 13],
};

function goTo(name, daysAgo, matches) {
  const competitionId = v4();
  const chosenAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
  return act(() =>
    engine().saveBatch([
      {
        name: "competitions",
        id: competitionId,
        change: { name, chosenAt, date: chosenAt.slice(0, 10) },
      },
      ...matches.map((match) => ({
        name: "matches",
        id: matchId(competitionId, match),
        change: { ...match, competitionId },
      })),
    ]),
  );
}

function chanceAfter(matches) {
  const ratings = rateTeams({
    season,
    matches: [ours],
    earlier: [{ matches }],
  });
  return `${chanceText(forecast(ratings, ours).redWins)} to win`;
}

test("a restart shows this competition's figures while the earlier ones are unread, and they follow a correction there", async () => {
  await launch();
  await goTo("First meet", 7, past);
  const startTime = new Date(Date.now() + 600_000).toISOString();
  await goTo("Second meet", 0, [{ ...ours, startTime }]);
  await screen.findByText(chanceAfter(past), {}, slowly);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  const { scan } = disk;
  let letRead;
  const held = new Promise((resolve) => (letRead = resolve));
  jest.spyOn(disk, "scan").mockImplementation(async (prefix, visit) => {
    if (prefix.endsWith("/matches/")) await held;
    return scan(prefix, visit);
  });
  await restart();
  await screen.findByText(chanceAfter(past), {}, slowly);
  await press("button", "Matches");
  await press("button", /^Q1, our match/);
  await screen.findByText("Enter result", {}, slowly);
  await press("button", "Back");
  await press("button", "Back");
  expect(stored("matches")).toHaveLength(1);

  letRead();
  await act(() => engine().load());
  for (const { id, result, number } of stored("matches"))
    if (result && number > 2) await act(() => engine().remove("matches", id));
  expect(chanceAfter(past.slice(0, 2))).not.toBe(chanceAfter(past));
  await screen.findByText(chanceAfter(past.slice(0, 2)), {}, slowly);
});

test("before the workspace opens, Home counts down to our match, moves on from a lapsed one, and takes a tap on Done", async () => {
  await launch();
  const matches = [30, 180, 240].map((minutes, at) => ({
    ...ours,
    number: at + 1,
    startTime: new Date(Date.now() + minutes * 60_000).toISOString(),
  }));
  await goTo("Meet", 0, matches);
  await screen.findByText("Q1 in 30 min", {}, slowly);

  const { getMany } = disk;
  let letOpen;
  const held = new Promise((resolve) => (letOpen = resolve));
  jest.spyOn(disk, "getMany").mockImplementation(async (keys) => {
    await held;
    return getMany(keys);
  });
  screen.unmount();
  engine().close();
  useSession.setState({ started: false, open: undefined });
  useHomeSummary.setState(undefined, true);
  const later = Date.now() + 170 * 60_000;
  draw();
  jest.setSystemTime(later);
  await screen.findByText("Q2 in 10 min", {}, slowly);
  expect(screen.getByText(/^Queue now · starts/)).toBeOnTheScreen();
  await press("button", "Q2 is done");
  await press("button", "Q2 is done");
  expect(useSession.getState().open).toBeUndefined();

  letOpen();
  await screen.findByText("Q3 in 1 h 10 min", {}, slowly);
  await press("button", "Undo: Q2 is done");
  await screen.findByText("Q2 in 10 min", {}, slowly);
});

test("another workspace's Home shows none of the last one's matches", async () => {
  await launch();
  await goTo("Meet", 0, [ours]);
  await screen.findByText("Q1, up now", {}, slowly);
  const { workspace } = useSession.getState().open;
  await act(() => openWorkspace({ ...workspace, id: v4(), teamNumber: 99 }));
  expect(screen.getByText("99 Test")).toBeOnTheScreen();
  expect(screen.queryByText("Q1, up now")).toBeNull();
});

test("signing out leaves no Home for the next launch to draw", async () => {
  await launch();
  expect(await AsyncStorage.getItem("v1/home")).toContain("4321 Test");
  await act(() => signOutHere());
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("v1/home")).toBeNull(),
  );
});
