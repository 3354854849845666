import {
  engine,
  launch,
  mount,
  open,
  press,
  slowly,
  stored,
  type,
} from "./app";
import { competitionId, matchId, teamScoutId } from "@toolbox/rules/records";
import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { Share } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { v4 } from "uuid";
import { QrCode } from "../lib/components/QrCode";
import { articleIdOf, useNews } from "../lib/features/news/news";
import { usePreferences } from "../lib/storage/preferences";
import {
  acceptSignIn,
  openWorkspace,
  useSession,
} from "../lib/workspace/session";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** Starts the app with a competition, and two teams scouted in its first match. */
async function launchWithData() {
  await launch();
  const { id, seasonId } = useSession.getState().open.workspace;
  const competition = competitionId(seasonId, "Meet", "2027-01-09");
  await act(async () => {
    await engine().save("competitions", competition, {
      name: "Meet",
      chosenAt: new Date().toISOString(),
    });
    const first = { level: "qualification", number: 1 };
    await engine().save("matches", matchId(competition, first), {
      ...first,
      competitionId: competition,
      red: [11, 22],
      blue: [33, 4321],
    });
    for (const teamNumber of [11, 22]) {
      await engine().save("team-scouts", teamScoutId(id, teamNumber), {
        teamNumber,
        teamName: "Gears",
      });
      await engine().save("match-scouts", v4(), {
        teamNumber,
        alliance: "red",
        matchNumber: 1,
        competitionId: competition,
        events: [{ t: 3, period: "auto", key: "hit", count: 3 }],
      });
    }
  });
}

test("every route shows its screen, with data", async () => {
  await launchWithData();
  const [sheet, plan, match] = [v4(), v4(), v4()];
  await act(async () => {
    await engine().save("score-sheets", sheet, { mode: "practice" });
    await engine().save("plans", plan, { name: "Plan A", strokes: [] });
    await engine().save("scheduled-matches", match, {
      matchNumber: 5,
      alliance: "red",
      startTime: new Date().toISOString(),
    });
    const link = "https://example.org/kickoff";
    await useNews.update({ items: [{ guid: "1", title: "Kickoff", link }] });
  });
  const ids = {
    competition: stored("competitions")[0].id,
    entries: stored("match-scouts")[0].id,
    matches: stored("matches")[0].id,
    news: articleIdOf("1"),
    plans: plan,
    questions: "new",
    schedule: match,
    sheets: sheet,
    teams: 11,
  };
  // Signing in and reading a document have tests of their own.
  const routes = readdirSync(join(__dirname, "../app"), { recursive: true })
    .map((file) => file.replaceAll("\\", "/"))
    .filter((file) => file.endsWith(".tsx"))
    .filter(
      (file) => !/^([_+]|index|sign-|workspaces|documents\/\[)/.test(file),
    )
    .map((file) =>
      `/${file}`
        .replace(/(\/index)?\.tsx$/, "")
        .replace(/\[\w+\]/, ids[file.split("/")[0]]),
    );
  expect(routes.length).toBeGreaterThan(25);
  for (const route of routes) {
    await open(route);
    await screen.findByLabelText("Back", {}, slowly);
    expect([route, screen.queryByText("Not found")]).toEqual([route, null]);
    await act(async () => router.back());
  }
});

test("the calculator shares its breakdown, and saves a sheet with a note", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await launch("/calculator");
  const [add] = await screen.findAllByLabelText(/: add one$/, {}, slowly);
  await act(async () => fireEvent.press(add));
  await press("button", /breakdown/i);
  await press("button", /Share/);
  expect(share.mock.calls[0][0].message).toMatch(/Red/);
  await press("button", "Close");
  await press("button", "Save");
  await press("button", "Add teams or a note");
  await type("Note", "New intake");
  await press("button", "Save sheet");
  expect(stored("score-sheets")).toMatchObject([{ note: "New intake" }]);
});

test("a line-up is typed, or opened from a file that isn't UTF-8", async () => {
  await launchWithData();
  await open("/lineup/type");
  for (const team of "5678") {
    await press("button", team);
    await press("button", "Next");
  }
  const file = new File(Paths.cache, "schedule.csv");
  file.write(Buffer.from("Montréal\nQ3,11,22,33,44\n", "latin1"));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });
  await open("/lineup/paste");
  await press("button", "Open a file");
  await press("button", "Save 1 match");
  expect(stored("matches").slice(1)).toMatchObject([
    { number: 2, red: [5, 6], blue: [7, 8] },
    { number: 3, red: [11, 22], blue: [33, 44] },
  ]);
});

test("a file is shared, and hand-over codes carry one member's work to another", async () => {
  await launchWithData();
  await open("/handover");
  await press("button", "Export Entries");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toMatch(/Meet,/);

  await open("/handover/send");
  const codes = new Set();
  for (let turn = 0; turn < 6; turn++) {
    codes.add(screen.UNSAFE_getByType(QrCode).props.text);
    act(() => jest.advanceTimersByTime(125));
  }
  const sent = engine().store.getState().records;

  // A teammate signs in, and has none of the sender's unsent work.
  const { workspace } = useSession.getState().open;
  screen.unmount();
  await acceptSignIn({
    token: "other",
    user: { id: v4(), displayName: "Captain" },
  });
  await openWorkspace(workspace);
  await mount();
  await open("/handover/receive");
  expect(stored("match-scouts")).toEqual([]);
  const camera = screen.UNSAFE_getByType("CameraView");
  for (const raw of codes)
    await act(async () => camera.props.onBarcodeScanned({ data: "", raw }));
  await screen.findByText(/2 entries, 1 match/);
  expect(engine().store.getState().records).toEqual(sent);
});

test("teams are shortlisted, and reordered by a drag", async () => {
  await launchWithData();
  await open("/alliance");
  await press("button", "Add 11 to the shortlist");
  await press("button", "Add 22 to the shortlist");
  await press("radio", "Shortlist (2)");
  await screen.findByLabelText("Drag 22");
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
  await act(async () =>
    onDragEnd({ data: [...data].reverse(), from: 1, to: 0 }),
  );
  expect(stored("picks")).toMatchObject([
    { teamNumber: 11, shortlistRank: 1000 },
    { teamNumber: 22, shortlistRank: 500 },
  ]);
});

test("Settings copies the join code, keeps a choice and signs out", async () => {
  await launch("/settings");
  await press("button", "Copy join code");
  expect(setStringAsync).toHaveBeenCalledWith("ACDEFG");
  await press("switch", "Haptics");
  expect(usePreferences.getState().haptics).toBe(false);
  await press("button", "Sign out");
  await press("button", "Sign out now");
  await screen.findByLabelText("Password", {}, slowly);
});
