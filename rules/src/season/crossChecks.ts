import type { Season } from "./schema";

type Path = (string | number)[];
type Mistake = { path: Path; message: string };

/** Mistakes that no single field shows: repeated keys, and references to keys that don't exist. */
export function seasonMistakes(season: Season): Mistake[] {
  const mistakes: Mistake[] = [];
  const report = (path: Path, message: string): void =>
    void mistakes.push({ path, message });
  const elementKeys = new Set(season.elements.map(({ key }) => key));

  for (const list of [
    "elements",
    "combos",
    "actions",
    "pitQuestions",
  ] as const) {
    const seen = new Set<string>();
    season[list].forEach(({ key }, index) => {
      if (seen.has(key))
        report([list, index, "key"], `"${key}" is used twice.`);
      seen.add(key);
    });
  }
  season.elements.forEach((element, index) => {
    if ((element.kind === "choice") === (typeof element.points === "number")) {
      report(
        ["elements", index, "points"],
        "A choice takes a map of options; other kinds take a number.",
      );
    }
  });
  season.actions.forEach((action, index) => {
    for (const half of ["auto", "teleop"] as const) {
      action.countsAs?.[half]?.forEach((key, at) => {
        if (!elementKeys.has(key))
          report(
            ["actions", index, "countsAs", half, at],
            `No element has the key "${key}".`,
          );
      });
    }
  });
  return mistakes;
}
