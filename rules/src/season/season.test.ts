import { format } from "prettier";
import { expect, test } from "vitest";
import { seasonSchema, shippedSeasons } from ".";
import { estimatedScore } from "../scouting";
import { seasonJsonSchema } from "./jsonSchema";

const decode = shippedSeasons().find(({ id }) => id === "decode-2025")!;

test.each([
  ["elements.1.key", "leave1"],
  ["elements.0.points", { None: 0, Out: 3 }],
  ["elements.0.max", 4],
  ["elements.9.points", { Partial: 5, Full: 10 }],
  ["elements.9.points", { None: 0, 1: 5, 2: 10 }],
  ["elements.11.awardedTo", "self"],
  ["combos.0.key", "depot"],
  ["combos.0.when.0.key", "missing"],
  ["combos.0.when.0.key", "leave1"],
  ["ranking.bonuses.0.of.1", "missing"],
  ["actions.0.countsAs.auto.0", "missing"],
  ["endgameSeconds", 121],
  ["pitQuestions.0.options", undefined],
  ["tiebreaks.1.key", "score"],
  ["tiebreaks.1.of.0", "missing"],
  ["tiebreaks.1.of", undefined],
  ["tiebreaks.0.of", ["depot"]],
  ["startSides.question", "sorts"],
  ["startSides.sides.0.answer", "Middle"],
  ["cycle.of.0", "missing"],
  ["ftcScout.bonuses.missing", "goalRp"],
])("a mistake at %s (%j) is named by its path", (path, value) => {
  const record = JSON.parse(JSON.stringify(decode));
  const steps = path.split(".");
  steps.slice(0, -1).reduce((parent, step) => parent[step], record)[
    steps.at(-1)!
  ] = value;
  expect(
    seasonSchema
      .safeParse(record)
      .error?.issues.map((issue) => issue.path.join(".")),
  ).toContain(path);
});

test("the published JSON Schema is current (vitest -u rewrites it)", async () => {
  await expect(
    await format(JSON.stringify(seasonJsonSchema()), { parser: "json" }),
  ).toMatchFileSnapshot("../../../docs/season.schema.json");
});

test("an INTO THE DEEP piece scouted in auto pays twice", () => {
  const season = shippedSeasons().find(
    ({ id }) => id === "into-the-deep-2024",
  )!;
  const sample = { key: "sampleHigh", count: 1 };
  expect(
    estimatedScore(season, {
      events: [
        { ...sample, t: 5, period: "auto" },
        { ...sample, t: 50, period: "teleop" },
      ],
    }),
  ).toBe(24);
});
