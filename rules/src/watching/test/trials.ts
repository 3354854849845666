import { checkEntries, compareScouts, whomToWatch, type Mismatch } from "..";
import {
  inPlayingOrder,
  lineupTeams,
  stationKey,
  stations,
  teamAt,
} from "../../lineup";
import { rateTeams } from "../../rating";
import { averageOf, sumOf } from "../../rating/numbers";
import { crewOf, qualifier, seeds } from "../../rating/test/trials";
import type { Match } from "../../records";
import { createSeating } from "../../rota/seating";
import type { Season } from "../../season";
import {
  afterMatches,
  simulateCompetition,
  simulateCrew,
  simulateEntry,
  trueRatings,
  type SimulatedCompetition,
  type SimulatedEntry,
  type SimulatedScout,
} from "../../simulation";
import { entryStats } from "../../stats";
import { afterWatching } from "../whomToWatch";

const teamsOf = ({ red, blue }: Match) => [...red, ...blue];
const qualifiers = (runs: number) =>
  seeds(runs).map((seed) => simulateCompetition({ ...qualifier, seed }));

/** The most of these teams that one scout could see in these matches, by trying every way. */
function mostSeen([team, ...others]: number[], matches: Match[]): number {
  if (team === undefined) return 0;
  return Math.max(
    mostSeen(others, matches),
    ...matches
      .filter((match) => teamsOf(match).includes(team))
      .map(
        (match) =>
          1 +
          mostSeen(
            others,
            matches.filter((one) => one !== match),
          ),
      ),
  );
}

/** For each of our matches: how many teams we meet, how many had been watched, and how many could have been. */
function meetings(matches: Match[], ourTeam: number, watched: number[]) {
  return matches.flatMap((match, index) => {
    if (!teamsOf(match).includes(ourTeam)) return [];
    const met = teamsOf(match).filter((team) => team !== ourTeam);
    return {
      met: met.length,
      seen: met.filter((team) => watched.slice(0, index).includes(team)).length,
      possible: mostSeen(met, matches.slice(0, index)),
    };
  });
}

function sharesOf(all: ReturnType<typeof meetings>) {
  const met = sumOf(all, (one) => one.met);
  return {
    seenBeforeWeMeet: sumOf(all, ({ seen }) => seen) / met,
    mostPossible: sumOf(all, ({ possible }) => possible) / met,
  };
}

function loneScout(event: SimulatedCompetition, follows: boolean) {
  const { season, seed, robots } = event;
  const ourTeam = robots[seed % robots.length]!.team;
  const scout = crewOf(1, seed)[0]!;
  const entries: SimulatedEntry[] = [];
  for (const [index, match] of event.matches.entries()) {
    const matches = afterMatches(event.matches, index);
    const [team] = follows
      ? whomToWatch({ season, matches, entries, ourTeam }, matches[index]!, 1)
      : match.red;
    entries.push(simulateEntry(event, match, team!, scout));
  }
  const watched = entries.map(({ teamNumber }) => teamNumber);
  return {
    seen: new Set(watched),
    met: meetings(event.matches, ourTeam, watched),
    ratings: rateTeams({ ...event, entries }),
  };
}

/** One scout who follows the suggestions through real line-ups, as every fifth team of each. */
export function realLineupTrial(
  events: { season: Season; matches: Match[] }[],
) {
  const days = events.flatMap(({ season, matches: all }) => {
    const matches = afterMatches(
      inPlayingOrder(all.filter(({ level }) => level === "qualification")),
      0,
    );
    const ours = lineupTeams(matches).filter((_, at) => at % 5 === 0);
    return ours.flatMap((ourTeam) => {
      let ratings = rateTeams({ season, matches });
      const watched = matches.flatMap((match) => {
        const teams = whomToWatch({ season, matches, ourTeam, ratings }, match);
        ratings = afterWatching(ratings, teams);
        return teams;
      });
      return meetings(matches, ourTeam, watched);
    });
  });
  return sharesOf(days);
}

