import { stationOf } from "../lineup";
import { allianceCount } from "../playoffs";
import { alliances, labelOf, type Alliance, type Match } from "../records";
import { orderOf } from "../rating/evidence";
import { ownVariance, ratingOf } from "../rating/forecast";
import { matchVariance } from "../rating/model";
import { rateTeams } from "../rating/rateTeams";
import type { RatingInput, Ratings, TeamRating } from "../rating/types";
import { currentResult } from "../standings";
import { counted } from "../text";
import { worthInReach, type Unseen } from "./plan";

export type WatchInput = RatingInput & {
  ourTeam?: number;
  /** The ratings of the same input, where the caller has them already. */
  ratings?: Ratings;
  /** Those of `matches` in which no scout will be on duty. */
  unstaffed?: ReadonlySet<Match>;
  /** A factor on the worth of a first look at a team. */
  favour?(team: number): number;
};

type WatchSuggestion = {
  team: number;
  alliance: Alliance;
  /** "our partner in Q20, not seen yet". */
  reason: string;
};

/** How much more a look at each kind of team is worth. */
const interest = { partner: 0.5, opponent: 0.25, likelyPick: 0.25 };

function sideOf(match: Match, team = 0): Alliance | undefined {
  return stationOf(match, team)?.alliance;
}

/** How much one more entry would take off the variance of a rating. */
function taughtByLook(ratings: Ratings, rated: TeamRating): number {
  const variance = ownVariance(ratings, rated);
  return (
    variance ** 2 / (variance + matchVariance(ratings.fitted, rated.rating))
  );
}

/** The ratings as sure as they will be once these teams have been watched again, for planning ahead. */
export function afterWatching(
  ratings: Ratings,
  teams: readonly number[],
): Ratings {
  const watch = (rated: TeamRating): TeamRating => ({
    ...rated,
    watched: rated.watched + 1,
    spread: Math.sqrt(
      Math.max(0, rated.spread ** 2 - taughtByLook(ratings, rated)),
    ),
  });
  return {
    ...ratings,
    teams: ratings.teams.map((one) =>
      teams.includes(one.team) ? watch(one) : one,
    ),
  };
}

/** One robot's reason, and how much watching it would teach us. */
function weigh(
  ratings: Ratings,
  team: number,
  ourTeam: number | undefined,
  meeting: Match | undefined,
): { reason: string; worth: number } {
  const rated = ratingOf(ratings, team);
  const { watched, rating } = rated;
  const seen =
    watched === 0
      ? "not seen yet"
      : `seen in ${counted(watched, "match", "matches")}`;
  // Before the first match no rating has a spread, and a planned look counts all the same.
  const taught = ratings.hasData
    ? taughtByLook(ratings, rated)
    : 1 / (1 + watched) ** 2;
  const role =
    meeting &&
    (sideOf(meeting, team) === sideOf(meeting, ourTeam)
      ? "partner"
      : "opponent");
  const ahead = ratings.teams.filter((other) => other.rating >= rating).length;
  const isLikelyPick =
    rated.results + watched > 0 &&
    ahead <= 2 * allianceCount(ratings.teams.length);
  const weight =
    1 + (role ? interest[role] : 0) + (isLikelyPick ? interest.likelyPick : 0);
  // A first look also shows what no result can: its auto, its driving, whether it breaks.
  const firstLook = watched === 0 ? ratings.fitted.typical ** 2 : 0;

  if (team === ourTeam)
    return { reason: `our own robot, ${seen}`, worth: taught / 4 };
  const isUnsure = watched > 0 && rated.spread > 0.15 * ratings.fitted.typical;
  let why = isUnsure ? "rating still unsure" : undefined;
  if (isLikelyPick) why = "a likely pick";
  if (meeting) why = `our ${role} in ${labelOf(meeting)}`;
  return {
    reason: why ? `${why}, ${seen}` : seen,
    worth: weight * (taught + firstLook),
  };
}

/**
 * A match's robots in the order in which scouts should take them, each with its reason. First comes
 * whichever leaves a lone scout able to see every team, and our partners and opponents in time. The
 * alliances alternate, since a watched robot and the result together also measure its partner.
 */
export function watchSuggestions(
  input: WatchInput,
  match: Match,
): WatchSuggestion[] {
  const { matches = [], ourTeam, ratings = rateTeams(input) } = input;
  const coming = matches
    .filter(
      (later) =>
        orderOf(later) > orderOf(match) &&
        later.level !== "practice" &&
        !later.deleted &&
        !currentResult(later),
    )
    .sort((a, b) => orderOf(a) - orderOf(b));

  const teams = new Map<number, Unseen>();
  function teamOf(team: number): Unseen {
    const worth = team === ourTeam ? 0.5 : 1;
    const held = teams.get(team) ?? { team, matches: [], worth };
    teams.set(team, held);
    return held;
  }
  for (const [index, later] of [match, ...coming].entries())
    for (const team of [...later.red, ...later.blue]) {
      const held = teamOf(team);
      if (index === 0) continue;
      if (!input.unstaffed?.has(later)) held.matches.push(index);
      if (team !== ourTeam && sideOf(later, ourTeam)) held.meetsUs ??= index;
    }

  let unseen = [...teams.values()].filter(
    ({ team }) => ratingOf(ratings, team).watched === 0,
  );
  let left = alliances.flatMap((alliance) =>
    match[alliance].map((team) => {
      const meeting = coming[(teamOf(team).meetsUs ?? 0) - 1];
      const { reason, worth } = weigh(ratings, team, ourTeam, meeting);
      const favour = ratingOf(ratings, team).watched ? 1 : input.favour?.(team);
      return { team, alliance, reason, worth: worth * (favour ?? 1) };
    }),
  );
  const order: WatchSuggestion[] = [];
  for (;;) {
    const covered = order.length % 2 === 1 && order.at(-1)?.alliance;
    const across = left.filter(({ alliance }) => alliance !== covered);
    const [best] = (across.length > 0 ? across : left)
      .map((robot) => ({
        ...robot,
        reach: worthInReach(
          unseen.map((one) =>
            one.team === robot.team ? { ...one, matches: [0] } : one,
          ),
        ),
      }))
      .sort((a, b) => b.reach - a.reach || b.worth - a.worth);
    if (!best) return order;
    const { team, alliance, reason } = best;
    order.push({ team, alliance, reason });
    left = left.filter((robot) => robot.team !== team);
    unseen = unseen.filter((one) => one.team !== team);
  }
}

/** The teams that `count` scouts should watch in a match, best first. */
export function whomToWatch(
  input: WatchInput,
  match: Match,
  count = 1,
): number[] {
  return watchSuggestions(input, match)
    .slice(0, Math.max(0, count))
    .map(({ team }) => team);
}
