// A competition with a line-up, for the tests of the screens that rest on one.
import { engine, press, slowly } from "./app";
import { lineupEdits } from "@toolbox/rules/competition";
import { competitionId, matchId } from "@toolbox/rules/records";
import { act, screen } from "expo-router/testing-library";
import { v4 } from "uuid";

export const seasonId = "biobuzz-2026";
export const totals = (red, blue) => ({
  red: { total: red },
  blue: { total: blue },
});
export const q = (number, more = {}) => ({
  level: "qualification",
  number,
  red: [11, 22],
  blue: [33, 4321],
  ...more,
});
export const sees = (text) => screen.findByText(text, {}, slowly);
export const button = (name) => screen.findByRole("button", { name }, slowly);
export const save = (...edit) => act(() => engine().save(...edit));

export async function tap(...keys) {
  for (const key of keys) await press("button", String(key));
}

/** Adds a competition and goes there. Gives its id, then those of its matches. */
export async function arrive(matches, date = "2027-01-09", more = {}) {
  const id = competitionId(seasonId, date, date);
  await save("competitions", id, {
    name: `Meet ${date}`,
    date,
    chosenAt: `${date}T00:00:00.000Z`,
    ...more,
  });
  await act(() =>
    engine().saveBatch(
      lineupEdits(engine().store.getState().records, id, matches),
    ),
  );
  return [id, ...matches.map((match) => matchId(id, match))];
}

export const scout = (competitionId, teamNumber, more = {}) =>
  save("match-scouts", v4(), {
    competitionId,
    teamNumber,
    matchNumber: 1,
    alliance: teamNumber > 22 ? "blue" : "red",
    events: [{ t: 3, period: "auto", key: "hit", count: 3 }],
    ...more,
  });
