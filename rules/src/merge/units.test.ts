import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  changedUnits,
  lastWrite,
  readRecord,
  withUnits,
  writeForChange,
  writeForCopy,
} from ".";
import { matchId } from "../records";
import { shippedSeasons } from "../season";
import { afterWrites, at, send, workspaceId } from "../test/writes";

const edit = (name, seen, change, second) =>
  writeForChange(name, seen, { ...change, deleted: false }, at(second));
const create = (name, fields, context?) =>
  afterWrites(name, undefined, [edit(name, undefined, fields, 1)], context);

describe("a score sheet", () => {
  const name = "score-sheets";
  const sheet = create(name, {
    red: { autoTips: 1 },
    blue: { teleopTips: 10 },
  });

  test("merges element by element, in either order", () => {
    const writes = [
      edit(name, sheet, { red: { ...sheet.red, leave1: 1 } }, 5),
      edit(name, sheet, { blue: { ...sheet.blue, autoPark1: 1 } }, 9),
    ];
    for (const order of [writes, [...writes].reverse()]) {
      const { redTotal, blueTotal, conflicts } = afterWrites(
        name,
        sheet,
        order,
      );
      expect([redTotal, blueTotal, conflicts]).toEqual([23, 205, undefined]);
    }
  });

  test("gives a shared row to one writer, and keeps the other's whole row with its author", () => {
    const red = {
      ...sheet.red,
      flower1Pieces: 3,
      flower1Bottom: 1,
      flower2Pieces: 1,
    };
    const first = send(name, sheet, edit(name, sheet, { red }, 5), {
      userId: "bo",
    }).record;
    const later = edit(
      name,
      sheet,
      { blue: { ...sheet.blue, flower1Pieces: 2 } },
      9,
    );
    const merged = afterWrites(name, first, [later]);
    expect([merged.red, merged.blue]).toEqual([
      { autoTips: 1, flower2Pieces: 1 },
      { teleopTips: 10, flower1Pieces: 2 },
    ]);
    const [{ field, value, by }, ...others] = merged.conflicts;
    expect([value, by, others]).toEqual([
      { "red.flower1Pieces": 3, "red.flower1Bottom": 1 },
      "bo",
      [],
    ]);
    expect(withUnits(merged, [[field, value]])).toMatchObject({
      red,
      blue: sheet.blue,
    });
    expect(lastWrite(name, merged, "red.flower2Pieces")).toEqual({
      at: at(5),
      by: "bo",
    });
    expect([
      ...changedUnits(name, first, merged, shippedSeasons()[0]).keys(),
    ]).toEqual([field]);
  });

  test("ends the same by writes or by copies, in any order", () => {
    const tap = fc.tuple(
      fc.constantFrom("red", "blue"),
      fc.constantFrom(
        "autoTips",
        "teleopTips",
        "flower1Pieces",
        "flower1Bottom",
      ),
      fc.constantFrom(null, 1),
    );
    fc.assert(
      fc.property(fc.array(tap, { maxLength: 6 }), (taps) => {
        const writes = taps.map(([side, key, count], index) =>
          edit(
            name,
            sheet,
            withUnits(sheet, [[`${side}.${key}`, count]]),
            index + 2,
          ),
        );
        const copies = writes.map((write) =>
          writeForCopy(afterWrites(name, sheet, [write])),
        );
        const columns = (order) => {
          const { red, blue } = afterWrites(name, sheet, order);
          return [red, blue];
        };
        for (const order of [
          [...writes].reverse(),
          copies,
          [...copies].reverse(),
        ])
          expect(columns(order)).toEqual(columns(writes));
      }),
      { seed: 1 },
    );
  });
});

test("a match's teams are one unit, and its result and each station's scout merge alone", () => {
  const key = {
    competitionId: workspaceId,
    level: "playoff",
    number: 5,
    play: 2,
  };
  const id = matchId(workspaceId, key);
  const match = create(
    "matches",
    { ...key, red: [1, 2], blue: [3, 4] },
    { id },
  );
  expect(match.fieldTimes).toBeUndefined();
  const result = { red: { total: 9 }, blue: { total: 0 } };
  const merged = afterWrites("matches", match, [
    edit("matches", match, { red: [1, 3], surrogates: [3] }, 2),
    edit("matches", match, { blue: [5, 4] }, 3),
    edit("matches", match, { result, scouts: { red1: "Ana" } }, 4),
    edit("matches", match, { scouts: { blue2: "Bo" } }, 5),
  ]);
  expect(merged).toMatchObject({
    red: [1, 2],
    blue: [5, 4],
    result,
    scouts: { red1: "Ana", blue2: "Bo" },
  });
  expect(merged.surrogates).toBeUndefined();
  expect(merged.conflicts).toMatchObject([
    { value: { red: [1, 3], blue: [3, 4], surrogates: [3] } },
  ]);
});

