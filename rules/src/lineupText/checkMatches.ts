import { inPlayingOrder } from "../lineup";
import { sameValue } from "../merge/values";
import { labelOf, limits, type Match } from "../records";
import { matchSchema } from "../records/match";
import { tooManyMatches, type LineupProblem } from "./input";
import { labelSettler } from "./labels";
import type { Fault, FoundMatch, Reading } from "./reading";

export type ParsedLineup = { matches: Match[]; problems: LineupProblem[] };

function matchOf(found: FoundMatch): Match | Fault {
  const { label, date, time, result } = found;
  const teams = [...found.red, ...found.blue];
  const surrogates = teams.filter(({ starred }) => starred);
  const [red, blue, starred, all = []] = [
    found.red,
    found.blue,
    surrogates,
    teams,
  ].map((figures) => figures.map(({ value }) => value));
  const { data, error } = matchSchema.safeParse({
    level: label.level ?? "qualification",
    number: label.number,
    ...((label.play ?? 1) > 1 && { play: label.play }),
    red,
    blue,
    ...(surrogates.length > 0 && { surrogates: starred }),
    ...(date && { date }),
    ...(time && { time }),
    ...(result && { result }),
  });
  if (error) return { fault: error.issues[0]?.message ?? error.message };
  const twice = all.find((team, at) => all.indexOf(team) !== at);
  return twice ? { fault: `Team ${twice} is in this match twice.` } : data;
}

function differenceOf(a: Match, b: Match): string | undefined {
  if (!sameValue([a.red, a.blue], [b.red, b.blue])) return "other teams";
  if (a.result && b.result && !sameValue(a.result, b.result))
    return "another result";
  return undefined;
}

/** Turns what any reader found into valid matches, each once and in playing order. */
export function checkMatches(readings: readonly Reading[]): ParsedLineup {
  const settle = labelSettler(
    readings.flatMap((reading) => ("fault" in reading ? [] : reading.label)),
  );
  const byName = new Map<string, { line: number; match: Match }>();
  const problems: LineupProblem[] = [];
  const warned = new Set<string>();
  for (const reading of readings) {
    const { line } = reading;
    const report = (reason: string): void =>
      void problems.push({ line, reason });
    const match =
      "fault" in reading
        ? reading
        : matchOf({ ...reading, label: settle(reading.label) });
    if ("fault" in match) {
      report(match.fault);
      continue;
    }
    const name = labelOf(match);
    const first = byName.get(name) ?? { line, match };
    const difference = differenceOf(first.match, match);
    if (difference)
      report(`${name} is already on line ${first.line} with ${difference}.`);
    // A schedule and its results may be pasted one below the other.
    else byName.set(name, { ...first, match: { ...match, ...first.match } });
    const warning = "warning" in reading && reading.warning;
    if (warning && !warned.has(warning)) {
      warned.add(warning);
      report(warning);
    }
  }
  if (byName.size > limits.lineupMatches)
    return { matches: [], problems: [{ line: 1, reason: tooManyMatches }] };
  const matches = [...byName.values()].map(({ match }) => match);
  return { matches: inPlayingOrder(matches), problems };
}
