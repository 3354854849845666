import type { Season } from "../season";
import { maxOf, type Columns } from "./score";

/** What makes a sheet impossible under a season's rules, each as "path: reason". */
export function sheetProblems(season: Season, sheet: Columns): string[] {
  const problems: string[] = [];
  const elements = new Map(
    season.elements.map((element) => [element.key, element]),
  );
  for (const alliance of ["red", "blue"] as const) {
    for (const [key, value] of Object.entries(sheet[alliance])) {
      const element = elements.get(key);
      if (!element)
        problems.push(
          `${alliance}.${key}: ${season.name} has no such element.`,
        );
      else if (value > maxOf(element))
        problems.push(`${alliance}.${key}: at most ${maxOf(element)}.`);
    }
  }
  for (const { key, label, exclusive } of season.elements) {
    if (exclusive && sheet.red[key] && sheet.blue[key])
      problems.push(`${key}: only one alliance can hold ${label}.`);
  }
  return problems;
}