/** One scout who keeps a station, beside one who follows the suggestions. */
export function watchingTrial(runs: number) {
  const events = qualifiers(runs);
  const truths = events.map(trueRatings);
  function figures(follows: boolean) {
    const days = events.map((event, index) => ({
      ...loneScout(event, follows),
      truth: truths[index]!,
    }));
    return {
      teamsSeen: averageOf(days, ({ seen }) => seen.size),
      ...sharesOf(days.flatMap((day) => day.met)),
      ratingError: averageOf(days, ({ ratings, truth }) =>
        averageOf(
          ratings.teams,
          ({ team, rating }) => (rating - truth.get(team)!) ** 2,
        ),
      ),
    };
  }
  return { station: figures(false), suggested: figures(true) };
}

/** Every match's entries by four scouts who change places as the rota has them do. */
export function rotatingCrew(
  event: SimulatedCompetition,
  crew: readonly SimulatedScout[],
) {
  const seating = createSeating();
  return event.matches.flatMap((match) => {
    const scouts = seating.seat(
      crew.map(({ name }) => name),
      stations,
    );
    seating.remember(scouts);
    return stations.map((station) => {
      const scout = crew.find(
        ({ name }) => name === scouts[stationKey(station)],
      );
      return simulateEntry(event, match, teamAt(match, station)!, scout!);
    });
  });
}

/** How often each of four scouts is told that their counts are off, after some fully scouted matches. */
export function scoutTrial(
  runs: number,
  misses: number[],
  played: number,
  entriesOf = simulateCrew,
) {
  const crew = misses.map((share, place) => ({
    name: `${place}`,
    misses: share,
  }));
  const days = qualifiers(runs).map((event) =>
    compareScouts({
      season: event.season,
      matches: afterMatches(event.matches, played),
      entries: entriesOf(
        { ...event, matches: event.matches.slice(0, played) },
        crew,
      ),
    }),
  );
  return misses.map((_, place) =>
    averageOf(days, (day) => Number(/low|high/.test(day[place]!.verdict))),
  );
}

/** With one mistake of 20 points or more in a fully scouted event: how often it is flagged, and given the right cause. */
export function mistakeTrial(runs: number) {
  const days = qualifiers(runs).map((event) => {
    const crew = crewOf(4, event.seed).map((scout) => ({
      ...scout,
      misses: scout.misses / 2,
    }));
    return { event, scout: crew[0]!, entries: simulateCrew(event, crew) };
  });
  function figures(cause: "wrong robot" | "wrong match" | "missed actions") {
    const flags = days.flatMap(({ event, scout, entries }) => {
      const match = event.matches[10 + (event.seed % 15)]!;
      const team = match.red[0]!;
      const at = ({ number, red }: Match) =>
        entries.find(
          (one) => one.matchNumber === number && one.teamNumber === red[0],
        )!;
      const right = at(match);
      const source = {
        "wrong robot": simulateEntry(event, match, match.blue[0]!, scout),
        "wrong match": at(event.matches[match.number]!),
        "missed actions": simulateEntry(event, match, team, {
          ...scout,
          misses: 0.7,
        }),
      }[cause];
      const points = (entry: SimulatedEntry) =>
        entryStats(event.season, entry).contribution;
      if (Math.abs(points(source) - points(right)) < 20) return [];
      const flag = checkEntries({
        ...event,
        entries: [
          ...entries.filter((entry) => entry !== right && entry !== source),
          { ...right, events: source.events },
        ],
      }).find((one) => one.match.number === match.number);
      return [flag];
    });
    const raised = flags.filter((flag) => flag !== undefined);
    const withMend = raised.filter(({ mend }) => mend);
    const isRight = (flag: Mismatch) => Number(flag.cause === cause);
    return {
      mistakes: flags.length,
      flagged: raised.length / flags.length,
      rightCause: averageOf(raised, isRight),
      withMend: withMend.length / raised.length,
      rightMend: averageOf(withMend, isRight),
    };
  }
  return {
    falseFlagsPerEvent: averageOf(
      days,
      ({ event, entries }) => checkEntries({ ...event, entries }).length,
    ),
    wrongRobot: figures("wrong robot"),
    wrongMatch: figures("wrong match"),
    missedActions: figures("missed actions"),
  };
}
