import { engine, launch, open, stored, type } from "./app";
import { lineupEdits, matchEdit, mergeEdit } from "@toolbox/rules/competition";
import { selectCompetition } from "@toolbox/rules/handover";
import { ownQuestionKey } from "@toolbox/rules/pits";
import { teamScoutId } from "@toolbox/rules/records";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { useListView } from "../lib/features/teams/teamOrder";
import { rememberWorkspace } from "../lib/workspace/session";
import { recordOf, restart, teammateSaves, workspace } from "./teammate";

const season = "biobuzz-2026";
const held = () => engine().store.getState().records;
const pitId = (team) => teamScoutId(workspace().id, team);
const pit = (team) => recordOf("team-scouts", pitId(team));
const listed = () =>
  screen
    .queryAllByText(/^\d{3,5}( [A-Z]\w+)?$/)
    .map((title) => parseInt(title.props.children));

/** Presses each control, found by its spoken label or else its text. */
async function tap(...names) {
  for (const name of names)
    await act(async () =>
      fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name)),
    );
}

async function goTo(name, teams = [], fields = {}) {
  const id = v4();
  jest.setSystemTime(Date.now() + 60_000);
  await teammateSaves("competitions", id, {
    name,
    chosenAt: new Date().toISOString(),
    roster: Object.fromEntries(teams.map((team) => [team, {}])),
    ...fields,
  });
  return id;
}

const draw = (id, matches) =>
  act(() =>
    engine().saveBatch(
      lineupEdits(
        held(),
        id,
        matches.map((match, at) => ({
          level: "qualification",
          number: at + 1,
          red: [111, 222],
          blue: [333, 444],
          ...match,
        })),
      ),
    ),
  );

/** An entry worth 20 points for each of `tips`. */
const scout = (competitionId, teamNumber, matchNumber, tips, fields = {}) =>
  teammateSaves("match-scouts", v4(), {
    competitionId,
    teamNumber,
    matchNumber,
    alliance: "red",
    events: Array(tips).fill({ t: 50, period: "teleop", key: "tip", count: 1 }),
    ...fields,
  });

beforeEach(() => useListView.setState(useListView.getInitialState()));

describe("the roster", () => {
  test("comes from a typed list that outlasts a restart, and a team can be taken off and put back", async () => {
    await launch();
    const id = await goTo("Meet");
    await draw(id, [{}]);
    await open("/teams/paste");
    await type("Teams at Meet", "111, Ants, Elm Hollow\n555\n666, Owls");
    await restart();
    await open("/teams");
    await tap("Set up the pit visits", "Add a team list");
    expect(screen.getAllByText("New")).toHaveLength(2);
    await tap("Save 3 teams");
    screen.getByText("0 of 6 visited");
    screen.getByText("No pit record · Elm Hollow");

    await tap("111 Ants", "Take off the roster", "Back");
    expect(listed()).toEqual([222, 333, 444, 555, 666]);
    await type("Search teams", "ants");
    await tap(/^Taken off the roster/, "Put on the roster", "Back");
    await type("Search teams", "");
    screen.getByText("0 of 6 visited");
  });

  test("is split among the scouts who aren't driving, without the pits already visited", async () => {
    await launch();
    const crew = {
      a: { name: "Ada" },
      b: { name: "scout" },
      c: { name: "Dee", drives: true },
    };
    await goTo("Meet", [111, 222, 333, 444, 555], { crew });
    await teammateSaves("team-scouts", pitId(111), {
      teamNumber: 111,
      notes: "Tall",
    });
    await open("/teams");
    await tap("Set up the pit visits", "Split among scouts", "Split 4 pits");
    await tap("To visit");
    expect(screen.getAllByText("No pit record · Ada")).toHaveLength(2);
    await tap("Mine");
    expect(listed()).toEqual([444, 555]);

    await tap("Set up the pit visits", "Split among scouts", "Ada");
    await type("Another name", "Zoe");
    await tap("Split 4 pits");
    expect(listed()).toEqual([111, 222, 333]);
    await tap("To visit");
    expect(screen.getAllByText("No pit record · Zoe")).toHaveLength(2);
  });

  test("starts unvisited at a second competition, with what we knew, until the robot is checked", async () => {
    await launch();
    // Made before any competition was chosen, as in the first release.
    await teammateSaves("team-scouts", pitId(111), {
      teamNumber: 111,
      notes: "Tall",
    });
    const first = await goTo("First", [111, 222]);
    await scout(first, 111, 1, 2);
    await open("/teams/222/edit");
    await tap("Tank", "Save");
    const second = await goTo("Second", [111, 222, 333]);
    await open("/teams");
    screen.getByText("0 of 3 visited");
    await tap(/First: visited, averaged 40/, "Whole season");
    screen.getByLabelText("Average match score 40");
    await tap("Same robot", /^Undo: /);
    screen.getByText(/pit record is from First/);
    await tap("Same robot", "Back");
    await tap("222", "Edit pit record", "Mecanum", "Save", "Back");
    await tap("333", "Add pit record", "Save", "Back");
    screen.getByText("2 of 3 visited");
    expect(pit(111).visits).toEqual({ [first]: true, [second]: true });

    const twin = await goTo("2nd");
    const [merged, kept] = [second, twin].map((id) =>
      recordOf("competitions", id),
    );
    await act(() => engine().saveBatch([mergeEdit(merged, kept)]));
    screen.getByText("2 of 3 visited");
  });
});

