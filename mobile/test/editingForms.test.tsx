import { engine, launch, open, press, stored, type } from "./app";
import { teamScoutId } from "@toolbox/rules/records";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { pickPhoto } from "../lib/device/photos";
import { Pad } from "../lib/features/drawPad/ui/Pad";
import { rememberWorkspace } from "../lib/workspace/session";
import { recordOf, restart, teammateSaves, workspace } from "./teammate";

jest.mock("../lib/device/photos", () => ({
  pickPhoto: jest.fn(async () => "photo.jpg"),
  useInterruptedPhoto() {},
}));
jest.mock("../lib/device/photoStore", () => ({
  ...jest.requireActual("../lib/device/photoStore"),
  keepPhoto: async () => {},
}));

const tap = (label) =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));

describe("a pit record", () => {
  const name = "team-scouts";
  const idOf = (number) => teamScoutId(workspace().id, number);
  const pit = (number) => recordOf(name, idOf(number));
  const old = {
    teamNumber: 1234,
    teamName: "Gears",
    notes: "Fast",
    photoUrl: `/media/${v4()}`,
    answers: {
      "biobuzz-2026": { autoTips: 1 },
      "decode-2025": { sorts: true },
    },
  };
  async function launchWithPit(route) {
    await launch();
    await teammateSaves(name, idOf(1234), old);
    await open(route);
  }

  test("waits at Save for a photo that is still being prepared", async () => {
    await launch("/teams/new");
    let deliver;
    pickPhoto.mockReturnValueOnce(
      new Promise((resolve) => (deliver = resolve)),
    );
    await type("Team number", "77");
    await tap(/from the library/);
    await tap("Save");
    expect(stored(name)).toEqual([]);
    await act(async () => deliver("photo.jpg"));
    const upload = engine()
      .store.getState()
      .queue.find(({ kind }) => kind === "photo");
    expect(pit(77).photoUrl).toBe(`/media/${upload.photoId}`);
  });

  test("shows a teammate's save in the open form, and sends only its own changes", async () => {
    await launchWithPit("/teams/1234/edit");
    await tap("Mecanum");
    await teammateSaves(name, idOf(1234), { notes: "Slow" });
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Slow");
    await tap("Save");
    expect(pit(1234)).toMatchObject({
      ...old,
      notes: "Slow",
      drivetrain: "Mecanum",
    });
    const { write } = engine().store.getState().queue.at(-1);
    expect(
      Object.keys(write.base).filter((unit) => unit !== "deleted"),
    ).toEqual(["drivetrain"]);
  });

  test("says what to fix, and keeps its answers in the season where it began", async () => {
    await launch("/teams/new");
    await type("Tips in auto", "two");
    await act(() =>
      rememberWorkspace({ ...workspace(), seasonId: "decode-2025" }),
    );
    await tap("Save");
    screen.getByText(/^To fix: Team number, .*tips/i);
    await type("Team number", "77");
    await type("Tips in auto", "2");
    expect(screen.queryByText(/^To fix/)).toBeNull();
    await tap("Save");
    expect(pit(77).answers).toEqual({ "biobuzz-2026": { autoTips: 2 } });
  });

  test.each([
    ["exists", false, "Save together"],
    ["was deleted", true, "Bring back and save"],
  ])(
    "that %s shows its values beside the new ones",
    async (_, deleted, action) => {
      await launchWithPit("/teams/new");
      if (deleted) await act(() => engine().remove(name, idOf(1234)));
      await type("Team number", "1234");
      await type("Notes", "Tall");
      await type("Tips in auto", "3");
      await tap(/from the library/);
      await tap("Save");
      for (const text of ["Fast", "Tall", "1", "3", "Gears"])
        screen.getByText(text);
      const [keepOld] = screen
        .getByLabelText("Photo to keep")
        .findAllByProps({ "aria-label": "Old" });
      await act(async () => fireEvent.press(keepOld));
      await tap(action);
      expect(pit(1234)).toMatchObject({
        ...old,
        deleted: false,
        notes: "Fast\nTall",
        answers: { ...old.answers, "biobuzz-2026": { autoTips: 3 } },
      });
      await tap(/^Undo: /);
      expect(pit(1234)).toMatchObject({ ...old, deleted });
    },
  );

  test("can have its number corrected, before and after it is saved", async () => {
    await launchWithPit("/teams/new");
    await type("Team number", "1234");
    await type("Team name", "Bolts");
    await tap("Save");
    await tap("Change the number");
    await type("Team number", "1243");
    await tap("Save");
    expect([pit(1234), pit(1243)]).toMatchObject([
      old,
      { teamName: "Bolts", notes: "" },
    ]);

    await open("/teams/1234/edit");
    await type("Team number", "12345");
    await tap("Save");
    expect(screen).toHavePathname("/teams/12345");
    expect([pit(1234), pit(12345)]).toMatchObject([
      { deleted: true },
      { ...old, teamNumber: 12345 },
    ]);
  });
});

