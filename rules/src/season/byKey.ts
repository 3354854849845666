import type { ScoringElement, ScoutingAction, Season } from "./schema";

type SeasonIndex = {
  actions: ReadonlyMap<string, ScoutingAction>;
  elements: ReadonlyMap<string, ScoringElement>;
};

const indexes = new WeakMap<Season, SeasonIndex>();

/** A season's actions and elements by key. */
export function indexOf(season: Season): SeasonIndex {
  let index = indexes.get(season);
  if (!index) {
    index = {
      actions: new Map(season.actions.map((action) => [action.key, action])),
      elements: new Map(
        season.elements.map((element) => [element.key, element]),
      ),
    };
    indexes.set(season, index);
  }
  return index;
}
