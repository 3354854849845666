import { engine, launch, open, press, slowly, stored, type } from "./app";
import {
  contentsOf,
  currentCompetition,
  lineupEdits,
} from "@toolbox/rules/competition";
import { toQrFrames } from "@toolbox/rules/handover";
import { teamScoutId } from "@toolbox/rules/records";
import { File } from "expo-file-system";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { v4 } from "uuid";
import { DateTimeInput } from "../lib/device/dateTime";
import { disk } from "../lib/storage/disk";
import { useSession } from "../lib/workspace/session";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const seasonId = "biobuzz-2026";
const held = () => engine().store.getState().records;
const teamIsAt = () => currentCompetition(held().competitions, seasonId);
const inside = (competitionId) =>
  contentsOf(held(), { seasonId, competitionId });
const pitId = (teamNumber) =>
  teamScoutId(useSession.getState().open.workspace.id, teamNumber);
const q = (number, first) => ({
  level: "qualification",
  number,
  red: [first, first + 1],
  blue: [first + 2, 4321],
});
const candidates = () =>
  screen
    .getAllByLabelText(/ the shortlist$/)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);

async function goTo(name, matches = []) {
  const id = v4();
  jest.setSystemTime(Date.now() + 1000);
  await act(async () => {
    await engine().save("competitions", id, {
      name,
      chosenAt: new Date().toISOString(),
    });
    await engine().saveBatch(lineupEdits(held(), id, matches));
  });
  return id;
}

const scout = (competitionId, teamNumber) =>
  act(() =>
    engine().save("match-scouts", v4(), {
      competitionId,
      teamNumber,
      matchNumber: 1,
      alliance: "red",
    }),
  );

async function add(name, day?) {
  await open("/competition/new");
  await type("Competition name", name);
  if (day)
    await act(async () =>
      fireEvent(
        screen.UNSAFE_getByType(DateTimeInput),
        "change",
        Date.parse(day),
      ),
    );
  await press("button", /^Add/);
}

test("looking at an old competition changes only this phone, until someone says that the team is there", async () => {
  await launch();
  const old = await goTo("League Meet", [q(1, 11)]);
  const today = await goTo("Qualifier", [q(1, 21)]);
  const { queue } = engine().store.getState();
  await open("/competition");
  await press("button", /League Meet/);
  await open("/alliance");
  await screen.findByText("Looking at League Meet");
  expect(screen.getByLabelText("Add 11 to the shortlist")).toBeTruthy();
  expect([teamIsAt().id, engine().store.getState().queue]).toEqual([
    today,
    queue,
  ]);

  await open("/competition");
  await press("button", "We are here");
  expect(teamIsAt().id).toBe(old);
  await press("button", /^Undo/);
  expect(teamIsAt().id).toBe(today);
});

test("an open paste stays with its competition when the team moves, and offers to remove the rest", async () => {
  await launch();
  const first = await goTo(
    "Meet",
    [1, 2, 3].map((number) => q(number, 11)),
  );
  await open("/lineup/paste");
  await type("Matches or results", "Q1 1111 2222 3333 4444");
  const second = await goTo("Qualifier", [q(1, 21)]);
  await press("checkbox", "Remove the 2 matches that this leaves out");
  await press("button", "Save 1 match, remove 2");
  expect(inside(first).matches).toMatchObject([{ red: [1111, 2222] }]);
  expect(inside(second).matches).toMatchObject([{ red: [21, 22] }]);
  await press("button", /^Undo/);
  expect(inside(first).matches.map(({ red }) => red[0])).toEqual([11, 11, 11]);
});

test("a paste too large for Android to read back is refused, and not stored", async () => {
  await launch();
  await goTo("Meet");
  await open("/lineup/paste");
  await type("Matches or results", "x".repeat(2_100_000));
  await screen.findByText("Not understood");
  const sizes = [];
  await disk.scan("v1/", ({ length }) => sizes.push(length));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
});

