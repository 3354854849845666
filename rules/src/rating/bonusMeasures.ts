import type { MatchEvent } from "../records";
import { measured } from "../scoring";
import { countsFromEvents } from "../scouting";
import { gameTiebreaks, type Season, type Tiebreak } from "../season";
import { eventsKey } from "./entryPoints";
import type { Outing } from "./evidence";
import { ratingOf } from "./forecast";
import { fitPart, type Part } from "./parts";
import type { Ratings } from "./types";

export type Bonus = NonNullable<Season["ranking"]>["bonuses"][number];
type Measure = Pick<Tiebreak, "measure" | "of" | "atLeast">;

export function measureSame(a: Measure, b: Measure): boolean {
  const text = ({ measure, of = [], atLeast = 1 }: Measure): string =>
    [measure, atLeast, ...[...of].sort()].join();
  return text(a) === text(b);
}

/** The fewest points with which an alliance can reach `amount` of a bonus's or tiebreak's measure. */
export function leastScoreFor(
  season: Season,
  { measure, of = [] }: Measure,
  amount: number,
): number {
  const worths = [...season.elements, ...season.combos]
    .filter(({ key }) => of.includes(key))
    .flatMap((source) => {
      if ("awardedTo" in source && source.awardedTo === "opponent") return 0;
      if (measure !== "count") return 1;
      return typeof source.points === "number"
        ? source.points
        : (Object.values(source.points).slice(1) as number[]);
    });
  return worths.length > 0 ? amount * Math.min(...worths) : 0;
}

/** How much of what a bonus counts each robot brings. */
export function fitMeasure(
  season: Season,
  ratings: Ratings,
  outings: readonly Outing[],
  bonus: Bonus,
): Part | undefined {
  const posted = gameTiebreaks(season).find((one) => measureSame(one, bonus));
  const isUnlimited = season.elements.some(
    ({ key, kind, max }) => bonus.of.includes(key) && kind === "count" && !max,
  );
  const read = (events: readonly MatchEvent[]): number =>
    measured(season, bonus, countsFromEvents(season, events));
  const keys = new Set(bonus.of);
  for (const {
    key,
    countsAs: { auto = [], teleop = [] } = {},
  } of season.actions)
    if ([...auto, ...teleop].some((one) => bonus.of.includes(one)))
      keys.add(key);
  // Most entries hold the same few events toward a bonus, so each such list is measured once.
  const known = new Map<string, number>();
  return fitPart(outings, {
    ofResult: ({ side }) => posted && side?.tiebreaks?.[posted.key],
    ofEntry({ entry: { events = [], noShow } }) {
      const toward = noShow ? [] : events.filter((tap) => keys.has(tap.key));
      const name = eventsKey(toward);
      const amount =
        known.get(name) ??
        read(toward.map((tap) => ({ ...tap, count: tap.count ?? 1 })));
      known.set(name, amount);
      return amount;
    },
    // What can be done only a few times sets good robots less far apart.
    size: (team) => ratingOf(ratings, team).rating ** (isUnlimited ? 1.2 : 0.4),
    firmness: 8,
  });
}
