import { engine, launch, open, press, slowly, stored, type } from "./app";
import { matchId } from "@toolbox/rules/records";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { v4 } from "uuid";
import { disk } from "../lib/storage/disk";
import { restart, teammateSaves } from "./teammate";

/** Every text, pad and timeline that was drawn. */
const mockDrawn = [];
function mockCounted(path, name, describe) {
  const real = jest.requireActual(path);
  function Counted(props) {
    mockDrawn.push(describe(props));
    return require("react").createElement(real[name], props);
  }
  return { ...real, [name]: Counted };
}
jest.mock("../lib/components/Txt", () =>
  mockCounted("../lib/components/Txt", "Txt", (props) => `${props.children}`),
);
jest.mock("../lib/components/Timeline", () =>
  mockCounted("../lib/components/Timeline", "Timeline", () => "timeline"),
);
jest.mock("../lib/features/matchScouting/ui/Instant", () =>
  mockCounted(
    "../lib/features/matchScouting/ui/Instant",
    "Instant",
    () => "pad",
  ),
);

const see = (text) => screen.findByText(text, {}, slowly);
async function tap(...labels) {
  for (const label of labels) {
    const control = await screen.findByLabelText(label, {}, slowly);
    await act(async () => fireEvent.press(control));
  }
}
const tapZone = (label) =>
  act(async () =>
    fireEvent(screen.getByLabelText(label), "accessibilityAction"),
  );
const wait = (seconds) =>
  act(async () => jest.advanceTimersByTime(seconds * 1000));
const end = () => tap("End or restart", "End and review");
const timesOf = ({ events }) => events.map(({ t }) => Math.floor(t));

async function startMatch() {
  await launch("/scout");
  await type("Team number", "1234");
  await tap("Scout this match", "Start match");
}

/** Q1 has teams 11 to 14, Q2 has 21 to 24, and so on. */
async function atCompetition(matches = 3) {
  await launch();
  const competitionId = v4();
  const ids = [];
  await act(async () => {
    await engine().save("competitions", competitionId, {
      name: "Meet",
      chosenAt: new Date().toISOString(),
    });
    for (let number = 1; number <= matches; number++) {
      const [a, b, c, d] = [1, 2, 3, 4].map((place) => 10 * number + place);
      const match = {
        level: "qualification",
        number,
        red: [a, b],
        blue: [c, d],
      };
      ids[number] = matchId(competitionId, match);
      await engine().save("matches", ids[number], { ...match, competitionId });
    }
  });
  async function anaScouts(teamNumber, more = {}) {
    const id = v4();
    await teammateSaves("match-scouts", id, {
      competitionId,
      teamNumber,
      matchNumber: Math.floor(teamNumber / 10),
      alliance: "red",
      scoutName: "Ana",
      ...more,
    });
    return id;
  }
  return { ids, anaScouts };
}

describe("the live match", () => {
  test("redraws one zone and writes one small key for a tap, and redraws only the time for a tick", async () => {
    await startMatch();
    await act(() => engine().sync());
    await wait(1);
    const writes = jest.spyOn(disk, "set");
    async function drawnBy(action) {
      mockDrawn.length = 0;
      writes.mockClear();
      await action();
      return [...mockDrawn].sort();
    }
    for (let made = 1; made <= 30; made++) {
      const events = made === 1 ? "1 event" : `${made} events`;
      expect(await drawnBy(() => tapZone("Made 1"))).toEqual([
        `Made 1 · ${events}`,
        `Made · ${made}`,
        "timeline",
      ]);
      const texts = writes.mock.calls.flatMap(([all]) =>
        all.map(([, text]) => text),
      );
      expect(texts).toHaveLength(1);
      expect(texts[0].length).toBeLessThan(120);
    }
    expect(await drawnBy(() => tapZone(/^Tip/))).toEqual([
      "1",
      "Tip",
      "Tip · 31 events",
      "pad",
      "timeline",
    ]);
    expect(await drawnBy(() => wait(1))).toEqual(["2:28"]);
    expect(writes).not.toHaveBeenCalled();
    writes.mockRestore();

    await tap("Undo");
    await tapZone("Made 2");
    await restart();
    await tap(/^Resume/);
    await see("Made 2 · 31 events");
  });

  test("goes on when the phone's clock jumps an hour, by itself on screen and by one tap after Settings", async () => {
    const listeners = jest.spyOn(AppState, "addEventListener").mockClear();
    await startMatch();
    const becomes = (state) =>
      act(async () =>
        listeners.mock.calls.forEach(([, listener]) => listener(state)),
      );
    await wait(10);
    jest.setSystemTime(Date.now() + 3_600_000);
    await wait(2);
    await tapZone("Made 1");
    screen.getByText("2:18");

    await becomes("background");
    jest.setSystemTime(Date.now() + 3_600_000);
    await becomes("active");
    await wait(3);
    await tapZone("Made 2");
    await tap("Still playing");
    screen.getByText("2:15");
    await end();
    await tap("Save");
    expect(timesOf(stored("match-scouts")[0])).toEqual([12, 15]);
  });

  test("goes on from its review with a corrected clock, and an early end asks why", async () => {
    await startMatch();
    const began = Date.now();
    await wait(20);
    await tapZone("Made 3");
    await end();
    await tap("Correct the clock", "+5 s", "Done");
    await wait(2);
    await tap("Return to the match");
    screen.getByText("2:03");
    await tapZone("Made 1");
    await end();
    await tap("The robot did nothing more", "Save");
    const [entry] = stored("match-scouts");
    expect(timesOf(entry)).toEqual([25, 27]);
    expect(entry).toMatchObject({
      startedAt: new Date(began - 5000).toISOString(),
      endedAt: 27,
      didNothingMore: true,
      scoutName: "Scout",
    });
  });
});

