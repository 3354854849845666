import { matchRemovals } from "@toolbox/rules/competition";
import { alliancesInLineup } from "@toolbox/rules/playoffs";
import { lineupTeams } from "@toolbox/rules/lineup";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { officialEvents } from "../../../../rules/src/test/officialData";
import { markersOf } from "../drawPad/markers";
import { newPlan } from "../drawPad/planDraft";
import { scores, twoPhonesAt } from "./test/event";

const alliances = [
  [1, 5],
  [2, 6],
  [3, 7],
  [4, 8],
];
const playoff = (number, red, blue, result?) => ({
  level: "playoff",
  number,
  red,
  blue,
  ...(result && { result }),
});

test("the last pick makes the first matches, each result the next, and a tie a second play", async () => {
  const { ann, bob, sync } = await twoPhonesAt();
  await ann.tap("accept 5, accept 6, accept 7");
  expect(ann.lineup()).toEqual([]);
  await ann.tap("accept 9");
  await ann.undo();
  expect(ann.lineup()).toEqual([]);
  await ann.tap("accept 8");
  await sync();
  expect(bob.figures().contents.competition.alliances).toEqual(alliances);
  await ann.enter("M1", 9, 1);
  await bob.enter("M2", 4, 4);
  await bob.enter("M2.2", 2, 8);
  await sync();
  for (const app of [ann, bob])
    expect([app.lineup(), app.clashes()]).toEqual([
      [
        "M1 1,5-4,8 9:1",
        "M2 2,6-3,7 4:4",
        "M2.2 2,6-3,7 2:8",
        "M3 4,8-2,6",
        "M4 1,5-3,7",
      ],
      [],
    ]);
});

test("a corrected result mends what follows and keeps the entries, and Undo brings every result back", async () => {
  const { ann, id } = await twoPhonesAt({ alliances });
  for (const number of [1, 2, 3, 4, 5, 6])
    await ann.enter(`M${number}`, 9, number);
  await ann.engine.save("match-scouts", randomUUID(), {
    competitionId: id,
    level: "playoff",
    matchNumber: 5,
    teamNumber: 2,
    alliance: "red",
  });
  const before = ann.lineup();
  for (let time = 0; time < 3; time++) {
    const undo = await ann.enter("M1", 1, 9);
    expect(ann.lineup().slice(2)).toEqual(["M3 1,5-3,7", "M4 4,8-2,6"]);
    expect(ann.figures().playedByTeam.get(2)[0].reports).toHaveLength(1);
    await undo();
    expect([ann.lineup(), ann.clashes()]).toEqual([before, []]);
  }
});

test("a plan follows its match on both phones when that is redrawn, or taken out and drawn again", async () => {
  const { ann, bob, sync } = await twoPhonesAt({ alliances });
  for (const number of [1, 2, 3, 4]) await ann.enter(`M${number}`, 9, number);
  for (const label of ["M4", "M5"])
    await ann.engine.save("plans", randomUUID(), newPlan(ann.match(label), 1));
  const plans = (app) =>
    [...app.held().plans.values()]
      .map(({ name, robots, conflicts = [] }) =>
        [name, markersOf(robots).map(({ team }) => team), ...conflicts].join(
          " ",
        ),
      )
      .sort();
  await sync();
  expect(plans(bob)).toEqual(["M4 with 5 1,5,2,6", "M5 2,6,4,8"]);

  for (const app of [ann, bob]) await app.enter("M1", 1, 9);
  await sync();
  for (const label of ["M3", "M4"]) await bob.enter(label, 9, 1);
  await sync();
  for (const app of [ann, bob])
    expect(plans(app)).toEqual(["M4 4,8,2,6", "M5 with 5 2,6,1,5"]);
});

test("partners that were mixed up on the board are corrected without losing a result", async () => {
  const { ann } = await twoPhonesAt();
  await ann.tap("accept 5, accept 6, accept 8, accept 7");
  await ann.enter("M1", 9, 1);
  await ann.undo();
  await ann.undo();
  await ann.tap("accept 7, accept 8");
  expect(ann.lineup()).toEqual(["M1 1,5-4,8 9:1", "M2 2,6-3,7"]);
});

test("an offline phone that drew from a wrong result costs the match that was played nothing", async () => {
  const { ann, bob, sync } = await twoPhonesAt({ alliances });
  await bob.enter("M1", 1, 9);
  await ann.enter("M1", 9, 1);
  await ann.enter("M2", 9, 2);
  await ann.enter("M3", 9, 3);
  await bob.enter("M2", 9, 2);
  await sync();
  for (const app of [ann, bob]) {
    expect(app.lineup().slice(2)).toEqual(["M3 4,8-3,7 9:3", "M4 1,5-2,6"]);
    expect(app.clashes()).toMatchObject([
      { field: "result", value: scores(1, 9) },
    ]);
  }
});

