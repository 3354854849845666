import { engine, launch, open, press, slowly, stored, type } from "./app";
import { lineupEdits } from "@toolbox/rules/competition";
import { matchId, pickId, teamScoutId } from "@toolbox/rules/records";
import { ownQuestionKey } from "@toolbox/rules/pits";
import { File } from "expo-file-system";
import { printAsync } from "expo-print";
import { act, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { v4 } from "uuid";
import { rememberWorkspace } from "../lib/workspace/session";
import { phone } from "./notifications";
import { restart, teammateSaves, workspace } from "./teammate";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

const seasonId = "biobuzz-2026";
const teams = [11, 12, 13, 14, 15, 16, 17, 4321];
const roster = Object.fromEntries(teams.map((team) => [team, { name: "" }]));
const labels = (pattern) =>
  screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
const listed = () =>
  labels(/\d (to|from) the shortlist$/).map((label) =>
    Number(label.split(" ")[1]),
  );
const shows = (text) => screen.findByText(text, {}, slowly);

async function goTo(name, fields = {}) {
  const id = v4();
  jest.setSystemTime(Date.now() + 1000);
  const chosenAt = new Date().toISOString();
  await act(() =>
    engine().save("competitions", id, { name, chosenAt, roster, ...fields }),
  );
  return id;
}

async function exported(table) {
  shareAsync.mockClear();
  await press("button", `Export ${table}`);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri]] = shareAsync.mock.calls;
  return [uri.split("/").at(-1), await new File(uri).text()];
}

test("the captain's own question filters, compares and exports, and filters stay at their competition", async () => {
  await launch();
  await goTo("First", { date: "2027-01-02" });
  const question = v4();
  await act(async () => {
    await engine().save("pit-questions", question, {
      label: "Has a spare battery",
      kind: "toggle",
    });
    for (const teamNumber of [12, 15])
      await engine().save(
        "team-scouts",
        teamScoutId(workspace().id, teamNumber),
        {
          teamNumber,
          answers: {
            [seasonId]: {
              [ownQuestionKey({ id: question })]: teamNumber === 15,
            },
          },
        },
      );
  });
  await open("/alliance");
  await press("button", "Filters and columns");
  await press("checkbox", "Has a spare battery: Yes");
  await press("button", "Show 1 team");
  expect(listed()).toEqual([15]);

  await open("/alliance/compare?teams=12-15");
  await screen.findByLabelText(
    "Has a spare battery. 12: No, 15: Yes",
    {},
    slowly,
  );
  await shows("There is no rating for 12, 15 yet.");
  await open("/handover");
  expect(await exported("Pit answers")).toEqual([
    "first-2027-01-02-pit-answers.csv",
    expect.stringMatching(
      /Has a spare battery\r\nFirst,12,.*No\r\nFirst,15,.*Yes/,
    ),
  ]);
  await press("radio", "Whole season");
  expect((await exported("Picks"))[0]).toBe("biobuzz-season-picks.csv");

  await goTo("Second");
  await open("/alliance");
  expect(listed()).toEqual(teams.slice(0, -1));
});

test("a note and a reason are saved without a button, clash with a teammate's, and print as text", async () => {
  await launch();
  const competitionId = await goTo("Meet");
  await open("/alliance");
  await press("button", "11");
  await press("radio", "Declined");
  await press("checkbox", "Do not pick");
  await type("Why not", "Tips <over>");
  await type("Note", "Ours");
  const key = { seasonId, competitionId, teamNumber: 11 };
  await teammateSaves("picks", pickId(key), { note: "Theirs" });
  await press("button", "Close");
  await shows("Declined · Do not pick: Tips <over> · Ours");
  expect(stored("picks")[0].conflicts).toMatchObject([{ value: "Theirs" }]);
  await press("button", "More");
  await press("button", "Print the list");
  expect(printAsync.mock.calls[0][0].html).toContain("Tips &#60;over&#62;");

  await press("button", /^11/);
  await type("Why not", "Tips over less");
  await press("checkbox", "Do not pick");
  await press("button", "Close");
  await shows("Declined · Ours");
});

