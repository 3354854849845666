import { checkEntries, compareScouts, whomToWatch } from "..";
import { rateTeams } from "../../rating";
import { averageOf, sumOf } from "../../rating/numbers";
import { crewOf, qualifier, seeds } from "../../rating/test/trials";
import type { Match } from "../../records";
import {
  afterMatches,
  simulateCompetition,
  simulateCrew,
  simulateEntry,
  trueRatings,
  type SimulatedCompetition,
  type SimulatedEntry,
} from "../../simulation";
import { entryStats } from "../../stats";

const teamsOf = ({ red, blue }: Match) => [...red, ...blue];
const qualifiers = (runs: number) =>
  seeds(runs).map((seed) => simulateCompetition({ ...qualifier, seed }));

function loneScout(event: SimulatedCompetition, follows: boolean) {
  const { season, seed, robots } = event;
  const ourTeam = robots[seed % robots.length]!.team;
  const scout = crewOf(1, seed)[0]!;
  const entries: SimulatedEntry[] = [];
  const [seen, played] = [new Set<number>(), new Set<number>()];
  const met: { seen: boolean; played: boolean }[] = [];
  for (const [index, match] of event.matches.entries()) {
    if (teamsOf(match).includes(ourTeam))
      for (const team of teamsOf(match))
        if (team !== ourTeam)
          met.push({ seen: seen.has(team), played: played.has(team) });
    const matches = afterMatches(event.matches, index);
    const [team] = follows
      ? whomToWatch({ season, matches, entries, ourTeam }, matches[index]!, 1)
      : match.red;
    entries.push(simulateEntry(event, match, team!, scout));
    seen.add(team!);
    for (const playing of teamsOf(match)) played.add(playing);
  }
  return { seen, met, ratings: rateTeams({ ...event, entries }) };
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
    const met = days.flatMap((day) => day.met);
    const inTime = sumOf(met, ({ seen }) => Number(seen));
    return {
      teamsSeen: averageOf(days, ({ seen }) => seen.size),
      seenBeforeWeMeet: inTime / met.length,
      ofThoseThatHadPlayed: inTime / sumOf(met, ({ played }) => Number(played)),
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

/** How often each of four scouts is told that their counts are off, after some fully scouted matches. */
export function scoutTrial(runs: number, misses: number[], played: number) {
  const crew = misses.map((share, place) => ({
    name: `${place}`,
    misses: share,
  }));
  const days = qualifiers(runs).map((event) =>
    compareScouts({
      season: event.season,
      matches: afterMatches(event.matches, played),
      entries: simulateCrew(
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
    return {
      mistakes: flags.length,
      flagged: raised.length / flags.length,
      rightCause: averageOf(raised, (flag) => Number(flag.cause === cause)),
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
