import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { contentsOf, lineupEdits, mergeEdit } from "../competition";
import { playedCount } from "../lineup";
import { defaultSeasonId as seasonId, shippedSeasons } from "../season";
import { at, emptyWorkspace } from "../test/writes";
import { ourMatches, timetableOf } from ".";

const match = (number, more = {}) => ({
  level: "qualification",
  number,
  red: [1, 2],
  blue: [3, 4],
  ...more,
});

test.each([
  ["a late match typed by mistake", { 2: 0, 34: 7 }, 2],
  ["the matches after that mistake", { 2: 0, 34: 7, 4: 14 }, 4],
  ["a match after a long gap in scouting", { 2: 0, 34: 200 }, 34],
  [
    "two matches after an early one typed by mistake",
    { 3: 0, 34: 7, 35: 14 },
    35,
  ],
  ["a match played a little out of turn", { 2: 0, 8: 5 }, 8],
])("the line-up is at the right place after %s", (_, minutes, played) => {
  const lineup = Array.from({ length: 40 }, (_, index) => match(index + 1));
  const entries = Object.entries(minutes).map(([number, minute]) => ({
    matchNumber: Number(number),
    teamNumber: 1,
    startedAt: at(minute * 60),
  }));
  expect(playedCount(lineup, entries)).toBe(played);
});

function meetIn(workspace) {
  const id = randomUUID();
  const change = (change) =>
    workspace.save({ name: "competitions", id, change });
  change({ name: "Meet", date: "2027-01-09", timeZone: "UTC" });
  return {
    delay: (minutes) => change({ delay: { minutes, setAt: workspace.now() } }),
    paste: (...times) =>
      workspace.save(
        lineupEdits(
          workspace.held,
          id,
          times.map((time, index) => match(index + 1, { time })),
        ),
      ),
    timetable() {
      const contents = contentsOf(workspace.held, {
        seasonId,
        competitionId: id,
      });
      return timetableOf(shippedSeasons()[0], contents.competition, contents);
    },
  };
}

test("a line-up with new times ends the delay, and one moved match doesn't", () => {
  const { delay, paste, timetable } = meetIn(emptyWorkspace());
  const late = () => timetable().slots[0].lateMinutes;
  delay(20);
  paste("13:00", "13:10", "13:20");
  paste("13:00", "13:10", "13:25");
  expect(late()).toBe(20);
  paste("13:20", "13:30", "13:40");
  expect(late()).toBe(0);
  delay(5);
  expect(late()).toBe(5);
});

test("after a merge our match knows the id that its reminder switch was set under", () => {
  const workspace = emptyWorkspace();
  const [merged, kept] = [meetIn(workspace), meetIn(workspace)];
  merged.paste("13:00");
  const { competition, slots } = merged.timetable();
  workspace.save(mergeEdit(competition, kept.timetable().competition));
  expect(
    ourMatches({
      teamNumber: 1,
      timetables: [kept.timetable()],
      competitions: workspace.held.competitions,
      added: [],
    }),
  ).toMatchObject([{ formerIds: [slots[0].match.id] }]);
});
