import { expect, test } from "vitest";
import { fieldLabel, fieldText } from "./describe";

const wording = {
  season: undefined,
  competitions: [{ id: "7f0c7c1e", name: "League meet" }],
  time: (at) => `${new Date(at).getUTCHours()} o’clock`,
};

test.each([
  ["startTime", "2027-01-09T11:00:00.000Z", "Start time: 11 o’clock"],
  ["queueTime", "2027-01-09T10:00:00.000Z", "Queue time: 10 o’clock"],
  ["queueTime", undefined, "Queue time: Empty"],
  ["competitionId", "7f0c7c1e", "Competition: League meet"],
  ["competitionId", "0b6f0a52", "Competition: Another competition"],
  ["lineup", [{}, {}], "Line-up: 2 matches"],
  ["events", [{}], "Events: 1 event"],
  ["opponents", [55, 66], "Opponents: 55, 66"],
  ["sizeInches", "18 x 16", "Robot size in inches: 18 x 16"],
])("another version of %s, %j, reads as in its form", (field, value, words) =>
  expect(
    `${fieldLabel(field, undefined)}: ${fieldText(field, value, wording)}`,
  ).toBe(words),
);
