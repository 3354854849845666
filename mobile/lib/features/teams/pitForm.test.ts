import { shippedSeasons } from "@toolbox/rules/season";
import { expect, test } from "vitest";
import {
  choiceLabel,
  pitFormSchema,
  pitKind,
  readTeamNumber,
  stepped,
} from "./pitForm";

test("a team number is read as people type it", () => {
  expect(["1234", " 01234 ", "#1234"].map(readTeamNumber)).toEqual([
    1234, 1234, 1234,
  ]);
  expect(
    ["", "0", "100000", "1e3", "12.5", "0x10"].filter(readTeamNumber),
  ).toEqual([]);
});

const read = (answers) =>
  pitFormSchema({
    id: "now",
    pitQuestions: [{ key: "tips", label: "Tips", kind: "number" }],
  }).safeParse({ ...pitKind.blank, teamNumber: "1", answers });

test("a number's answer is saved as a number, and an unclear one is refused", () => {
  expect(
    ["2", "1.5", "1,5", " "].map(
      (tips) => read({ now: { tips } }).data.answers.now.tips,
    ),
  ).toEqual([2, 1.5, 1.5, undefined]);
  for (const tips of ["two", "1,500"])
    expect(read({ now: { tips } }).error.issues).toMatchObject([
      { path: ["answers", "now", "tips"] },
    ]);
});

test("answers that the form doesn't ask for stay", () => {
  const answers = { now: { retired: "Yes" }, before: { tips: "many" } };
  expect(read(answers).data.answers).toEqual(answers);
});

test("a stepper tells 0 from no answer, and steps from what was typed", () => {
  expect([undefined, 0, 1].map((answer) => stepped(answer, -1))).toEqual([
    0,
    undefined,
    0,
  ]);
  expect([undefined, "0,1", "two"].map((answer) => stepped(answer, 1))).toEqual(
    [1, 1.1, 1],
  );
});

test("a start side's choice adds the briefing's word for it, where that says more", () => {
  const [biobuzz, decode] = shippedSeasons();
  const choices = ["Audience", "Rear", "Either"];
  const shown = (season, key) =>
    choices.map((one) => choiceLabel(season, key, one));
  expect(shown(biobuzz, "autoStart")).toEqual([
    "Audience (right)",
    "Rear (left)",
    "Either",
  ]);
  expect(shown(biobuzz, "another")).toEqual(choices);
  expect(shown(decode, "autoStart")).toEqual(choices);
});
