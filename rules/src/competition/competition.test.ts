import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  competitionsOf,
  contentsOf,
  currentCompetition,
  earlierCompetitions,
  idForCompetition,
  lineupEdits,
  looseWork,
  matchEdit,
  matchesLeftOut,
  matchRemovals,
  mergeEdit,
  pickEdit,
  takeInEdits,
} from ".";
import {
  checkArrival,
  fromQrFrames,
  selectCompetition,
  selectRecords,
  toQrFrames,
} from "../handover";
import { teamScoutId } from "../records";
import { defaultSeasonId as seasonId } from "../season";
import { emptyWorkspace, workspaceId } from "../test/writes";

const q = (number, first = 1, more = {}) => ({
  level: "qualification",
  number,
  red: [first, first + 1],
  blue: [first + 2, first + 3],
  ...more,
});
const result = { red: { total: 9 }, blue: { total: 3 } };

function team() {
  const workspace = emptyWorkspace();
  const put = (name, id, change, more = {}) => {
    workspace.save({
      name,
      id,
      change: { deleted: false, ...change },
      ...more,
    });
    return workspace.held[name].get(id);
  };
  const scope = (competition) => ({ seasonId, competitionId: competition?.id });
  return Object.assign(workspace, {
    put,
    add: (name, date = "2027-01-09") =>
      put(
        "competitions",
        idForCompetition(workspace.held.competitions, { seasonId, name, date }),
        {
          name,
          date,
          chosenAt: workspace.now(),
        },
      ),
    paste: ({ id }, matches) =>
      workspace.save(lineupEdits(workspace.held, id, matches)),
    scout: (competition, teamNumber) =>
      put("match-scouts", randomUUID(), {
        competitionId: competition?.id,
        teamNumber,
        matchNumber: 1,
        alliance: "red",
      }),
    visit: (teamNumber, change = {}, more = {}) =>
      put(
        "team-scouts",
        teamScoutId(workspaceId, teamNumber),
        { teamNumber, ...change },
        more,
      ),
    mark: (competition, teamNumber, change) =>
      workspace.save(
        pickEdit(workspace.held, scope(competition), teamNumber, change),
      ),
    at: (competition) => contentsOf(workspace.held, scope(competition)),
    current: () => currentCompetition(workspace.held.competitions, seasonId),
  });
}

test("a name on another day is another competition, and so is the name that one was renamed from", () => {
  const us = team();
  const first = us.add("League Meet", "2026-11-14");
  expect(team().add(" league  MEET", "2026-11-14").id).toBe(first.id);
  const second = us.add("League Meet", "2026-12-05");
  us.put("competitions", first.id, { name: "Meet 1" });
  expect(us.add("meet 1", "2026-11-14").id).toBe(first.id);
  const third = us.add("League Meet", "2026-11-14");
  expect(
    earlierCompetitions(us.held.competitions, second).map(({ id }) => id),
  ).toEqual([first.id, third.id]);
});

test("a second competition has exactly its own teams, unmarked", () => {
  const us = team();
  us.visit(7);
  const first = us.add("First");
  us.scout(first, 8);
  us.mark(first, 11, { status: "picked", shortlistRank: 1000 });
  const second = us.add("Second", "2027-02-01");
  us.visit(9);
  expect([us.at(first).teams, us.at(second).teams]).toEqual([[7, 8, 11], [9]]);
  us.paste(second, [q(1, 11)]);
  us.put("competitions", second.id, { roster: { 15: { name: "Bolts" } } });
  expect(us.at(second)).toMatchObject({
    teams: [11, 12, 13, 14, 15],
    picks: [],
    entries: [],
  });
});

test("work from before any competition, or from a deleted one, counts by itself and can be taken in", () => {
  const us = team();
  us.scout(undefined, 7);
  us.mark(undefined, 7, { shortlistRank: 1000 });
  const mistake = us.add("Mistake");
  us.scout(mistake, 8);
  us.put("competitions", mistake.id, { deleted: true });
  expect([us.current(), us.at(undefined).teams]).toEqual([undefined, [7, 8]]);
  const meet = us.add("Meet");
  us.save(takeInEdits(us.held, looseWork(us.at(undefined)), us.at(meet)));
  expect(us.at(meet)).toMatchObject({
    teams: [7, 8],
    picks: [{ teamNumber: 7, shortlistRank: 1000 }],
  });
  expect(looseWork(us.at(undefined))).toEqual({
    entries: [],
    sheets: [],
    picks: [],
  });
});

