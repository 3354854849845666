import { expect, test } from "vitest";
import { nextSheet, sheetFormSchema, sheetKind } from "./sheetForm";

const match = { mode: "match", matchNumber: " 7 " };
const lineup = [
  { level: "qualification" as const, number: 7, red: [1, 2], blue: [3, 4] },
];
const read = (values) =>
  sheetFormSchema(lineup).safeParse({ ...sheetKind.blank, ...values });

test("teams follow the line-up until one is typed", () => {
  expect(read(match).data).toMatchObject({
    matchNumber: 7,
    redTeams: [1, 2],
    blueTeams: [3, 4],
  });
  expect(read({ ...match, redTeams: ["", "9"] }).data).toMatchObject({
    redTeams: [9],
    blueTeams: [],
  });
});

test.each(["", "0", "1000", "1.5", "1e2", "-3"])(
  "match number %j is refused, but not for a practice run",
  (matchNumber) => {
    expect(read({ ...match, matchNumber }).error.issues[0].message).toContain(
      "1 to 999",
    );
    expect(read({ matchNumber }).data).toHaveProperty("matchNumber", undefined);
  },
);

test("a team can't play twice in one match", () => {
  expect(
    read({ ...match, redTeams: ["5"], blueTeams: ["5"] }).error.issues,
  ).toMatchObject([
    { path: ["blueTeams", 0], message: "Team 5 is here twice." },
  ]);
});

test("the next sheet is for the next match", () => {
  expect(nextSheet(read(match).data)).toEqual({
    mode: "match",
    level: "qualification",
    matchNumber: "8",
  });
});
