import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { teamScoutId } from "../records";
import { defaultSeasonId, shippedSeasons } from "../season";
import { applyWrite, writeForChange, writeForCopy } from ".";

const workspaceId = "7f0c7c1e-5a52-4c0b-9d53-0a6f6c3a1b11";
const id = teamScoutId(workspaceId, 1234);
const context = {
  id,
  workspaceId,
  userId: "ana",
  seasonId: defaultSeasonId,
  findSeason: (id) => shippedSeasons().find((season) => season.id === id),
};
const at = (second) =>
  new Date(Date.UTC(2027, 0, 9, 12, 0, second)).toISOString();
const put = (stored, body, name = "team-scouts") =>
  applyWrite(name, stored, JSON.parse(JSON.stringify(body)), context);
const form = (seen, change, second, name = "team-scouts") =>
  writeForChange(name, seen, { ...change, deleted: false }, at(second));
const created = put(
  undefined,
  form(undefined, { teamNumber: 1234, notes: "first" }, 1),
).record;

describe("later wins, field by field", () => {
  test("a new record takes defaults and carries no history", () => {
    expect(created).toMatchObject({
      teamName: "",
      pickStatus: "none",
      createdBy: "ana",
      deleted: false,
    });
    expect(created.fieldTimes).toBeUndefined();
  });

  test("edits of different fields and answers all stay", () => {
    const late = put(
      created,
      form(created, { drivetrain: "Tank", answers: { s: { a: 1 } } }, 9),
    ).record;
    const { record } = put(
      late,
      form(
        created,
        { notes: "second", answers: { s: { b: 2 }, t: { a: 3 } } },
        5,
      ),
    );
    expect(record).toMatchObject({
      drivetrain: "Tank",
      notes: "second",
      answers: { s: { a: 1, b: 2 }, t: { a: 3 } },
      updatedAt: at(9),
    });
    expect(record.conflicts).toBeUndefined();
  });

  test("the loser of one field is kept until dismissed, and a retry doesn't bring it back", () => {
    const early = form(created, { notes: "early" }, 5);
    const { record } = put(
      put(created, form(created, { notes: "late" }, 9)).record,
      early,
    );
    expect(record.notes).toBe("late");
    expect(record.conflicts).toMatchObject([
      { field: "notes", value: "early" },
    ]);
    const dismissed = put(record, {
      updatedAt: at(10),
      base: {},
      dismiss: [record.conflicts[0].id],
    });
    expect(dismissed.outcome).toBe("won");
    expect(put(dismissed.record, early)).toMatchObject({
      outcome: "lost",
      changed: false,
    });
  });

  test("two offline creates make one record", () => {
    const { record } = put(
      created,
      form(undefined, { teamNumber: 1234, teamName: "Gears", notes: "" }, 5),
    );
    expect(record).toMatchObject({ teamName: "Gears", notes: "first" });
  });

  test("a change of one field doesn't bring a deleted record back; its form does", () => {
    const gone = put(created, { updatedAt: at(2), deleted: true }).record;
    expect(gone).toMatchObject({ deleted: true, notes: "first" });
    expect(
      put(
        gone,
        writeForChange("team-scouts", created, { location: "Belding" }, at(3)),
      ).record.deleted,
    ).toBe(true);
    expect(put(gone, form(created, { notes: "back" }, 3)).record.deleted).toBe(
      false,
    );
  });

  test("without base the whole record competes, and a tie keeps the stored one", () => {
    expect(put(created, { ...created, notes: "tie" })).toMatchObject({
      outcome: "lost",
      changed: false,
    });
    expect(
      put(created, { ...created, notes: "later", updatedAt: at(2) }).record
        .notes,
    ).toBe("later");
  });

  test("an old copy undoes no newer edit and adds no conflict", () => {
    const edited = put(created, form(created, { notes: "second" }, 5)).record;
    expect(put(edited, writeForCopy(created))).toMatchObject({
      changed: false,
    });
    expect(put(created, writeForCopy(edited)).record).toEqual(edited);
  });

  test("edits converge in any order, and every value is current or kept", () => {
    const edits = fc.array(fc.constantFrom("notes", "teamName", "location"), {
      minLength: 1,
      maxLength: 8,
    });
    const shuffled = edits.chain((fields) => {
      const writes = fields.map((field, index) =>
        form(created, { [field]: `value ${index}` }, index + 2),
      );
      return fc.tuple(
        fc.constant(writes),
        fc.shuffledSubarray(writes, { minLength: writes.length }),
      );
    });
    const replay = (writes) =>
      writes.reduce((record, write) => put(record, write).record, created);
    const outcome = ({ notes, teamName, location, conflicts = [] }) => [
      notes,
      teamName,
      location,
      conflicts.map(({ value }) => value).sort(),
    ];
    fc.assert(
      fc.property(shuffled, ([inOrder, anyOrder]) => {
        const result = outcome(replay([...anyOrder, ...anyOrder]));
        expect(result).toEqual(outcome(replay(inOrder)));
        inOrder.forEach((_, index) =>
          expect(result.flat()).toContain(`value ${index}`),
        );
      }),
      { seed: 1 },
    );
  });
});
