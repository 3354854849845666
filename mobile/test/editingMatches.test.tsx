import { engine, launch, open, press, slowly, type } from "./app";
import { recordOf, restart, teammateSaves, workspace } from "./teammate";
import { competitionId, matchId } from "@toolbox/rules/records";
import { act, screen } from "expo-router/testing-library";

const match = {
  level: "qualification",
  number: 1,
  red: [11, 22],
  blue: [33, 44],
};
let id;

beforeEach(async () => {
  await launch();
  const meet = competitionId(workspace().seasonId, "Meet", "2027-01-09");
  id = matchId(meet, match);
  const chosenAt = "2027-01-09T00:00:00.000Z";
  await act(() =>
    engine().saveBatch([
      { name: "competitions", id: meet, change: { name: "Meet", chosenAt } },
      { name: "matches", id, change: { ...match, competitionId: meet } },
    ]),
  );
});

test("a match's correction joins a teammate's of another station, and keeps theirs of the same station as a clash", async () => {
  await open(`/matches/${id}/edit`);
  await type("Red 2", "55");
  await teammateSaves("matches", id, { blue: [33, 66] });
  await press("button", "Save");
  expect(recordOf("matches", id)).toMatchObject({
    red: [11, 55],
    blue: [33, 66],
  });
  expect(recordOf("matches", id).conflicts).toBeUndefined();

  await open(`/matches/${id}/edit`);
  await type("Red 1", "77");
  await teammateSaves("matches", id, { red: [88, 55] });
  await press("button", "Save");
  expect(recordOf("matches", id)).toMatchObject({
    red: [77, 55],
    conflicts: [{ value: { red: [88, 55] } }],
  });
});

test("a result that was typed but not saved marks its match's row", async () => {
  await open(`/matches/${id}/result`);
  await press("button", "7");
  await restart();
  await open("/matches");
  await screen.findByRole("button", { name: /^Q1,/ }, slowly);
  screen.getByRole("button", { name: /^Q1, Unsaved/ });
});

test("a correction can still be opened and saved after a teammate has deleted its match", async () => {
  await open(`/matches/${id}/edit`);
  await type("Red 2", "55");
  await teammateSaves("matches", id, { deleted: true });
  await restart();
  await open("/matches");
  await press("button", /Q1’s teams/);
  await screen.findByText(/This was deleted/, {}, slowly);
  await press("button", "Save");
  expect(recordOf("matches", id).red).toEqual([11, 55]);
  expect(recordOf("matches", id).deleted).toBeFalsy();
});
