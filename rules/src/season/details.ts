import type { Season, Tiebreak } from "./schema";
import { shippedSeasons } from "./shipped";

type SeasonDetails = Required<Pick<Season, "tiebreaks" | "words" | "cycle">> &
  Pick<Season, "startSides" | "ftcScout">;

const plainTiebreaks: Tiebreak[] = [
  { key: "score", label: "Score without fouls", measure: "score" },
  { key: "auto", label: "Auto points", measure: "auto" },
];

const plainWords: SeasonDetails["words"] = {
  attempt: { one: "attempt", many: "attempts" },
  volley: { one: "volley", many: "volleys" },
};

function plainCycle({ elements }: Season): SeasonDetails["cycle"] {
  const counters = elements.filter(
    ({ kind, period }) =>
      kind === "count" && (period === "auto" || period === "teleop"),
  );
  return {
    of: counters.map(({ key }) => key),
    unit: { one: "cycle", many: "cycles" },
  };
}

/**
 * A season's optional fields, filled in. Servers and phones hold copies of the shipped seasons from
 * before these fields existed, so a missing one comes from the shipped season with the same id.
 */
export function seasonDetails(season: Season): SeasonDetails {
  const field = <Name extends keyof SeasonDetails>(
    name: Name,
  ): Season[Name] | undefined =>
    season[name] ?? shippedSeasons().find(({ id }) => id === season.id)?.[name];
  return {
    tiebreaks: field("tiebreaks") ?? plainTiebreaks,
    words: field("words") ?? plainWords,
    cycle: field("cycle") ?? plainCycle(season),
    startSides: field("startSides"),
    ftcScout: field("ftcScout"),
  };
}

/** The tiebreaks that a result holds in `tiebreaks`. The others follow from its total, foul points and auto. */
export function gameTiebreaks(season: Season): Tiebreak[] {
  return seasonDetails(season).tiebreaks.filter(({ of }) => of);
}
