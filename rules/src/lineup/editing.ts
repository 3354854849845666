import { compareMatches, labelOf, type Match } from "../records";
import { findLineupMatch, inPlayingOrder, type MatchRef } from "./lookups";

/** The line-up with `added` in it. A match that was there keeps its time unless the new one has its own. */
export function withMatches(
  lineup: readonly Match[],
  added: readonly Match[],
): Match[] {
  const matches = new Map<string, Match>();
  for (const match of [...lineup, ...added]) {
    const key = labelOf(match);
    const { date, time } = matches.get(key) ?? {};
    matches.set(key, {
      ...(date && { date }),
      ...(time && { time }),
      ...match,
    });
  }
  return inPlayingOrder([...matches.values()]);
}

const dayAt = (time: number): string =>
  new Date(time).toISOString().slice(0, 10);

const hourOf = ({ time = "" }: Match): number => parseInt(time, 10);

/** The clock steps back over a night, but also after one match that was put off until later. */
function followsNight(match: Match, earlier: readonly Match[]): boolean {
  const [last, before] = earlier.slice(-2).reverse();
  const carriesOn =
    before?.number === match.number - 2 && hourOf(before) <= hourOf(match);
  return !!last && hourOf(match) < hourOf(last) - 2 && !carriesOn;
}

/** The line-up in playing order. Times without a date start on `firstDay` and move on a day at each night. */
export function withDates<Played extends Match>(
  lineup: readonly Played[],
  firstDay: string,
): Played[] {
  let date = firstDay;
  const timed: Match[] = [];
  return inPlayingOrder(lineup).map((match) => {
    if (match.time) {
      if (followsNight(match, timed))
        date = dayAt(Date.parse(date) + 86_400_000);
      timed.push(match);
    }
    date = match.date ?? date;
    return { ...match, date };
  });
}

/** The `firstDay` that leaves matches on the days where they were placed before. */
export function firstDayOf(
  lineup: readonly Match[],
  placed: readonly (MatchRef & { day: string })[],
): string | undefined {
  const [first] = placed
    .filter((match) => findLineupMatch(lineup, match)?.time)
    .sort(compareMatches);
  if (!first) return undefined;
  const { date = first.day } =
    findLineupMatch(withDates(lineup, first.day), first) ?? {};
  const nights = Date.parse(date) - Date.parse(first.day);
  return dayAt(Date.parse(first.day) - nights);
}
