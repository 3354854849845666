import { describe, expect, test } from "vitest";
import {
  doneEdits,
  inScheduleOrder,
  isTimeToQueue,
  competitionDays,
  spanOfDay,
  matchesToDelay,
  queueEdits,
  remindersDue,
  scheduleQuestions,
  startChange,
} from ".";
import { matchLabel } from "../records";
import {
  at,
  entry,
  iso,
  lateBy,
  lineup,
  match,
  meet,
  nextAt,
  saved,
  scheduleOf,
  season,
  tableOf,
  typed,
  untimed,
} from "./test/day";

describe("our matches", () => {
  test("come from the line-up on the venue's clock, playoffs included, beside those added by hand", () => {
    const playoff = match(1, undefined, {
      level: "playoff",
      red: [7, 4321, 8],
    });
    const added = [typed(9, "09:00", { eventName: "Scrimmage" })];
    expect(
      scheduleOf({ matches: [...lineup(), playoff], added }),
    ).toMatchObject([
      { id: "typed9", eventName: "Scrimmage" },
      {
        id: "q3",
        start: at("11:20"),
        alliance: "blue",
        partners: [3],
        opponents: [1, 2],
      },
      { id: "q6", start: at("11:50") },
      { level: "playoff", start: undefined, partners: [7, 8] },
    ]);
    expect(scheduleOf({ teamNumber: 0 })).toEqual([]);
  });

  test("keep their times over the night on which the clocks go forward", () => {
    const starts = scheduleOf({
      competition: { ...meet, date: "2027-03-13" },
      matches: [match(3, "19:30"), match(6, "05:00")],
    }).map(({ start }) => start);
    expect(starts).toEqual(
      ["2027-03-13T19:30-05:00", "2027-03-14T05:00-04:00"].map(Date.parse),
    );
  });

  test("use the phone's clock in a zone that it doesn't know", () => {
    const [first] = scheduleOf({
      competition: { ...meet, timeZone: "Mars/Base" },
    });
    expect(first.start).toBe(Date.parse("2027-01-09T11:20"));
  });

  test("show one that is also typed by hand once, with its typed time and the line-up's teams", () => {
    const day = { matches: untimed(lineup()), added: [typed(6, "12:00")] };
    expect(scheduleOf(day)).toMatchObject([
      { id: "q3" },
      {
        id: "typed6",
        start: at("12:00"),
        alliance: "blue",
        listed: { id: "q6" },
      },
    ]);
  });

  test("of two meets in one day stay apart", () => {
    const second = { ...meet, id: "second", name: "Meet 2" };
    const timetables = [
      tableOf({ competition: lateBy(20) }),
      tableOf({ competition: second, matches: [match(3, "14:00")] }),
    ];
    const added = [typed(3, "17:00", { eventName: "Meet 3" })];
    const entries = [entry(6, "11:50")];
    expect(scheduleOf({ timetables, added, entries }).slice(1)).toMatchObject([
      { eventName: "Meet", start: at("12:10") },
      { eventName: "Meet 2", start: at("14:00"), played: false },
      { eventName: "Meet 3", start: at("17:00"), played: false },
    ]);
  });

  test("without times count the matches before them, also when only ours were typed", () => {
    const matches = untimed([match(3), match(12)]);
    expect(scheduleOf({ matches, entries: [entry(3, "11:00")] })).toMatchObject(
      [{ played: true }, { ahead: 8 }],
    );
  });
});

describe("our match stays next", () => {
  const result = { red: { total: 1 }, blue: { total: 2 } };
  const sheet = {
    mode: "match",
    matchNumber: 3,
    red: { [season.elements[0].key]: 1 },
    blue: {},
  };
  test.each([
    ["its result", { matches: lineup({ 3: { result } }) }],
    ["its entry", { entries: [entry(3, "11:20", { unfinished: true })] }],
    ["its score sheet", { sheets: [sheet] }],
    ["a later result", { matches: lineup({ 4: { result } }) }],
    ["a later entry", { entries: [entry(5, "11:24")] }],
    ["Done", saved({}, doneEdits(scheduleOf()[0], at("11:24")))],
  ])("until %s", (_, day) => expect(nextAt(day, "11:25")).toBe("Q6"));

  test("until it is an hour overdue, and the delay reaches it until then", () => {
    expect([nextAt({}, "12:19"), nextAt({}, "12:20")]).toEqual(["Q3", "Q6"]);
    expect(matchesToDelay(scheduleOf(), at("12:19"))).toHaveLength(2);
    expect(inScheduleOrder(scheduleOf(), at("12:20")).map(matchLabel)).toEqual([
      "Q6",
      "Q3",
    ]);
  });

  test.each([
    ["a training run", { entries: [entry(3, "11:20", { training: true })] }],
    ["a void entry", { entries: [entry(4, "11:20", { voided: true })] }],
    ["a number that the line-up lacks", { entries: [entry(34, "11:20")] }],
    [
      "a play that was abandoned",
      {
        entries: [entry(3, "11:20")],
        matches: lineup({
          3: { doneAt: iso("11:23"), replayedAt: iso("11:24") },
        }),
      },
    ],
    [
      "later results, once it is put off",
      { matches: lineup({ 3: { time: "11:45" }, 4: { result } }) },
    ],
  ])("through %s", (_, day) => expect(nextAt(day, "11:35")).toBe("Q3"));

  test("with no times, until the day after its competition or the team's next one", () => {
    const day = { matches: untimed(lineup()) };
    expect(nextAt(day, "09:00", "10")).toBe("Q3");
    expect(nextAt(day, "09:00", "11")).toBeUndefined();
    expect(nextAt({ ...day, currentId: "other" }, "12:00")).toBeUndefined();
  });

  test("when added by hand, until an entry from around its time or Done", () => {
    const day = { timetables: [], added: [typed(5, "08:30")] };
    expect(
      nextAt(
        { ...day, entries: [entry(5, "07:55"), entry(4, "08:25")] },
        "08:40",
      ),
    ).toBe("Q5");
    expect(
      nextAt({ ...day, entries: [entry(6, "08:38")] }, "08:40"),
    ).toBeUndefined();
    expect(
      nextAt(saved(day, doneEdits(scheduleOf(day)[0], at("08:35"))), "08:40"),
    ).toBeUndefined();
  });
});