describe("a write", () => {
  const name = "match-scouts";
  const events = [{ t: 3, period: "auto", key: "leave", count: 1 }];
  const entry = create(name, {
    matchNumber: 1,
    teamNumber: 2,
    alliance: "red",
    events,
  });
  const comment = edit(name, entry, { comments: "Fast" }, 5);

  test("holds only what changed, and a copy completes it on a server that lost the record", () => {
    expect(comment).not.toHaveProperty("events");
    expect(
      afterWrites(name, undefined, [comment, writeForCopy(entry)]),
    ).toMatchObject({
      events,
      comments: "Fast",
      createdAt: entry.createdAt,
    });
  });

  test("can bring back a version that was dismissed, once", () => {
    const clashed = afterWrites(name, entry, [
      comment,
      edit(name, entry, { comments: "Slow" }, 6),
    ]);
    const { conflicts } = clashed;
    const reopen = { ...edit(name, clashed, {}, 8), reopen: conflicts };
    const dismiss = {
      ...edit(name, clashed, {}, 7),
      dismiss: [conflicts[0].id],
    };
    expect(
      afterWrites(name, clashed, [dismiss, reopen, reopen]).conflicts,
    ).toMatchObject([{ value: "Fast", at: at(5), by: "ana" }]);
  });
});

describe("data from a newer release", () => {
  const name = "match-scouts";
  const onPhone = { keepUnknown: true };
  const newer = {
    ...create(name, { matchNumber: 1, teamNumber: 2, alliance: "red" }),
    level: "exhibition",
    weather: { wind: 3 },
    events: [{ t: 3, period: "overtime", key: "leave", count: 1, zone: 4 }],
    estimatedScore: expect.any(Number),
  };
  const stored = { ...newer, estimatedScore: 0 };

  test("is read, copied and edited whole on a phone", () => {
    expect(readRecord(name, stored)).toEqual(stored);
    expect(
      afterWrites(name, undefined, [writeForCopy(stored)], onPhone),
    ).toEqual(newer);
    expect(
      afterWrites(
        name,
        stored,
        [edit(name, stored, { comments: "Fast" }, 5)],
        onPhone,
      ),
    ).toMatchObject({
      ...newer,
      comments: "Fast",
      updatedAt: at(5),
    });
    expect(readRecord(name, { ...stored, teamNumber: "two" })).toBeUndefined();
  });

  test("merges key by key where its times say that it is a map, in an unknown collection too", () => {
    const copy = (weather, second) =>
      writeForCopy({
        ...stored,
        weather,
        updatedAt: at(second),
        fieldTimes: { [`weather.${Object.keys(weather)}`]: at(second) },
      });
    for (const collection of [name, "forecasts"])
      expect(
        afterWrites(
          collection,
          undefined,
          [copy({ rain: 1 }, 9), copy({ wind: 2 }, 5)],
          onPhone,
        ).weather,
      ).toEqual({ rain: 1, wind: 2 });
  });

  test.each([
    ["plans", { tags: ["a"], base: { tags: null } }, "tags"],
    ["plans", { tags: ["a"], copy: true }, "tags"],
    [
      "plans",
      {
        strokes: [{ color: "#ffffff", width: 1, points: [], dashed: true }],
        base: { strokes: [] },
      },
      "strokes.0.dashed",
    ],
    ["competitions", { lineup: [], base: { lineup: [{}] } }, "lineup"],
    ["competitions", { lineup: [{}] }, "lineup"],
  ])("is never trimmed by a server: %s %j", (collection, fields, named) => {
    expect(
      send(collection, undefined, { name: "A", updatedAt: at(1), ...fields }),
    ).toMatchObject({
      status: 426,
      message: expect.stringContaining(`${named}:`),
    });
  });
});
