import { mergeEdit } from "@toolbox/rules/competition";
import {
  addStepEdits,
  clearSelectionEdits,
  recordedSelection,
  selectionBoard,
  selectionRefusal,
  undoStepEdits,
} from "@toolbox/rules/playoffs";
import { withUnits } from "@toolbox/rules/merge";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { markOf } from "./selection";
import { twoPhonesAt, upTo } from "./test/event";

const text = ({ alliances }) => alliances.join(" ");

test("two phones that record the same picks store each once, and each keeps what only the other saw", async () => {
  const { ann, bob, sync } = await twoPhonesAt();
  await ann.tap("accept 2, decline 7, accept 8, accept 9");
  await bob.tap("absent 12, accept 2, accept 8");
  await sync();
  for (const app of [ann, bob]) {
    expect(text(app.board())).toBe("1,2 3,8 4,9 5");
    expect([2, 7, 12, 1, 6].map((team) => markOf(app.figures(), team))).toEqual(
      ["picked", "declined", "unavailable", "unavailable", "none"],
    );
    expect(app.clashes()).toEqual([]);
  }
});

test("where two phones disagree on a pick, the later counts, and the picks after it keep their alliances", async () => {
  const { ann, bob, sync } = await twoPhonesAt();
  await ann.tap("accept 5, accept 6, accept 7, accept 8");
  await bob.tap("accept 5, accept 9");
  await sync();
  expect(text(ann.board())).toBe("1,5 2,9 3,7 4,8");
  expect(bob.lineup()).toEqual(["M1 1,5-4,8", "M2 2,9-3,7"]);
});

test("a team that two phones give to different alliances reopens that turn, and the later picks return", async () => {
  const { ann, bob, sync } = await twoPhonesAt();
  await ann.tap("accept 5, accept 6, accept 7");
  await bob.tap("accept 6");
  await sync();
  expect(text(ann.board())).toBe("1,6 2 3 4");
  await ann.tap("accept 5");
  expect(text(ann.board())).toBe("1,6 2,5 3,7 4");
});

test("a new order moves only the leads that are still to come, and a lead can be named by hand", async () => {
  const { ann, id } = await twoPhonesAt();
  await ann.tap("accept 5");
  const postedOrder = { teams: upTo(12).reverse() };
  await ann.save([{ name: "competitions", id, change: { postedOrder } }]);
  expect(text(ann.board())).toBe("1,5 12 11 10");
  await ann.tap("lead 3, accept 11");
  expect(text(ann.board())).toBe("1,5 3,11 12 10");
});

test("steps recorded at a competition that was merged in count, and can be undone and cleared", async () => {
  const { ann, id } = await twoPhonesAt();
  await ann.tap("accept 5, accept 6");
  const kept = randomUUID();
  await ann.engine.save("competitions", kept, { name: "Kept" });
  await ann.save([mergeEdit({ id }, { id: kept })]);
  await ann.undo();
  await ann.tap("accept 7");
  expect(text(ann.board())).toBe("1,5 2,7 3 4");
  const undo = await ann.save(
    ann.edits((held, competition) => clearSelectionEdits(held, competition)),
  );
  expect(text(ann.board())).toBe("1 2 3 4");
  await undo();
  expect(text(ann.board())).toBe("1,5 2,7 3 4");
});

const taps = fc.array(
  fc.record({
    type: fc.constantFrom(
      "accept",
      "accept",
      "accept",
      "decline",
      "absent",
      "undo",
    ),
    team: fc.integer({ min: 1, max: 16 }),
  }),
  { maxLength: 24, size: "max" },
);
const setUps = fc.record({
  order: fc.integer({ min: 4, max: 44 }).map(upTo),
  tier: fc.constantFrom("regular", "championship"),
});

/** The competition after the taps that the board would offer, and those taps as the rules' steps. */
function tapped(setUp, wanted) {
  let competition = { id: "meet", tier: setUp.tier };
  const steps = [];
  for (const step of wanted) {
    if (step.type === "undo") steps.pop();
    else if (selectionRefusal(setUp, steps, step)) continue;
    else steps.push(step);
    const [{ units }] = (step.type === "undo" ? undoStepEdits : addStepEdits)(
      new Map([["meet", competition]]),
      competition,
      recordedSelection(competition, setUp.order),
      step,
    );
    competition = withUnits(competition, Object.entries(units));
  }
  return { competition, steps };
}

test("any taps and undos, stored and read back, give the board that the rules give", () => {
  fc.assert(
    fc.property(setUps, taps, (setUp, wanted) => {
      const { competition, steps } = tapped(setUp, wanted);
      const { alliances, turn, invitable, marks } = selectionBoard(
        setUp,
        steps,
      );
      const read = recordedSelection(competition, setUp.order);
      expect([read.alliances, read.turn, read.invitable, read.marks]).toEqual([
        alliances,
        turn,
        invitable,
        marks,
      ]);
    }),
    { seed: 16, numRuns: 120 },
  );
});

test("any two phones' steps together leave a board that keeps the rules, and that can be finished", () => {
  fc.assert(
    fc.property(setUps, taps, taps, (setUp, ...phones) => {
      const [earlier, later] = phones.map(
        (one) => tapped(setUp, one).competition,
      );
      let competition = {
        ...earlier,
        selectionSteps: { ...earlier.selectionSteps, ...later.selectionSteps },
      };
      for (let picks = -1; ;) {
        const board = recordedSelection(competition, setUp.order);
        const placed = board.alliances.flat();
        expect(new Set(placed).size).toBe(placed.length);
        expect(board.refused.size).toBe(0);
        expect(board.picksMade).toBeGreaterThan(picks);
        if (!board.turn) break;
        picks = board.picksMade;
        const [{ units }] = addStepEdits(
          new Map([["meet", competition]]),
          competition,
          board,
          { type: "accept", team: board.invitable[0] },
        );
        competition = withUnits(competition, Object.entries(units));
      }
    }),
    { seed: 16, numRuns: 80 },
  );
});