test("a paste changes only what it says, and a removed match starts afresh", () => {
  const us = team();
  const meet = us.add("Meet");
  const pasted = [
    q(1, 1, { time: "11:00", surrogates: [2] }),
    q(2, 1, { result }),
  ];
  us.paste(meet, [
    ...pasted,
    { ...q(1), level: "playoff" },
    { ...q(1), level: "playoff", play: 2 },
  ]);
  expect(lineupEdits(us.held, meet.id, pasted)).toEqual([]);
  us.save(
    matchEdit(us.at(meet).matches[0], {
      queueTime: "2027-01-09T15:50:00.000Z",
    }),
  );
  us.paste(meet, [q(1, 1, { time: "11:30" })]);
  us.save(matchRemovals(us.held, matchesLeftOut(us.at(meet).matches, [q(1)])));
  expect(us.at(meet).matches).toMatchObject([
    { surrogates: [2], queueTime: "2027-01-09T16:20:00.000Z" },
    { level: "playoff" },
    { play: 2 },
  ]);
  us.paste(meet, [q(2, 5)]);
  expect(us.at(meet).matches[1]).not.toHaveProperty("result");
});

describe("two competitions that were merged", () => {
  function merged() {
    const us = team();
    const [kept, twin] = [us.add("State Championship"), us.add("State Champs")];
    us.paste(kept, [q(1, 1, { time: "11:00" })]);
    us.paste(twin, [q(1, 1, { result }), q(2)]);
    us.mark(twin, 3, { status: "declined" });
    us.save(mergeEdit(twin, kept));
    return { us, kept, twin };
  }

  test("hold everything once, with what arrives later", () => {
    const { us, kept, twin } = merged();
    us.scout(twin, 3);
    expect(us.current().name).toBe("State Championship");
    expect(us.at(twin)).toMatchObject({
      competitionId: kept.id,
      matches: [
        { time: "11:00", result },
        { number: 2, competitionId: kept.id },
      ],
      entries: [{ competitionId: kept.id }],
      picks: [{ status: "declined" }],
    });
    const bundle = selectCompetition(us.held, kept);
    expect([bundle.competitions.length, bundle.matches.length]).toEqual([2, 3]);
  });

  test("are edited as one", () => {
    const { us, kept } = merged();
    const [first, second] = us.at(kept).matches;
    us.save([
      matchEdit(first, { result: null }),
      matchEdit(second, { result }),
    ]);
    us.mark(kept, 3, { status: "none" });
    expect(
      us.at(kept).matches.map((match) => [match.red, match.result]),
    ).toEqual([
      [[1, 2], undefined],
      [[1, 2], result],
    ]);
    expect(us.at(kept).picks).toMatchObject([{ status: "none" }]);
    us.save(matchRemovals(us.held, us.at(kept).matches));
    expect(us.at(kept).matches).toEqual([]);
  });

  test("stay one when another phone merged them the other way round", () => {
    const { us, kept, twin } = merged();
    us.save(mergeEdit(kept, twin));
    expect(competitionsOf(us.held.competitions, seasonId)).toHaveLength(1);
    expect(us.at(us.current()).matches).toHaveLength(2);
  });
});

describe("a hand-over", () => {
  test("carries last season's pit record once it is edited here, with each season's answers", () => {
    const us = team();
    const last = { "decode-2025": { sorts: true } };
    for (const number of [7, 8])
      us.visit(number, { answers: last }, { seasonId: "decode-2025" });
    const meet = us.add("Meet");
    const answers = { ...last, [seasonId]: { autoTips: 2 } };
    us.visit(7, { answers });
    expect(
      fromQrFrames(toQrFrames(selectCompetition(us.held, meet)))["team-scouts"],
    ).toMatchObject([{ teamNumber: 7, answers }]);
  });

  test("from another competition asks, and doesn't move the team", () => {
    const [us, them] = [team(), team()];
    const ours = us.add("State Champs");
    them.visit(1);
    const theirs = them.add("State Championship");
    const sent = selectCompetition(them.held, theirs);
    const { bundle, question } = checkArrival(
      us.held.competitions,
      seasonId,
      sent,
    );
    expect([question.ours.id, question.theirs.id]).toEqual([
      ours.id,
      theirs.id,
    ]);
    expect(bundle.competitions[0]).not.toHaveProperty("chosenAt");
    for (const { held } of [team(), them])
      expect(checkArrival(held.competitions, seasonId, sent)).toEqual({
        bundle: sent,
      });
  });

  test("passes on a collection, field and option that this release doesn't know", () => {
    const us = team();
    const record = { ...us.add("Meet"), tier: "galactic", venue: { hall: 2 } };
    const held = {
      competitions: new Map([[record.id, record]]),
      awards: new Map([[record.id, record]]),
    };
    expect(
      fromQrFrames(toQrFrames(selectRecords(held, () => true)), workspaceId),
    ).toEqual({
      competitions: [record],
      awards: [record],
    });
  });
});
