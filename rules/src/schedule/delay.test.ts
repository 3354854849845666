import { describe, expect, test } from "vitest";
import { delayEdits, matchesToDelay } from ".";
import { playedCount } from "../lineup";
import { testOnEvents } from "../test/officialEvents";
import { startErrors } from "./test/startErrors";
import {
  at,
  delayOf,
  entry,
  iso,
  lateBy,
  lineup,
  match,
  meet,
  nextAt,
  onField,
  saved,
  scheduleOf,
  tableOf,
  typed,
} from "./test/day";

describe("the delay", () => {
  const steady = [entry(1, "11:12"), entry(2, "11:22"), entry(3, "11:32")];

  test("is set by one tap, early or late, and a second tap corrects a wrong one", () => {
    const wrong = onField({}, 5, "11:25");
    expect([delayOf(wrong), nextAt(wrong, "11:25")]).toEqual([-15, "Q6"]);
    const right = onField(wrong, 2, "11:25");
    expect([delayOf(right), nextAt(right, "11:25")]).toEqual([15, "Q3"]);
    expect([
      playedCount(right.matches, []),
      tableOf(right).playedCount,
    ]).toEqual([1, 1]);
  });

  test("follows scouted starts from the second, even four hours off", () => {
    expect(delayOf({ entries: steady.slice(0, 1) })).toBe(0);
    expect(delayOf({ entries: steady.slice(0, 2) })).toBe(12);
    expect(delayOf({ entries: [entry(1, "15:00"), entry(2, "15:11")] })).toBe(
      240,
    );
  });

  test("takes a tap over earlier starts, and later starts over the tap", () => {
    const tapped = onField({ entries: steady }, 4, "12:00");
    expect(delayOf(tapped)).toBe(30);
    const entries = [...steady, entry(5, "12:05"), entry(6, "12:14")];
    expect(delayOf({ ...tapped, entries })).toBe(25);
  });

  test.each([
    ["one entry far off", [entry(4, "13:00")]],
    ["one entry a match off", [entry(5, "11:43")]],
    ["two odd entries that disagree", [entry(4, "13:00"), entry(5, "15:00")]],
    [
      "training runs",
      [
        entry(4, "12:30", { training: true }),
        entry(5, "12:40", { training: true }),
      ],
    ],
    [
      "robots that aren't in the match",
      [
        entry(4, "12:30", { teamNumber: 9 }),
        entry(5, "12:40", { teamNumber: 9 }),
      ],
    ],
    ["replays that nobody marked", [entry(1, "14:00"), entry(2, "14:10")]],
    [
      "scouting from video the next day",
      [4, 5].map((number) =>
        entry(number, "11:00", { startedAt: iso(`11:${number}0`, "10") }),
      ),
    ],
  ])("is not moved by %s", (_, odd) =>
    expect(delayOf({ entries: [...steady, ...odd] })).toBe(12),
  );

  test("is not moved by marked replays, scouted or tapped", () => {
    const replayed = { replayedAt: iso("13:00") };
    const day = {
      matches: lineup({ 4: replayed, 5: replayed }),
      entries: [...steady, entry(4, "14:00"), entry(5, "14:10")],
    };
    expect(delayOf(onField(day, 5, "14:10"))).toBe(12);
  });

  test("stays out of tomorrow", () => {
    const matches = [...lineup(), match(9, "08:00")];
    const starts = scheduleOf({
      competition: lateBy(12),
      entries: steady,
      matches,
    }).map(({ start }) => start);
    expect(starts.slice(1)).toEqual([at("12:02"), at("08:00", "10")]);
  });

  test("moves a match added by hand with its competition, or else by itself", () => {
    for (const timetables of [undefined, []]) {
      const day = {
        added: [typed(20, "11:15")],
        ...(timetables && { timetables }),
      };
      const edits = delayEdits(
        matchesToDelay(scheduleOf(day), at("11:05")),
        25,
        at("11:05"),
      );
      expect(edits.map(({ name }) => name)).toEqual([
        timetables ? "scheduled-matches" : "competitions",
      ]);
      expect(scheduleOf(saved(day, edits))[0].start).toBe(at("11:40"));
    }
  });

  test("of a match added by hand holds until its competition has one", () => {
    const added = [typed(20, "09:00", { lateMinutes: 25 })];
    const lateness = (competition) =>
      scheduleOf({ added, competition })[0].lateMinutes;
    expect([meet, lateBy(0)].map(lateness)).toEqual([25, 0]);
  });

  testOnEvents(
    "is off by under 4 minutes two matches ahead at Belding, where the printed times are by 10",
    (events) => {
      const { expected, printed } = startErrors(
        events.find(({ code }) => code === "USMIBEQ"),
      );
      expect(expected.mean).toBeLessThan(4);
      expect(printed.mean).toBeGreaterThan(10);
    },
  );
});
