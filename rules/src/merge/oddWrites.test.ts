import fc from "fast-check";
import { expect, test } from "vitest";
import { recordSchemas, teamScoutId } from "../records";
import { defaultSeasonId, shippedSeasons } from "../season";
import { applyWrite, writeForCopy } from ".";

const workspaceId = "7f0c7c1e-5a52-4c0b-9d53-0a6f6c3a1b11";
const context = {
  id: teamScoutId(workspaceId, 1234),
  workspaceId,
  userId: "ana",
  seasonId: defaultSeasonId,
  findSeason: (id) => shippedSeasons().find((season) => season.id === id),
};
const at = (second) =>
  new Date(Date.UTC(2027, 0, 9, 12, 0, second)).toISOString();
const required = { plans: { name: "A" }, "team-scouts": { teamNumber: 1234 } };
const put = (name, stored, fields) =>
  applyWrite(
    name,
    stored,
    { ...required[name], updatedAt: at(1), ...fields },
    context,
  );

test.each(["team-scouts", "score-sheets", "plans"])(
  "whatever a write names, one of the %s keeps its origin and can be read, copied and deleted",
  (name) => {
    const first = put(name, undefined, {}).record;
    const { id, seasonId, createdAt, createdBy } = first;
    const key = fc.constantFrom(
      ...Object.keys(first),
      ...[
        "answers.s.a",
        "answers.s.a b",
        "strokes#1",
        "notes.a",
        "red+blue",
        "red.a",
        "id+seasonId",
      ],
      "k".repeat(75),
    );
    const names = (value) => fc.dictionary(key, value, { maxKeys: 3 });
    const odd = fc.oneof(
      fc.record({ base: names(fc.constant(null)) }),
      fc.record({ base: fc.record({ answers: names(fc.constant(null)) }) }),
      fc.record({
        copy: fc.constant(true),
        fieldTimes: names(fc.constant(at(2))),
      }),
    );
    fc.assert(
      fc.property(fc.constantFrom(first, undefined), odd, (stored, write) => {
        const { record } = put(name, stored, {
          ...write,
          createdAt,
          ...(stored && { seasonId: "none", createdAt: at(0), createdBy: "b" }),
          workspaceId: id,
          updatedAt: at(2),
        });
        expect(recordSchemas[name].parse(record)).toMatchObject({
          id,
          workspaceId,
          seasonId,
          createdAt,
          createdBy,
        });
        expect(
          applyWrite(name, undefined, writeForCopy(record), context).outcome,
        ).toBe("won");
        expect(
          put(name, record, { deleted: true, updatedAt: at(3) }).outcome,
        ).toBe("won");
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);
