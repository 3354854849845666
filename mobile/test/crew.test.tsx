import { engine, launch, open, press, slowly, stored, type } from "./app";
import { lineupEdits } from "@toolbox/rules/competition";
import { act, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import {
  entry,
  match,
  steadyEntries,
  steadyMatches,
} from "../../rules/src/rating/test/small";

const tap = (name) => press("button", name);
const sees = (text) => screen.findByText(text, {}, slowly);
const back = () => act(async () => require("expo-router").router.back());
const matchOf = (number) =>
  stored("matches").find((one) => one.number === number);
const scoutsOf = (number) => Object.values(matchOf(number).scouts).sort();

async function launchCrew(matches, entries = []) {
  await launch();
  const competitionId = v4();
  await act(async () => {
    await engine().save("competitions", competitionId, {
      name: "Meet",
      chosenAt: new Date().toISOString(),
    });
    await engine().saveBatch([
      ...lineupEdits(engine().store.getState().records, competitionId, matches),
      ...entries.map((one) => ({
        name: "match-scouts",
        id: v4(),
        change: { alliance: "red", ...one, competitionId },
      })),
    ]);
  });
  await open("/crew");
}

/** We are 4321, and play in Q6. */
const lineup = [1, 2, 3, 4, 5, 6].map((at) =>
  match(at, [at === 6 ? 4321 : 10 + at, 20 + at], [30 + at, 40 + at]),
);

test("a rota is made from ticked and typed names, changed cell by cell, redone and undone", async () => {
  await launchCrew(lineup, [
    entry(1, 11, 10, { scoutName: "Ana", training: true }),
  ]);
  await tap("Make a rota");
  await tap("Make rota from Q1");
  await sees("Tick or add at least one person.");
  await press("checkbox", "Scout");
  await press("checkbox", "Ana");
  await press("switch", "Ana is on the drive team");
  await type("Another name", " ANA");
  await tap("Add");
  await type("Another name", "Ben");
  await tap("Make rota from Q1");
  await sees(/^You: Q1, \d+$/);
  expect([1, 4, 6].map(scoutsOf)).toEqual([
    ["Ana", "Ben", "Scout"],
    ["Ben", "Scout"],
    ["Ben", "Scout"],
  ]);

  await tap(/^Q1 .*: You$/);
  await press("radio", "Nobody");
  await sees("Free until Q2");

  await tap(/^Q3 .*: Ben$/);
  await tap("Redo the rota from Q3");
  await press("checkbox", "Ben");
  await tap("Redo rota from Q3");
  await sees("2 robots have a scout who can’t be there.");
  expect([2, 3].map(scoutsOf)).toEqual([["Ana", "Ben", "Scout"], ["Scout"]]);
  await tap("Undo: Rota made");
  expect(scoutsOf(3)).toEqual(["Ben", "Scout"]);
});

test("a missing robot opens scouting, a scouted one its entry, and a doubled one asks which", async () => {
  const by = (scoutName, team) => entry(1, team, 10, { scoutName });
  await launchCrew(lineup, [
    by("Ana", 11),
    by("Ben", 21),
    by("Cal", 21),
    { ...by("Dee", 41), voided: true },
  ]);
  const entryBy = (name) =>
    `/entries/${stored("match-scouts").find((one) => one.scoutName === name).id}`;
  await sees("2 of 4 robots scouted");
  await tap("Q1 Red 1, 11: scouted by Ana");
  expect(screen).toHavePathname(entryBy("Ana"));
  await back();
  await tap("Q1 Red 2, 21: 2 entries");
  await tap(/by Cal/);
  expect(screen).toHavePathname(entryBy("Cal"));
  await back();
  await tap("Q1 Blue 2, 41: Missing");
  expect(screen).toHavePathname("/scout");
  await sees("41");
});

test("swapped entries are mended in one tap, or confirmed, each with Undo, and a scout reads only their own counts first", async () => {
  const swapped = { 1: 8, 8: 1 };
  await launchCrew(
    steadyMatches,
    steadyEntries.map((one, at) => ({
      ...one,
      teamNumber:
        (one.matchNumber === 13 && swapped[one.teamNumber]) || one.teamNumber,
      scoutName: ["Scout", "Ana", "Ben", "Cal"][at % 4],
    })),
  );
  const anasTeam = () =>
    stored("match-scouts").find(
      (one) => one.matchNumber === 13 && one.scoutName === "Ana",
    ).teamNumber;
  await tap("Check Q13");
  await sees("A guess: The entries for 1 and 8 look swapped.");
  await tap("Swap them");
  expect(anasTeam()).toBe(8);
  await tap("Undo: Q13 mended");
  expect(anasTeam()).toBe(1);

  await press("radio", "Checks (1)");
  await tap("Q13 is right as it is");
  await sees("None. The entries fit the posted results.");
  await tap("Undo: Q13 left as it is");
  await sees("Swap them");

  await sees(/(over|after) 14 matches/);
  expect(screen.queryByText("Cal")).toBeNull();
  await tap("Show the other scouts");
  screen.getByText("Cal");
});