describe("the set-up", () => {
  test("follows a link, outlasts a restart, and gives a match outside the line-up no team", async () => {
    const { ids } = await atCompetition();
    await see(/^Scout Q1 · 1\d$/);
    screen.getByText(/^1\d: not seen yet$/);
    await open(`/scout?match=${ids[3]}&team=34`);
    await see("Q3 · Blue 2");
    await restart();
    await see("Scout Q3 · 34");
    await tap("Change match or team", "More options");
    await type("Match number", "9");
    expect(screen.getByLabelText("Team number")).toHaveDisplayValue("");
    await type("Match number", "4");
    await tap("Previous match", "Previous match");
    await tap("Red 2 22", "Scout this match", "Start match");
    await open(`/scout?match=${ids[1]}&team=11`);
    await see("Finish Q2 · Team 22 first");
    screen.getByText("Q2 · Red");
  });

  test("with no signal, one tap keeps a first scout to an alliance", async () => {
    await atCompetition();
    await act(() => engine().sync());
    await tap(/^Scout Q1/);
    await see(/Others scouting too/);
    screen.getByText("Q1 · Red");
    await tap("I take blue");
    await see("Q1 · Blue");
    expect(screen.queryByText(/Others scouting too/)).toBeNull();
    await tap("Start match");
    await end();
    await tap("Save");
    await see(/^Scout Q2 · 2[34]$/);
    expect([13, 14]).toContain(stored("match-scouts")[0].teamNumber);
  });

  test("keeps a station, gives way to the rota, and drops a typed match that has gone by", async () => {
    const { ids, anaScouts } = await atCompetition();
    await tap("Change match or team", "More options", "Blue only", "Blue 2");
    await see("Q1 · Blue 2");
    await tap("Red 1 11");
    await anaScouts(12);
    screen.getByText("Q1 · Red 1");
    await tap("Back");
    await see("Scout Q2 · 24");
    await teammateSaves("matches", ids[3], { scouts: { red1: "Scout" } });
    await see("Scout Q3 · 31");
    screen.getByText("Free until Q3");
  });
});

test.each([3, 0])(
  "a replay voids the abandoned play for every robot, late arrivals too, with %i matches in the line-up",
  async (matches) => {
    const { anaScouts } = await atCompetition(matches);
    const startedAt = new Date(Date.now() - 600_000).toISOString();
    const first = await anaScouts(11, { startedAt });
    await open("/scout");
    await tap("More options");
    await type("Match number", "1");
    await type("Team number", "11");
    await tap("Scout this match", "Start match");
    await end();
    await see(/^Ana has already scouted 11 in Q1/);
    await tap("This is a replay", "Save");
    await see("Enter Q1’s result");
    await anaScouts(12, { startedAt });
    await anaScouts(13, { startedAt: new Date().toISOString() });
    await open("/entries");
    expect(await screen.findAllByText(/^Left out: replayed/)).toHaveLength(2);
    expect(screen.getAllByText(/^0 points/)).toHaveLength(2);
    await open(`/entries/${first}`);
    await see("Left out of averages. The match was played again.");
  },
);

test("editing onto a scouted robot warns of the double, and a no-show's steps show no points", async () => {
  const { anaScouts } = await atCompetition();
  await anaScouts(11);
  const events = [{ t: 5, period: "auto", key: "tip", count: 1 }];
  const id = await anaScouts(12, { events });
  await open(`/entries/${id}/edit`);
  await press("checkbox", "No-show");
  expect(screen.queryByText(/already scouted/)).toBeNull();
  await type("Team number", "11");
  await see(/^Ana has already scouted 11 in Q1/);
  await tap("Save");
  await open(`/entries/${id}/replay`);
  await see(/scored nothing/);
  expect(screen.queryByText(/points/)).toBeNull();
});