describe("an entry", () => {
  test("says that a draft came back after a restart, which can be dropped", async () => {
    await launch();
    const id = v4();
    await act(() =>
      engine().save("match-scouts", id, {
        matchNumber: 1,
        teamNumber: 11,
        alliance: "red",
        driverRating: 3,
      }),
    );
    await open(`/entries/${id}/edit`);
    await type("Team number", "22");
    await restart();
    await open(`/entries/${id}/edit`);
    await screen.findByText("Your unsaved changes are back.");
    await tap("Discard unsaved changes");
    await type("Comments", "Quick");
    await act(async () => fireEvent.press(screen.getAllByLabelText("None")[0]));
    await tap("Save");
    const entry = recordOf("match-scouts", id);
    expect([entry.teamNumber, entry.comments, entry.driverRating]).toEqual([
      11,
      "Quick",
      undefined,
    ]);
  });

  test("comes back whole from a stray clock correction, Restart or Discard", async () => {
    await launch("/scout");
    await type("Team number", "1234");
    await tap("Scout this match");
    await tap("Start match");
    await act(async () => jest.advanceTimersByTime(25_000));
    await act(async () =>
      fireEvent(screen.getByLabelText("Made 3"), "accessibilityAction"),
    );
    await tap("Tele-op starts now");
    screen.getByText("2:00");
    await tap("Undo");
    screen.getByText("2:05");
    for (const label of [
      ...["End or restart", "Restart match", "Undo: Match restarted"],
      ...["End or restart", "End and review"],
      ...["Discard this match", "Undo: Match discarded", "Save"],
    ])
      await tap(label);
    expect(stored("match-scouts")).toMatchObject([
      { events: [{ t: 25, period: "auto", count: 3 }] },
    ]);
  });
});

describe("a plan", () => {
  const stroke = (color) => ({ color, width: 4, points: [[0.5, 0.5]] });
  const [red, green, blue] = ["#ff0000", "#00ff00", "#0000ff"];
  const draw = (color) =>
    act(async () => screen.UNSAFE_getByType(Pad).props.onStroke(stroke(color)));
  const inks = ({ strokes } = screen.UNSAFE_getByType(Pad).props) =>
    strokes.map(({ color }) => color);
  async function openPlan() {
    await launch();
    const id = v4();
    await act(() =>
      engine().save("plans", id, { name: "Plan A", strokes: [stroke(red)] }),
    );
    await open(`/plans/${id}`);
    fireEvent(screen.getByTestId("room"), "layout", {
      nativeEvent: { layout: { width: 400, height: 400 } },
    });
    return id;
  }

  test.each([
    ["Save as a copy", { "Plan A": [red], "Plan B": [red, blue] }],
    ["Rename Plan A", { "Plan B": [red, blue] }],
  ])("under a new name offers %s", async (choice, plans) => {
    await openPlan();
    await draw(blue);
    await tap("Save");
    await type("Plan name", "Plan B");
    await tap(choice);
    await press("button", "Save plan");
    expect(
      Object.fromEntries(
        stored("plans").map((plan) => [plan.name, inks(plan)]),
      ),
    ).toEqual(plans);
  });

  test("undoes and redoes Clear, its own strokes and saved ones, and a new stroke ends Redo", async () => {
    await openPlan();
    await draw(blue);
    for (const [key, left] of [
      ["Clear", []],
      ["Undo", [red, blue]],
      ["Undo", [red]],
      ["Undo", []],
      ["Redo", [red]],
      ["Redo", [red, blue]],
      ["Undo", [red]],
    ]) {
      await tap(key);
      expect(inks()).toEqual(left);
    }
    await draw(green);
    expect(screen.getByLabelText("Redo")).toBeDisabled();
  });

  test("keeps a teammate's stroke through Undo", async () => {
    const id = await openPlan();
    await draw(blue);
    await teammateSaves("plans", id, {
      strokes: [...recordOf("plans", id).strokes, stroke(green)],
    });
    expect(inks()).toHaveLength(3);
    await tap("Undo");
    expect(inks()).toEqual([red, green]);
  });
});
