import {
  inPlayingOrder,
  stationKey,
  stations,
  teamAt,
  type Station,
} from "../lineup";
import { orderOf } from "../rating/evidence";
import { rateTeams } from "../rating/rateTeams";
import type { CrewMember, Match } from "../records";
import {
  afterWatching,
  watchSuggestions,
  type WatchInput,
} from "../watching/whomToWatch";
import type { Scouts } from "./cells";
import { drivingMatches } from "./crew";
import { createSeating } from "./seating";
import { planShifts } from "./shifts";

type RotaInput<Listed extends Match = Match> = Omit<WatchInput, "matches"> & {
  matches: readonly Listed[];
  crew: readonly CrewMember[];
  /** How many of the matches lie behind us. */
  played?: number;
};

/**
 * The scouts of each match from `from` on, or of every match. The rota before it counts toward each
 * person's share. Practice matches get no scouts, since they count in no figure.
 */
export function planRota<Listed extends Match>(
  input: RotaInput<Listed>,
  from?: Match,
): Map<Listed, Scouts> {
  const all = inPlayingOrder(input.matches);
  const matches = all.filter(
    ({ level, red, blue }) =>
      level !== "practice" && red.length + blue.length > 0,
  );
  const kept = matches.filter(
    (match) => from && orderOf(match) < orderOf(from),
  );
  const driving = drivingMatches(all, input.ourTeam);
  const duty = planShifts(matches, kept.length, input.crew, driving);
  const unstaffed = new Set(
    matches.filter((match) => !duty.get(match)?.length),
  );
  const seating = createSeating();
  let { ratings = rateTeams(input) } = input;

  function plan(match: Match): Scouts {
    const names = duty.get(match) ?? [];
    let watched: Station[] = stations.filter((station) =>
      teamAt(match, station),
    );
    if (names.length > 0 && names.length < watched.length)
      watched = watchSuggestions(
        { ...input, ratings, unstaffed },
        match,
      ).flatMap(({ team }) =>
        watched.filter((station) => teamAt(match, station) === team),
      );
    return seating.seat(names, watched);
  }

  // What the matches before this one showed is in the ratings already.
  const firstUnplayed = all[input.played ?? 0];
  const rota = new Map<Listed, Scouts>();
  for (const [at, match] of matches.entries()) {
    if (at >= kept.length) rota.set(match, plan(match));
    const scouts = rota.get(match) ?? match.scouts ?? {};
    seating.remember(scouts);
    if (!firstUnplayed || orderOf(match) < orderOf(firstUnplayed)) continue;
    const teams = stations.flatMap((station) =>
      scouts[stationKey(station)] ? (teamAt(match, station) ?? []) : [],
    );
    ratings = afterWatching(ratings, teams);
  }
  return rota;
}
