import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { contentsOf, lineupEdits } from "../competition";
import { playedCount } from "../lineup";
import { writeForChange } from "../merge";
import { defaultSeasonId as seasonId } from "../season";
import { currentResult } from "../standings";
import { countedEntries } from "../stats";
import { afterWrites, at, emptyWorkspace } from "../test/writes";
import { lineupChanges, replayEdits } from ".";

const q1 = { level: "qualification", number: 1, red: [1, 2], blue: [3, 4] };
const result = { red: { total: 9 }, blue: { total: 3 } };

/** Each save is one second after the last, from second 1. */
function team({ atCompetition = true } = {}) {
  const workspace = emptyWorkspace();
  const competitionId = atCompetition ? randomUUID() : undefined;
  if (competitionId)
    workspace.save({
      name: "competitions",
      id: competitionId,
      change: { name: "Meet" },
    });
  const contents = () =>
    contentsOf(workspace.held, { seasonId, competitionId });
  return {
    workspace,
    list: (match) =>
      workspace.save(lineupEdits(workspace.held, competitionId, [match])),
    scout(teamNumber, start, more = {}) {
      const id = randomUUID();
      const entry = {
        competitionId,
        teamNumber,
        matchNumber: 1,
        alliance: "red",
      };
      workspace.save({
        name: "match-scouts",
        id,
        change: { ...entry, startedAt: at(start), ...more },
      });
      return workspace.held["match-scouts"].get(id);
    },
    mark: (entry, play) =>
      workspace.save(
        replayEdits(workspace.held, entry, play, Date.parse(workspace.now())),
      ),
    match: () => contents().matches[0],
    counted: () =>
      countedEntries(contents().entries, contents().matches).map(
        ({ teamNumber }) => teamNumber,
      ),
  };
}

test.each([
  ["abandoned", 600],
  ["replay", 600],
  ["abandoned", 40],
  ["replay", 40],
])(
  "marking the %s play's entry parts two plays that start %i s apart",
  (play, later) => {
    const { list, scout, mark, match, counted } = team();
    list({ ...q1, result });
    const entries = { abandoned: scout(1, 0), replay: scout(2, later) };
    mark(entries[play], play);
    scout(3, 2);
    scout(4, later - 3);
    expect(counted()).toEqual([2, 4]);
    expect(match().result).toBeUndefined();
  },
);

test("the replay's own result stays", () => {
  const { list, scout, mark, match } = team();
  list({ ...q1, result });
  mark(scout(1, -200), "replay");
  expect(match()).toMatchObject({ result, replayedAt: at(-290) });
});

test("a mark from a phone with no line-up leaves a teammate's line-up whole", () => {
  const { workspace, list, scout, match } = team();
  const [{ change }] = replayEdits(
    workspace.held,
    scout(1, 0),
    "replay",
    Date.parse(workspace.now()),
  );
  list(q1);
  const write = writeForChange("matches", undefined, change, at(50));
  expect(afterWrites("matches", match(), [write])).toMatchObject({
    ...q1,
    replayedAt: at(-90),
  });
});

test("with no competition, it voids that day's entries of the abandoned play", () => {
  const { scout, mark, counted } = team({ atCompetition: false });
  scout(1, -7 * 86_400);
  scout(2, -600);
  scout(3, -600, { matchNumber: 2 });
  mark(scout(4, 0), "replay");
  expect(counted()).toEqual([1, 3, 4]);
});

const second = { red: { total: 20 }, blue: { total: 30 } };

test("the abandoned play's result is void when it arrives after the mark", () => {
  const { list, scout, mark, match } = team();
  list(q1);
  const late = writeForChange("matches", match(), { result }, at(-400));
  mark(scout(1, -600), "abandoned");
  const arrived = afterWrites("matches", match(), [late]);
  expect([currentResult(arrived), playedCount([arrived], [])]).toEqual([
    undefined,
    0,
  ]);

  const replayed = writeForChange(
    "matches",
    match(),
    { result: second },
    at(500),
  );
  for (const writes of [
    [late, replayed],
    [replayed, late],
  ]) {
    const end = afterWrites("matches", match(), writes);
    expect([currentResult(end), end.conflicts]).toEqual([second, undefined]);
  }
});

test("a file saved before the replay doesn't bring the old result back", () => {
  const { list, scout, mark, match } = team();
  list({ ...q1, result });
  mark(scout(1, -600), "abandoned");
  const paste = (result) => lineupChanges([match()], [{ ...q1, result }]);
  expect(paste(result)).toEqual([]);
  expect(paste(second)).toMatchObject([{ result: "new" }]);
  list({ ...q1, result: second });
  expect(paste(result)).toEqual([]);
});
