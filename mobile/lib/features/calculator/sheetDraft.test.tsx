import { shippedSeasons } from "@toolbox/rules/season";
import { keptStore } from "../../storage/keptStore";
import { openSheetDraft } from "./sheetDraft";

const season = shippedSeasons()[0];
const sheet = (teleopTips) => ({
  mode: "practice",
  level: "qualification",
  red: { teleopTips },
  blue: {},
  redTeams: [],
  blueTeams: [],
  note: "",
});

test.each([
  ["taken back gives way to", true, 60],
  ["not taken back outlasts", false, 45],
])(
  "a tap on a saved sheet that is %s a teammate's correction",
  async (name, undone, total) => {
    const store = keptStore(name, {});
    await store.ready;
    const first = openSheetDraft(store, {}, { season, saved: sheet(2) });
    first.set("red", { teleopPark1: 1 });
    if (undone) first.undo();

    const save = jest.fn();
    const later = openSheetDraft(store, { save }, { season, saved: sheet(3) });
    expect(later.read()).toMatchObject({
      score: { red: { total } },
      edited: !undone,
    });
    later.setForm({ note: "Checked" });
    later.set("red", { gardenPieces: 1 });
    expect(later.read().score.red.total).toBe(total + 1);
    await later.save({ mode: "practice" });
    expect(save.mock.calls[0][3]).toEqual(sheet(undone ? 3 : 2));
  },
);
