import { expect, test } from "vitest";
import { testOnEvents } from "../test/officialEvents";
import {
  byEpa,
  byOpr,
  byRating,
  heldOutEvents,
  replay,
  seasonEvents,
} from "./test/replay";
import { qualifier, ratingTrial } from "./test/trials";

testOnEvents(
  "forecasts beat OPR and EPA on events that the constants weren't fitted to",
  () => {
    const ours = replay(heldOutEvents, byRating());
    const epa = replay(heldOutEvents, byEpa);
    expect(ours.error / replay(heldOutEvents, byOpr).error).toBeLessThan(0.57);
    expect(ours.error / epa.error).toBeLessThan(0.86);
    expect(ours.brier / epa.brier).toBeLessThan(0.94);
    expect(Math.abs(ours.cameTrue(0.7) - 0.7)).toBeLessThan(0.05);
  },
);

testOnEvents("earlier events widen the lead over EPA", () => {
  const ours = replay(seasonEvents, byRating());
  expect(ours.error / replay(seasonEvents, byEpa).error).toBeLessThan(0.76);
});

test("each added scout brings ratings nearer the truth, and the spread stays honest", () => {
  const crews = ratingTrial(qualifier, 60);
  const errors = crews.map(({ error }) => error);
  expect(errors).toEqual([...errors].sort((a, b) => b - a));
  expect(errors[1]).toBeLessThan(1 / 2);
  expect(errors[3]).toBeLessThan(1 / 3);
  for (const { withinOne, withinTwo } of crews) {
    expect(Math.abs(withinOne - 0.68)).toBeLessThan(0.05);
    expect(withinTwo).toBeGreaterThan(0.9);
  }
});
