import { maxOf } from "./maxOf";
import type { Season } from "./schema";

type Path = (string | number)[];
type Mistake = { path: Path; message: string };

/** Mistakes that no single field shows, such as repeated keys and references to keys that don't exist. */
export function seasonMistakes(season: Season): Mistake[] {
  return [
    ...repeatedKeys(season),
    ...elementMistakes(season),
    ...referenceMistakes(season),
    ...clockMistakes(season),
    ...questionMistakes(season),
    ...tiebreakMistakes(season),
    ...startSideMistakes(season),
    ...resultKeyMistakes(season),
  ];
}

function* repeatedKeys(season: Season): Generator<Mistake> {
  const keyed = (list: { key: string }[], ...path: Path) =>
    list.map(({ key }, index) => ({ key, path: [...path, index, "key"] }));
  // Ranking bonuses name elements and combos alike, so those two share one set of keys.
  for (const group of [
    [...keyed(season.elements, "elements"), ...keyed(season.combos, "combos")],
    keyed(season.actions, "actions"),
    keyed(season.pitQuestions, "pitQuestions"),
    keyed(season.ranking?.bonuses ?? [], "ranking", "bonuses"),
    keyed(season.tiebreaks ?? [], "tiebreaks"),
  ]) {
    const seen = new Set<string>();
    for (const { key, path } of group) {
      if (seen.has(key)) yield { path, message: `"${key}" is used twice.` };
      seen.add(key);
    }
  }
}

function* elementMistakes(season: Season): Generator<Mistake> {
  for (const [index, element] of season.elements.entries()) {
    const at = (field: string, message: string): Mistake => ({
      path: ["elements", index, field],
      message,
    });
    if (element.period === "penalty" && element.awardedTo !== "opponent")
      yield at(
        "awardedTo",
        'A penalty pays the other alliance: use "opponent".',
      );
    if (
      element.max !== undefined &&
      element.kind !== "count" &&
      element.max !== maxOf(element)
    )
      yield at("max", "Only a count takes a max.");
    if ((element.kind === "choice") === (typeof element.points === "number"))
      yield at(
        "points",
        "A choice takes a map of options; other kinds take a number.",
      );
    else if (typeof element.points !== "number") {
      const labels = Object.keys(element.points);
      const numbers = labels.filter((label) => /^\d+$/.test(label)).length;
      if (labels.length < 2 || labels.length > 12)
        yield at("points", "A choice has 2 to 12 options.");
      // JSON readers move whole-number keys to the front, which would change the options' indexes.
      else if (numbers > 0 && numbers < labels.length)
        yield at(
          "points",
          'Put a word in each label, such as "Level 1": a bare number loses its place in the order.',
        );
      else if (Object.values(element.points)[0] !== 0)
        yield at(
          "points",
          'An empty sheet holds the first option, so make it worth 0, such as "None": 0.',
        );
    }
  }
}

function* referenceMistakes(season: Season): Generator<Mistake> {
  const elements = new Map(
    season.elements.map((element) => [element.key, element]),
  );
  function* check(path: Path, key: string, value = 1): Generator<Mistake> {
    const element = elements.get(key);
    if (!element) yield { path, message: `No element has the key "${key}".` };
    else if (value > Math.max(1, maxOf(element)))
      yield {
        path,
        message: `"${key}" goes up to ${maxOf(element)}, so it never reaches ${value}.`,
      };
  }
  for (const [index, { expects }] of season.elements.entries())
    if (expects)
      yield* check(["elements", index, "expects", "key"], expects.key);
  for (const [index, combo] of season.combos.entries())
    for (const [at, { key, atLeast }] of combo.when.entries())
      yield* check(["combos", index, "when", at, "key"], key, atLeast);
  for (const [at, key] of (season.pieces?.of ?? []).entries())
    yield* check(["pieces", "of", at], key);
  for (const [at, key] of (season.cycle?.of ?? []).entries())
    yield* check(["cycle", "of", at], key);
  function* checkSums(
    sums: { of?: string[] }[] = [],
    ...path: Path
  ): Generator<Mistake> {
    for (const [index, { of = [] }] of sums.entries())
      for (const [at, key] of of.entries())
        if (!season.combos.some((combo) => combo.key === key))
          yield* check([...path, index, "of", at], key);
  }
  yield* checkSums(season.ranking?.bonuses, "ranking", "bonuses");
  yield* checkSums(season.tiebreaks, "tiebreaks");
  for (const [index, { countsAs }] of season.actions.entries())
    for (const half of ["auto", "teleop"] as const)
      for (const [at, key] of (countsAs?.[half] ?? []).entries())
        yield* check(
          ["actions", index, "countsAs", half, at],
          key,
          countsAs?.option,
        );
}

function* clockMistakes(season: Season): Generator<Mistake> {
  if (season.endgameSeconds > season.teleopSeconds)
    yield {
      path: ["endgameSeconds"],
      message: "The end game is part of tele-op, so it can't be longer.",
    };
  const length =
    season.autoSeconds + season.transitionSeconds + season.teleopSeconds;
  for (const [index, { at }] of season.cues.entries())
    if (at > length)
      yield {
        path: ["cues", index, "at"],
        message: `The match ends at ${length} s.`,
      };
}

function* questionMistakes(season: Season): Generator<Mistake> {
  for (const [index, { kind, options }] of season.pitQuestions.entries())
    if ((kind === "choice" || kind === "multi") !== (options !== undefined))
      yield {
        path: ["pitQuestions", index, "options"],
        message: "A choice or multi question takes options; other kinds don't.",
      };
}

function* tiebreakMistakes({ tiebreaks = [] }: Season): Generator<Mistake> {
  for (const [index, { measure, of }] of tiebreaks.entries())
    if ((measure === "points" || measure === "count") !== (of !== undefined))
      yield {
        path: ["tiebreaks", index, "of"],
        message:
          "A tiebreak on points or count lists what it adds up; the others don't.",
      };
}

function* startSideMistakes({
  startSides,
  pitQuestions,
}: Season): Generator<Mistake> {
  if (!startSides?.question) return;
  const { question, sides } = startSides;
  const asked = pitQuestions.find(({ key }) => key === question);
  if (asked?.kind !== "choice")
    return yield {
      path: ["startSides", "question"],
      message: `No choice question has the key "${question}".`,
    };
  for (const [index, { answer }] of sides.entries())
    if (!answer || !asked.options?.includes(answer))
      yield {
        path: ["startSides", "sides", index, "answer"],
        message: `Use one of the options of "${question}".`,
      };
}

function* resultKeyMistakes(season: Season): Generator<Mistake> {
  const lists = {
    bonuses: season.ranking?.bonuses,
    tiebreaks: season.tiebreaks,
  };
  for (const list of ["bonuses", "tiebreaks"] as const)
    for (const key of Object.keys(season.ftcScout?.[list] ?? {}))
      if (!lists[list]?.some((item) => item.key === key))
        yield {
          path: ["ftcScout", list, key],
          message: `None of the ${list} has the key "${key}".`,
        };
}