test("with no results and no team number the board asks for each lead, and the bracket carries on behind Home", async () => {
  await launch();
  await act(() => rememberWorkspace({ ...workspace(), teamNumber: 0 }));
  const id = await goTo("Meet");
  await open("/alliance");
  await press("button", "Add 11 to the shortlist");
  await press("radio", "Best with us");
  await shows(/who scores most with your robot/);
  await press("button", "Start selection");
  await shows("Who leads alliance 1?");
  expect(labels(/^Choice/)).toEqual(["Choice 1: 11"]);
  for (const key of [
    "Team 14",
    "Team 12",
    "Declined",
    "Choice 1: 11",
    "Accepted",
  ])
    await press("button", key);
  await shows("Who leads alliance 2?");
  for (const key of ["Team 12, Declined", "Other team"])
    await press("button", key);
  await type("Team number", "99");
  for (const key of ["Next", "Accepted"]) await press("button", key);
  await shows("Selection is over");

  await restart();
  await waitFor(() => expect(stored("matches")).toHaveLength(1), slowly);
  await teammateSaves("matches", matchId(id, { level: "playoff", number: 1 }), {
    result: { red: { total: 9 }, blue: { total: 1 } },
  });
  const sides = { red: [14, 11], blue: [12, 99] };
  await waitFor(
    () =>
      expect(stored("matches")).toMatchObject([
        { number: 1, ...sides },
        { number: 2, ...sides },
      ]),
    slowly,
  );
});

test("a teammate's pick closes the open question, so it can't answer the next turn", async () => {
  await launch();
  const id = await goTo("Meet", { postedOrder: { teams } });
  await open("/alliance/board");
  await press("button", "Team 15");
  const step = {
    type: "accept",
    team: 16,
    lead: 11,
    turn: 0,
    place: 0,
    allianceCount: 2,
  };
  await teammateSaves("competitions", id, {
    selectionSteps: { "accept-0": step },
  });
  await shows("Who does 12 invite?");
  expect(screen.queryByText("Accepted")).toBeNull();
});

test("pasted playoff matches show with no alliances, and give them in one tap", async () => {
  await launch();
  const id = await goTo("Meet");
  const result = { red: { total: 9 }, blue: { total: 1 } };
  const first = {
    level: "playoff",
    number: 1,
    red: [11, 12],
    blue: [13, 14],
    result,
  };
  await act(() =>
    engine().saveBatch(
      lineupEdits(engine().store.getState().records, id, [first]),
    ),
  );
  await open("/playoffs");
  await shows("M1");
  await press("button", "Take them from these matches");
  await shows("Enter M2’s result");
  expect(stored("matches")).toMatchObject([
    first,
    { number: 2, red: [11, 12] },
  ]);
});

test("Home and the reminders carry on into the playoffs, with no times typed", async () => {
  Object.assign(phone, { status: "granted", answer: "granted" });
  await launch();
  jest.setSystemTime(Date.parse("2027-01-09T12:00:00Z"));
  const alliances = [
    [11, 4321],
    [12, 13],
    [14, 15],
    [16, 17],
  ];
  const id = await goTo("Meet", {
    alliances,
    date: "2027-01-09",
    timeZone: "UTC",
  });
  const reminded = (title) =>
    waitFor(() =>
      expect(
        [...phone.pending.values()].map(({ content }) => content.title),
      ).toEqual([title]),
    );
  await shows("M1, up now");
  await reminded("Time to queue for M1");
  for (const number of [1, 2]) {
    jest.setSystemTime(Date.now() + 6 * 60_000);
    await teammateSaves("matches", matchId(id, { level: "playoff", number }), {
      result: { red: { total: 9 }, blue: { total: 1 } },
    });
  }
  await shows("M4, in 1 match");
  await reminded("Time to queue for M4");
  await shows(/^Scout M3/);
});
