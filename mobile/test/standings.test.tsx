import { launch, open, press } from "./app";
import { arrive, button, q, save, scout, sees, tap, totals } from "./meet";
import { teammateSaves, workspace } from "./teammate";
import { rateTeams } from "@toolbox/rules/rating";
import { teamScoutId } from "@toolbox/rules/records";
import { router } from "expo-router";
import { act } from "expo-router/testing-library";

jest.mock("../../rules/src/rating/rateTeams", () => {
  const real = jest.requireActual("../../rules/src/rating/rateTeams");
  return { ...real, rateTeams: jest.fn(real.rateTeams) };
});

beforeEach(() => launch());

test("standings say what they lack, project, follow the posted order until it is outdated, and count league meets", async () => {
  await arrive(
    [1, 2, 3].map((number) => q(number, { result: totals(5, 90) })),
    "2027-01-02",
  );
  const [, , second] = await arrive([
    q(1, { result: totals(30, 20) }),
    q(2),
    q(3),
  ]);
  await open("/standings");
  await sees("We are 4th of 4");
  await sees("Missing: bonuses of 1, foul points of 1");
  await button(
    /^1st: 11, Ranking points: 3.00 \(1-0-0\), Likely finish: .*Leads an alliance: .?\d+%/,
  );

  await tap("Posted order");
  await press("checkbox", "4321");
  await tap("Save");
  await sees("We are 1st of 4");
  await teammateSaves("matches", second, { result: totals(30, 20) });
  await sees("We are 4th of 4");
  await sees(/replaced the order posted after Q1/);

  await tap("League meets");
  await press("checkbox", "Meet 2027-01-02");
  await tap("Save");
  await sees("We are 2nd of 4");
  await button(/^2nd: 4321, our team, Ranking points: 0.75/);
});

test("screens share one rating, which waits while they are covered and ignores what it doesn't rest on", async () => {
  const [id] = await arrive([q(1, { result: totals(30, 20) }), q(2)]);
  await open("/matches");
  await button(/^Q2.*%/);
  rateTeams.mockClear();
  await press("button", /^Q2,/);
  await save("team-scouts", teamScoutId(workspace().id, 11), {
    teamNumber: 11,
  });
  await save("competitions", id, { name: "Renamed" });
  await open("/timer");
  await scout(id, 11);
  await scout(id, 22);
  expect(rateTeams).not.toHaveBeenCalled();
  await act(async () => router.back());
  await act(async () => router.back());
  expect(rateTeams).toHaveBeenCalledTimes(1);
});