describe("the pit form", () => {
  test("is filled in by taps, with the name and city from the roster", async () => {
    await launch();
    const roster = {
      111: { name: "Ants", city: "Elm" },
      1112: { name: "Bees", city: "Oak" },
    };
    await goTo("Meet", [], { roster });
    await open("/teams/new");
    await type("Team number", "111");
    expect(screen.getByLabelText("Team name")).toHaveDisplayValue("Ants");
    await type("School or city", "Ash");
    await type("Team number", "1112");
    const [more, fewer] = ["add", "remove"].map(
      (verb) => `Tips in auto: ${verb} one`,
    );
    await tap("Tank", "Mecanum", "Up to 16", "No autonomous", "Park", "Leave");
    await tap("Far", "Near", "Yes", more, more, more, fewer, "Save");
    expect(pit(1112)).toMatchObject({
      teamName: "Bees",
      location: "Ash",
      drivetrain: "Mecanum",
      sizeInches: "Up to 16",
      autoNotes: "Leave, Park",
      answers: {
        [season]: {
          launchRange: ["Near", "Far"],
          placesNectar: true,
          autoTips: 2,
        },
      },
    });

    await open("/teams/new");
    await type("Team number", "1112");
    await tap("Save");
    expect(screen).toHavePathname("/teams/1112");
  });

  test("keeps text that was typed before, and adds a team that isn't on the roster", async () => {
    await launch();
    const old = { drivetrain: "6 wheels, geared down", sizeInches: "17 x 17" };
    await teammateSaves("team-scouts", pitId(111), { teamNumber: 111, ...old });
    await goTo("Meet", [111]);
    await open("/teams/111/edit");
    await tap("Tank", "Up to 18", "Up to 18");
    screen.getByDisplayValue("Tank, 6 wheels, geared down");
    await tap("Save");
    expect(pit(111)).toMatchObject({
      ...old,
      drivetrain: `Tank, ${old.drivetrain}`,
    });

    await open("/teams");
    await tap("Add team", "Drivetrain: type your own words");
    await type("Drivetrain, in words", "Legs");
    await type("Team number", "999");
    await tap("Save");
    screen.getByText("2 of 2 visited");
    expect(pit(999).drivetrain).toBe("Legs");
  });

  test("asks the team's own question for one season, and keeps its answers when it is removed", async () => {
    await launch();
    const id = await goTo("Meet", [111]);
    await open("/teams/111/edit");
    await tap("Add a question of our own", "One of a few choices");
    await type("Question", "drivetrain");
    await tap("Save");
    screen.getByText("The form already asks that.");
    await type("Question", "Language");
    await tap("Save");
    screen.getByText("To fix: Choices");
    await type("Choices", "Java, Blocks,");
    await tap("Save", "Blocks", "Save");
    const [question] = stored("pit-questions");
    const answers = { [season]: { [ownQuestionKey(question)]: "Blocks" } };
    expect(
      selectCompetition(held(), recordOf("competitions", id)),
    ).toMatchObject({
      "pit-questions": [{ label: "Language", options: ["Java", "Blocks"] }],
      "team-scouts": [{ answers }],
    });

    const switchTo = (seasonId) =>
      act(() => rememberWorkspace({ ...workspace(), seasonId }));
    await switchTo("decode-2025");
    await open("/teams/new");
    expect(screen.queryByText("Language")).toBeNull();
    await switchTo(season);
    await open("/questions");
    await tap("Language", "Remove the question");
    await open("/teams/111");
    await tap("Edit pit record");
    expect(screen.queryByText("Language")).toBeNull();
    await tap("Tank", "Save");
    screen.getByText("Blocks");
    expect(pit(111).answers).toEqual(answers);
  });
});

describe("a team's page", () => {
  test("shows the entries behind a figure and those left out, and leaves the list's order alone", async () => {
    await launch();
    const id = await goTo("Meet");
    await draw(id, [{}, {}, {}]);
    await scout(id, 111, 1, 1);
    await scout(id, 111, 1, 9, { level: "practice" });
    await scout(id, 111, 2, 9);
    const replayed = stored("matches").find(({ number }) => number === 2);
    await act(() =>
      engine().saveBatch([
        matchEdit(replayed, { replayedAt: new Date().toISOString() }),
      ]),
    );
    await scout(id, 111, 2, 2, { driverRating: 5 });
    await scout(id, 222, 1, 3, { driverRating: 1 });
    await open("/teams");
    await tap("111", "Average match score 30, 2nd of 2");
    screen.getByLabelText("Match score: Q1 20, Q2 40");
    screen.getByText("The match was played again.");
    screen.getByText("Practice matches don't count.");
    screen.getByText(/^A replay voids every entry/);
    await tap("Close", "All figures", "Average driver rating 5, 1st of 2");
    await tap("Close", "Back");
    expect(listed()).toEqual([222, 111, 333, 444]);
    await tap(/^Sort by/, "Driver rating");
    expect(listed()).toEqual([111, 222, 333, 444]);
  });

  test("has a rating, rank, record, next match and trend from results alone", async () => {
    await launch();
    const id = await goTo("Meet");
    const result = (red, blue) => ({
      red: { total: red },
      blue: { total: blue },
    });
    await draw(id, [
      { result: result(20, 90) },
      { red: [111, 333], blue: [222, 444], result: result(30, 100) },
      { red: [444, 4321], blue: [222, 333] },
    ]);
    await open("/teams");
    await tap(/^Sort by/, "Rating");
    expect([listed()[0], ...listed().slice(-2)]).toEqual([444, 111, 4321]);
    await tap("444");
    screen.getByLabelText(/^Rating \d+ ±\d+, 1st of 4/);
    screen.getByLabelText("Rank 1st, of 5");
    screen.getByLabelText("Its alliance’s score: Q1 90, Q2 100");
    await tap(/^Record 2-0-0/);
    screen.getByText(/^Won 100–30/);
    await tap("Close", /^Red with us/);
    const next = stored("matches").find(({ number }) => number === 3);
    expect(screen).toHavePathname(`/matches/${next.id}`);
  });
});
