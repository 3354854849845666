import { expect, test } from "vitest";
import { limits, recordSchemas, teamScoutId } from "../records";
import { shippedSeasons } from "../season";
import { scoutedEntries } from "../test/scoutedEntries";
import { checkWholeRecord } from "./applyWrite";

const entry = scoutedEntries(1)[0]!;
const context = {
  workspaceId: entry.workspaceId,
  findSeason: () => shippedSeasons()[0],
};
const withNewer = (newer: unknown) =>
  checkWholeRecord(
    "match-scouts",
    { ...entry, newer } as typeof entry,
    context,
  );
const nested = (depth: number): unknown =>
  depth > 0 ? [nested(depth - 1)] : 1;
const keys = (count: number) => ({ ...Array(count).fill(1) });

test.each([
  ["nesting", nested(limits.nesting - 1), nested(limits.nesting)],
  ["keys", keys(limits.keysPerObject), keys(limits.keysPerObject + 1)],
  ["size", "text", "\0".repeat(limits.recordBytes / 6)],
])(
  "the quick check keeps a newer release's field, but not past the limit on %s",
  (_, within, past) => {
    expect(withNewer(within)).toEqual({ ...entry, newer: within });
    expect(withNewer(past)).toBeUndefined();
  },
);

test("the quick check takes a pit record only under the id that its team number gives", () => {
  const pit = recordSchemas["team-scouts"].parse(entry);
  const id = teamScoutId(pit.workspaceId, pit.teamNumber);
  expect(checkWholeRecord("team-scouts", pit, context)).toBeUndefined();
  expect(checkWholeRecord("team-scouts", { ...pit, id }, context)).toEqual({
    ...pit,
    id,
  });
});
