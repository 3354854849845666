import fc from "fast-check";
import { expect, test } from "vitest";
import { draftStorage, undoDepth } from "./draftStorage";

const key = "score-sheets/new";
const step = (value) => ({ "red.tips": { value, replaced: null } });
const draftWith = (undo) => ({ id: "id", seasonId: "season", undo });

function phone() {
  const held = new Map<string, string>();
  const disk = {
    failures: 0,
    written: [],
    get: async (name) => held.get(name) ?? null,
    async set(entries) {
      if (disk.failures-- > 0) throw new Error("Full");
      disk.written = entries;
      for (const [name, text] of entries) held.set(name, text);
    },
    remove: async (names) => names.forEach((name) => held.delete(name)),
  };
  const open = () => draftStorage(disk, "user/workspace");
  const afterRestart = async () => (await open().read(key)).draft;
  return { held, disk, open, afterRestart };
}

test("after any taps, Undos and restarts the history is whole, and no write held more than one step", async () => {
  const actions = fc.array(
    fc.constantFrom("tap", "tap", "tap", "tap", "tap", "undo", "restart"),
    { minLength: 450, maxLength: 500 },
  );
  await fc.assert(
    fc.asyncProperty(actions, async (made) => {
      const { held, disk, open, afterRestart } = phone();
      let [storage, undo] = [open(), []];
      for (const [at, action] of made.entries()) {
        if (action === "restart") {
          storage = open();
          const read = (await storage.read(key)).draft?.undo ?? [];
          expect(read).toEqual(undo);
          undo = read;
          continue;
        }
        undo =
          action === "tap"
            ? [...undo.slice(1 - undoDepth), step(at)]
            : undo.slice(0, -1);
        await storage.write(key, () => draftWith(undo));
        expect(disk.written.length).toBeLessThanOrEqual(2);
      }
      expect((await afterRestart()).undo).toEqual(undo);
      expect(held.size).toBe(undoDepth + 1);
      await storage.write(key, () => undefined);
      expect(held.size).toBe(0);
    }),
    { seed: 5, numRuns: 4 },
  );
});

test("a step whose write failed is stored by the write that was already on its way", async () => {
  const { disk, open, afterRestart } = phone();
  const storage = open();
  let draft = draftWith([step(1)]);
  disk.failures = 1;
  const failing = storage.write(key, () => draft);
  draft = draftWith([...draft.undo, step(2)]);
  const following = storage.write(key, () => draft);
  await expect(failing).rejects.toThrow("Full");
  await following;
  expect((await afterRestart()).undo).toEqual([step(1), step(2)]);
});

test("Undo stops at a step that is missing or was too large to store", async () => {
  const { held, open, afterRestart } = phone();
  const undo = [step(1), step("x".repeat(2e6)), step(3), step(4)];
  await open().write(key, () => draftWith(undo));
  expect((await afterRestart()).undo).toEqual([step(3), step(4)]);
  held.delete([...held.keys()].find((name) => name.endsWith("/2")));
  expect((await afterRestart()).undo).toEqual([step(4)]);
});

test("a read gives way to a tap made meanwhile, and to a later read", async () => {
  const storage = phone().open();
  const overtaken = storage.read(key);
  await storage.write(key, () => draftWith([step(1)]));
  expect(await overtaken).toBeUndefined();
  expect(
    await Promise.all([storage.read(key), storage.read(key)]),
  ).toMatchObject([undefined, { draft: { undo: [step(1)] } }]);
});
