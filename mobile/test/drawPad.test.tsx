import { engine, launch, open, press, stored, type } from "./app";
import { lineupEdits, mergeEdit } from "@toolbox/rules/competition";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { v4 } from "uuid";
import { nativeSource } from "./nativeSource";
import { recordOf, restart, teammateSaves } from "./teammate";

const tap = (name) => press("button", name);
const eventTypes = { down: 1, move: 2, up: 3, cancelled: 4 };

/** Opens a plan on a field 400 points wide. */
async function openPad(route?) {
  if (route) await open(route);
  fireEvent(screen.getByTestId("room"), "layout", {
    nativeEvent: { layout: { width: 400, height: 500 } },
  });
  await screen.findByLabelText(/Field with/);
}

/** Sends touch events, each `[kind, id, x, y]`, as gesture-handler's native side does. */
async function touch(...events) {
  for (const [kind, id, x, y] of events)
    await act(async () =>
      DeviceEventEmitter.emit("onGestureHandlerEvent", {
        handlerTag: getByGestureTestId("fingers").handlerTag,
        eventType: eventTypes[kind],
        changedTouches: [{ id, x, y, absoluteX: x, absoluteY: y }],
      }),
    );
}
const swipe = (from, to) =>
  touch(["down", 0, ...from], ["move", 0, ...to], ["up", 0, ...to]);

async function save(name?) {
  await tap("Save");
  if (name) await type("Plan name", name);
  await tap("Save plan");
}

/** A competition that the team is at, whose Q3 is ours. */
async function addMeet(name = "Meet") {
  const id = v4();
  const match = {
    level: "qualification",
    number: 3,
    red: [11, 12],
    blue: [9476, 4321],
  };
  await act(async () => {
    await engine().save("competitions", id, {
      name,
      chosenAt: new Date().toISOString(),
    });
    await engine().saveBatch(
      lineupEdits(engine().store.getState().records, id, [match]),
    );
  });
  return stored("matches").find(({ competitionId }) => competitionId === id);
}

test("gesture-handler reports touches as these tests play them", () => {
  const source = (path) => nativeSource(`react-native-gesture-handler/${path}`);
  for (const [kind, number] of Object.entries(eventTypes))
    expect(source("src/TouchEventType.ts")).toContain(
      `TOUCHES_${kind.toUpperCase()}: ${number}`,
    );
  // No second touch, and no lift, ends a manual gesture.
  expect(
    source(
      "android/src/main/java/com/swmansion/gesturehandler/core/ManualGestureHandler.kt",
    ),
  ).not.toMatch(/\b(cancel|fail|end)\(/);
  expect(source("apple/Handlers/RNManualHandler.m")).toMatch(
    /\)shouldFail\s+\{\s+return _gestureHandler.shouldCancelWhenOutside &&/,
  );
  // One cancelled touch makes iOS forget them all, and a forgotten one moves on under the id -1.
  const tracker = source("apple/RNGestureHandlerPointerTracker.m");
  expect(tracker).toMatch(/\)touchesCancelled:[^-]+\[self reset\];/);
  expect(tracker).toMatch(/\)touchesMoved:[^-]+\[self findTouchIndex:touch\]/);
  expect(tracker).toMatch(/\)findTouchIndex:[^-]+return -1;/);
});

test("a drawn stroke is saved as fractions of the pad, once the plan has a name", async () => {
  await launch();
  await openPad("/plans/new");
  await swipe([100, 100], [200, 300]);
  await save();
  await screen.findByText("Give the plan a name.");
  await type("Plan name", "Plan A");
  await tap("Save plan");
  expect(stored("plans")[0].strokes[0].points).toEqual([
    [0.25, 0.25],
    [0.5, 0.75],
  ]);
});