test("a competition is renamed, merged and deleted, and each can be taken back", async () => {
  await launch();
  const kept = await goTo("State Championship");
  await scout(kept, 11);
  await scout(await goTo("State Champs"), 22);
  await open("/competition");
  await press("button", "Merge");
  await press("button", "Merge them");
  await screen.findByText(/2 entries/);
  await press("button", "Edit competition");
  await type("Competition name", "State");
  await press("button", "Save");
  expect(teamIsAt()).toMatchObject({ id: kept, name: "State" });
  await press("button", "Delete competition");
  await press("button", "Delete");
  await screen.findByText("No competitions yet");
  await press("button", /^Undo/);
  expect(inside(teamIsAt().id).teams).toEqual([11, 22]);
});

test("the first competition takes in earlier entries, and the same name weeks later is a new one", async () => {
  await launch();
  await scout(undefined, 11);
  await add("League Meet", "2020-11-14T12:00");
  await press("button", "Take it in");
  const first = teamIsAt();
  expect([first.date, inside(first.id).entries.length]).toEqual([
    "2020-11-14",
    1,
  ]);
  for (let time = 0; time < 2; time++) await add("League Meet");
  expect(stored("competitions")).toHaveLength(2);
  expect(inside(teamIsAt().id).entries).toEqual([]);
});

test("Alliance has exactly a competition's teams, and a star needs no pit record", async () => {
  await launch();
  await scout(await goTo("First", [q(1, 11)]), 11);
  await act(() => engine().save("team-scouts", pitId(12), { teamNumber: 12 }));
  await open("/alliance");
  for (const team of [12, 13])
    await press("button", `Add ${team} to the shortlist`);
  await act(() => engine().remove("team-scouts", pitId(12)));
  expect(stored("team-scouts")).toHaveLength(1);
  expect(candidates()).toEqual([
    "Add 11 to the shortlist",
    "Remove 12 from the shortlist",
    "Remove 13 from the shortlist",
  ]);
  await goTo("Second", [q(1, 13)]);
  expect(candidates()).toEqual(
    [13, 14, 15].map((team) => `Add ${team} to the shortlist`),
  );
  await open("/teams");
  await screen.findByRole("button", { name: /^13/ }, slowly);
  expect(screen.getAllByText(/No pit record/)).toHaveLength(4);
});

test("last season's pit record, edited here, is exported and shows its old answers' season", async () => {
  await launch();
  const change = {
    teamNumber: 77,
    teamName: "Veterans",
    answers: { "decode-2025": { sorts: true } },
  };
  await act(() =>
    engine().saveBatch([
      { name: "team-scouts", id: pitId(77), seasonId: "decode-2025", change },
    ]),
  );
  await goTo("Meet");
  await act(() =>
    engine().patch("team-scouts", pitId(77), { notes: "New robot" }),
  );
  await open("/handover");
  await press("button", "Export Team averages");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toMatch(
    /77,Veterans/,
  );
  await open("/teams/77");
  await screen.findByText(/DECODE/, {}, slowly);
});

test("codes from another competition leave the team where it is, and offer to merge", async () => {
  await launch();
  const ours = await goTo("State Championship");
  await scout(ours, 11);
  const chosenAt = new Date(Date.now() + 5000).toISOString();
  const theirs = { ...teamIsAt(), id: v4(), name: "State Champs", chosenAt };
  const entry = {
    ...stored("match-scouts")[0],
    id: v4(),
    competitionId: theirs.id,
    teamNumber: 22,
  };
  await open("/handover/receive");
  const camera = screen.UNSAFE_getByType("CameraView");
  for (const raw of toQrFrames({
    competitions: [theirs],
    "match-scouts": [entry],
  }))
    await act(async () => camera.props.onBarcodeScanned({ data: "", raw }));
  await screen.findByText("Is it the same competition?");
  expect([teamIsAt().id, inside(ours).teams]).toEqual([ours, [11]]);
  await press("button", "Yes, merge them");
  expect([teamIsAt().id, inside(ours).teams]).toEqual([ours, [11, 22]]);
});
