import { expect, test } from "vitest";
import { createStore } from "zustand/vanilla";
import { findSeason } from "../sync/test/fakeApi";
import { pits, twoPhones } from "../sync/test/team";
import { openDraft } from "./draft";
import { NEW } from "./types";

function draftOn({ engine, seasonId }, name, id, blank) {
  const state = createStore(() => ({ drafts: {}, writeErrors: {} }));
  const put = async (key, draft) =>
    state.setState({ drafts: { [key]: draft } });
  const here = { seasonId: seasonId() };
  return openDraft(
    { store: { ...state, put }, engine, here, findSeason },
    { name, blank, valuesOf: (record) => record },
    id,
  );
}

test("what is typed while a save is under way stays as a draft, and saves with no clash", async () => {
  const { phone, team } = await twoPhones();
  const draft = draftOn(phone, pits, team);
  draft.edit({ notes: "Fast", drivetrain: "Tank" });
  const saving = draft.save({ notes: "Fast", drivetrain: "Tank" });
  draft.edit({ notes: "Fast and tall" });
  await saving;
  expect(draft.read()).toMatchObject({
    unsaved: true,
    values: { notes: "Fast and tall" },
  });

  await draft.save({ notes: "Fast and tall" });
  expect(draft.read().unsaved).toBe(false);
  expect(phone.get(pits, team).conflicts).toBeUndefined();
});

test("a slow save doesn't end the next new record, which was begun meanwhile", async () => {
  const { phone } = await twoPhones();
  const draft = draftOn(phone, "plans", NEW, { name: "" });
  draft.edit({ name: "First" });
  const saving = draft.save({ name: "First" });
  draft.discard();
  draft.edit({ name: "Second" });
  await saving;
  expect(draft.read().values.name).toBe("Second");
});