test("a stroke outlasts a palm that rests and one that iOS cancels, and is kept when all touches are cancelled", async () => {
  await launch();
  await openPad("/plans/new");
  const withPalm = (y) =>
    touch(
      ["down", 0, 100, y],
      ["move", 0, 200, y],
      ["down", 1, 300, 380],
      ["move", 1, 305, 385],
    );
  await withPalm(40);
  await touch(["up", 1, 305, 385], ["move", 0, 300, 40], ["up", 0, 300, 40]);
  await withPalm(80);
  await touch(["cancelled", 0], ["move", -1, 300, 80], ["up", -1, 300, 80]);
  await withPalm(120);
  await touch(["cancelled", 0]);
  await act(async () => jest.advanceTimersByTime(1000));
  await save("Plan A");
  expect(
    stored("plans")[0].strokes.map(({ points }) => points.join(" ")),
  ).toEqual([
    "0.25,0.1 0.5,0.1 0.75,0.1",
    "0.25,0.2 0.5,0.2 0.75,0.2",
    "0.25,0.3 0.5,0.3",
  ]);
});

test("a match's unsaved plan has its four robots, and is kept apart from another new plan", async () => {
  await launch();
  const match = await addMeet();
  await openPad("/plans/new");
  await swipe([100, 100], [200, 300]);
  await restart();
  await openPad(`/plans/new?match=${match.id}`);
  screen.getByLabelText("Field with 0 strokes");
  await swipe([360, 230], [260, 330]);
  await act(async () =>
    fireEvent(screen.getByLabelText(/Red 1 robot 11/), "accessibilityAction", {
      nativeEvent: { actionName: "ArrowUp" },
    }),
  );
  await restart();
  await open("/plans");
  screen.getByText("Continue unsaved plan");
  await tap(/Q3 at Meet/);
  await save();
  expect(stored("plans")).toMatchObject([
    {
      name: "Q3 with 9476",
      matchId: match.id,
      strokes: [],
      robots: {
        red1: { team: 11, at: [0.125, 0.383] },
        red2: { team: 12 },
        blue1: { team: 9476 },
        blue2: { team: 4321, at: [0.625, 0.825] },
      },
    },
  ]);
});

test("two people's changes to the robots merge, even to one robot", async () => {
  await launch();
  await openPad("/plans/new");
  await save("Plan A");
  const [seen] = stored("plans");
  await openPad(`/plans/${seen.id}`);
  await swipe([50, 170], [200, 200]);
  await save();
  const { red1, red2 } = seen.robots;
  const theirs = {
    red1: { ...red1, team: 77 },
    red2: { ...red2, at: [0.2, 0.9] },
  };
  await teammateSaves(
    "plans",
    seen.id,
    { robots: { ...seen.robots, ...theirs } },
    seen,
  );
  const { robots, conflicts = [] } = recordOf("plans", seen.id);
  expect(robots).toMatchObject({
    red1: { team: 77, at: [0.5, 0.5] },
    red2: theirs.red2,
  });
  expect(conflicts).toEqual([]);
});

test("an older plan gains a match and robots, follows a merge, and can lose both", async () => {
  await launch();
  const match = await addMeet();
  const id = v4();
  await act(() => engine().save("plans", id, { name: "Old", strokes: [] }));
  await openPad(`/plans/${id}`);
  expect(screen.queryByLabelText(/Red 1 robot/)).toBeNull();
  await tap("Robots");
  await press("radio", "Q3");
  await type("Red 1", "12x");
  screen.getByText(/A team number is a whole number/);
  await type("Red 1", "99");
  await tap("Place robots");
  await save();
  expect(recordOf("plans", id)).toMatchObject({
    matchId: match.id,
    robots: { red1: { team: 99 }, blue2: { team: 4321 } },
  });

  const other = await addMeet("Qualifier");
  const [merged, kept] = [match, other].map((one) =>
    recordOf("competitions", one.competitionId),
  );
  await act(() => engine().saveBatch([mergeEdit(merged, kept)]));
  await open("/plans");
  await tap(/Q3 at Qualifier/);
  await tap("Q3 robots");
  await press("radio", "None");
  await tap("Take robots off the field");
  await save();
  const { matchId, robots = {} } = recordOf("plans", id);
  expect([matchId, robots]).toEqual([undefined, {}]);
});
