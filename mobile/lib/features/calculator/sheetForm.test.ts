import { expect, test } from "vitest";
import { blankForm, formAfter, readForm } from "./sheetForm";

const match = { ...blankForm, mode: "match" as const, number: " 7 " };
const lineup = [
  { level: "qualification" as const, number: 7, red: [1, 2], blue: [3, 4] },
];

test("teams follow the line-up until one is typed", () => {
  expect(readForm(match, lineup).details).toMatchObject({
    matchNumber: 7,
    redTeams: [1, 2],
    blueTeams: [3, 4],
  });
  expect(
    readForm({ ...match, teams: { red: ["", "9"], blue: ["", ""] } }, lineup)
      .details,
  ).toMatchObject({ redTeams: [9], blueTeams: [] });
});

test.each(["", "0", "1000", "1.5", "1e2", "-3"])(
  "match number %j is refused, but not for a practice run",
  (number) => {
    expect(readForm({ ...match, number }, []).errors.number).toContain(
      "1 to 999",
    );
    expect(readForm({ ...blankForm, number }, []).details?.mode).toBe(
      "practice",
    );
  },
);

test("a team can't play twice in one match", () => {
  expect(
    readForm({ ...match, teams: { red: ["5"], blue: ["5"] } }, []).errors.blue0,
  ).toBe("Team 5 is here twice.");
});

test("the next sheet is for the next match", () => {
  expect(formAfter(readForm(match, lineup).details!)).toEqual({
    ...match,
    number: "8",
  });
});