describe("reminders", () => {
  const queued = lineup({ 6: { queueTime: iso("11:42") } });
  const due = (day, now, lead = 15, rung?) =>
    remindersDue(scheduleOf(day), lead, at(now), rung);
  const times = (...given) => due(...given).map((one) => one.at);

  test("are at the queue time, or else the lead time before the start, with the delay", () => {
    expect(times({ matches: queued }, "10:00")).toEqual([
      at("11:05"),
      at("11:42"),
    ]);
    expect(
      times({ matches: queued, competition: lateBy(10) }, "10:00", 5),
    ).toEqual([at("11:25"), at("11:52")]);
  });

  test("that a change puts in the past give way to Queue now", () => {
    const early = { competition: lateBy(-10) };
    expect(times(early, "11:00")).toEqual([at("11:25")]);
    expect(
      [{}, early].map((day) =>
        isTimeToQueue(scheduleOf(day)[0], 15, at("11:00")),
      ),
    ).toEqual([false, true]);
  });

  test("leave out a match that was played early, or has no time", () => {
    expect(times({ entries: [entry(3, "10:50")] }, "11:00")).toEqual([
      at("11:35"),
    ]);
    expect(times({ matches: untimed(queued) }, "10:00")).toEqual([]);
  });

  test("ring once through a drifting delay, and again after an edit or a long delay", () => {
    const rung = due({}, "11:00").slice(0, 1);
    const first = (day) => times(day, "11:06", 15, rung)[0];
    expect(first({ competition: lateBy(3) })).toBe(at("11:38"));
    expect(first({ competition: lateBy(20) })).toBe(at("11:25"));
    expect(first({ matches: lineup({ 3: { time: "11:23" } }) })).toBe(
      at("11:08"),
    );
  });

  test("are only the soonest 64", () => {
    const added = Array.from({ length: 70 }, (_, index) =>
      typed(index + 1, "11:00", { lateMinutes: 69 - index }),
    );
    const kept = times({ timetables: [], added }, "10:00");
    expect([kept.length, kept[0], kept[63]]).toEqual([
      64,
      at("10:45"),
      at("11:48"),
    ]);
  });

  test("at a queue time move with the start, the first day and the time zone", () => {
    const slot = tableOf({ matches: queued }).slots[5];
    expect(startChange(meet, slot, at("12:30"))).toEqual({
      date: "2027-01-09",
      time: "12:30",
      startTime: null,
      queueTime: iso("12:22"),
    });
    const moved = { ...meet, date: "2027-01-10", timeZone: "America/Chicago" };
    expect(queueEdits(meet, moved, queued)).toMatchObject([
      { id: "q6", change: { queueTime: iso("12:42", "10") } },
    ]);
  });
});

test("a competition is under way on the days of its matches", () => {
  const onDays = (matches) =>
    ["08", "09", "10", "11"].filter((day) =>
      competitionDays(meet, matches)
        .map((one) => spanOfDay(one, meet.timeZone))
        .some(
          ([from, until]) =>
            from <= at("22:00", day) && at("22:00", day) < until,
        ),
    );
  expect(onDays([])).toEqual(["09"]);
  expect(onDays(lineup({ 1: { updatedAt: iso("18:00", "11") } }))).toEqual([
    "09",
  ]);
  expect(onDays([...lineup(), match(7, "08:00")])).toEqual(["09", "10"]);
});

test("the form questions a match entered twice that day, and our own team as an opponent", () => {
  const asked = (one, day) => scheduleQuestions(one, scheduleOf(day), 4321);
  const day = { timetables: [], added: [typed(3, "11:00")] };
  const again = typed(3, "11:10", { id: "new" });
  expect(asked(again, day)).toEqual([
    "Q3 is already in the schedule for that day.",
  ]);
  expect(asked(again, {})).toHaveLength(1);
  expect(asked(again, { matches: untimed(lineup()) })).toEqual([]);
  expect(asked({ ...again, startTime: iso("11:00", "16") }, day)).toEqual([]);
  expect(asked(typed(3, "11:10", { opponents: [4321] }), day)).toEqual([
    "4321 is our own team, but is listed as an opponent.",
  ]);
});