test("a handed-over result and a calculator sheet move the bracket on", async () => {
  const { ann, bob, id } = await twoPhonesAt({ alliances });
  await bob.enter("M1", 9, 1);
  await ann.engine.receive({ matches: [bob.match("M1")] });
  const sheet = {
    mode: "match",
    competitionId: id,
    level: "playoff",
    matchNumber: 2,
    blue: { [ann.season.elements[0].key]: 1 },
  };
  const undo = await ann.save([
    { name: "score-sheets", id: randomUUID(), change: sheet },
  ]);
  expect(ann.lineup().slice(2)).toEqual(["M3 4,8-2,6", "M4 1,5-3,7"]);
  expect(ann.match("M2").result).toBeUndefined();
  await undo();
  expect(ann.lineup()).toHaveLength(2);
});

test("two phones that score a sheet differently stop overwriting each other", async () => {
  const { ann, bob, sync, id } = await twoPhonesAt({ alliances });
  const [a, b] = ann.season.elements.filter(
    ({ kind, awardedTo }) => kind === "count" && awardedTo !== "opponent",
  );
  for (const [app, prized] of [
    [ann, a],
    [bob, b],
  ])
    app.season = {
      ...app.season,
      elements: app.season.elements.map((one) =>
        one === prized ? { ...one, points: 900 } : one,
      ),
    };
  await ann.enter("M1", 9, 1);
  const change = {
    mode: "match",
    competitionId: id,
    level: "playoff",
    matchNumber: 2,
    red: { [a.key]: 1 },
    blue: { [b.key]: 1 },
  };
  await ann.save([{ name: "score-sheets", id: randomUUID(), change }]);
  await ann.enter("M3", 9, 3);
  await sync();
  expect(ann.lineup()[1]).not.toEqual(bob.lineup()[1]);
  expect(ann.lineup().slice(2)).toEqual(bob.lineup().slice(2));
});

test("pasted playoffs stay as they are with no alliances, during selection, and against wrong alliances", async () => {
  const { ann } = await twoPhonesAt();
  await ann.paste([
    playoff(1, [1, 5], [4, 8], scores(9, 1)),
    playoff(2, [2, 6], [3, 7], scores(9, 2)),
    playoff(3, [4, 8], [3, 7]),
  ]);
  const pasted = ann.lineup();
  await ann.tap("accept 5");
  expect(ann.lineup()).toEqual(pasted);
  await ann.tap("accept 6, lead 4, accept 8, accept 7");
  expect([ann.lineup(), ann.overruled()]).toEqual([pasted, ["M1", "M2"]]);
});

test("pasted teams give way to a result that is corrected afterwards, and a deleted match stays deleted", async () => {
  const { ann } = await twoPhonesAt({ alliances });
  await ann.paste([
    playoff(1, [1, 5], [4, 8], scores(9, 1)),
    playoff(2, [2, 6], [3, 7], scores(9, 2)),
    playoff(3, [4, 8], [3, 7], scores(9, 3)),
  ]);
  await ann.enter("M1", 1, 9);
  await ann.save(matchRemovals(ann.held(), [ann.match("M4")]));
  expect([ann.lineup().slice(2), ann.overruled()]).toEqual([
    ["M3 1,5-3,7"],
    ["M4"],
  ]);
});

test("a line-up shows the alliances once each has a match", () => {
  const first = [playoff(1, [5, 1], [4, 8]), playoff(2, [2, 6], [7, 3])];
  const teams = (count) => Array.from({ length: count }, (_, at) => at + 1);
  expect(alliancesInLineup(first, teams(12))).toEqual(alliances);
  expect(alliancesInLineup(first, teams(27))).toBeUndefined();
  expect(alliancesInLineup([], [])).toBeUndefined();
});

test("at official events, entering each result stores every pairing, and the line-up shows the alliances", async ({
  skip,
}) => {
  const events = officialEvents().filter((event) => event.alliances);
  skip(events.length === 0, "The official results are not on this machine.");
  for (const event of events) {
    const { ann } = await twoPhonesAt({ alliances: event.alliances });
    const official = event.matches.filter(({ level }) => level === "playoff");
    for (const { number, play = 1, red, blue, result } of official) {
      const made = ann.match(`M${number}${play > 1 ? `.${play}` : ""}`);
      expect(made, `${event.code} M${number}`).toMatchObject({
        red: expect.arrayContaining(red),
        blue: expect.arrayContaining(blue),
      });
      await ann.save([{ name: "matches", id: made.id, change: { result } }]);
    }
    expect(ann.lineup(), event.code).toHaveLength(official.length);
    const found = alliancesInLineup(event.matches, lineupTeams(event.matches));
    expect(event.alliances, event.code).toEqual(
      found?.map((teams) => expect.arrayContaining(teams)),
    );
  }
}, 60_000);
