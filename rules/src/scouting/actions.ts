import { maxOf } from "../scoring";
import type { ScoringElement, ScoutingAction, Season } from "../season";

/** Something a scout can tap. With `options`, an event's count is a place in that list, from 1. */
export type Recordable = ScoutingAction & { options?: string[] };

const sectionLook = {
  auto: { prefix: "Auto: ", color: "blue" },
  teleop: { prefix: "", color: "green" },
  endgame: { prefix: "End: ", color: "purple" },
  penalty: { prefix: "", color: "red" },
} as const;

function fromElement(element: ScoringElement): Recordable {
  const { prefix, color } = sectionLook[element.period];
  const options =
    typeof element.points === "number"
      ? undefined
      : Object.keys(element.points).slice(1);
  return {
    key: element.key,
    label: `${prefix}${element.label}`,
    help: element.help,
    maxCount: options?.length ?? 1,
    limit: options ? undefined : { times: maxOf(element), per: "match" },
    afterBuzzer: true,
    zone: element.period === "teleop" ? "near" : "far",
    color,
    options,
  };
}

const fromElements = new WeakMap<Season, Recordable[]>();

/** The season's scouting actions or, when it has none, one for each scoring element. */
export function recordables(season: Season): Recordable[] {
  if (season.actions.length > 0) return season.actions;
  const made = fromElements.get(season) ?? season.elements.map(fromElement);
  fromElements.set(season, made);
  return made;
}

export function findRecordable(
  season: Season,
  key: string,
): Recordable | undefined {
  return recordables(season).find((action) => action.key === key);
}

/** "Made 3", "Park", or for a choice "Ascent: Level 2". */
export function eventLabel(
  season: Season,
  { key, count }: { key: string; count: number },
): string {
  const action = findRecordable(season, key);
  const label =
    action?.label ??
    season.elements.find((element) => element.key === key)?.label ??
    key;
  if (action?.options) return `${label}: ${action.options[count - 1] ?? count}`;
  return count > 1 || (action?.maxCount ?? 1) > 1 ? `${label} ${count}` : label;
}
