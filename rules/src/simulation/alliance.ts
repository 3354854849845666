import { halfOf } from "../clock";
import type { MatchEvent } from "../records";
import { maxOf, type Counts } from "../scoring";
import { countsFromEvents } from "../scouting";
import type { ScoringElement, Season } from "../season";
import type { Move } from "./moves";
import type { Random } from "./random";
import { eventAt } from "./robots";

/** Every robot's events fill the first robot's elements, so a second robot takes the twin. */
function areTwins(a: ScoringElement, b: ScoringElement): boolean {
  return (
    a.kind === b.kind &&
    a.period === b.period &&
    a.drawer === b.drawer &&
    JSON.stringify(a.points) === JSON.stringify(b.points)
  );
}

function joinCounts(season: Season, columns: readonly Counts[]): Counts {
  const joined: Record<string, number> = {};
  for (const counts of columns)
    for (const element of season.elements) {
      const value = counts[element.key];
      if (!value) continue;
      const held = joined[element.key] ?? 0;
      if (element.kind === "count" || !held) {
        joined[element.key] = Math.min(maxOf(element), held + value);
        continue;
      }
      const twin = season.elements.find(
        (other) => areTwins(element, other) && !joined[other.key],
      );
      if (twin) joined[twin.key] = value;
    }
  return joined;
}

/**
 * An alliance's column of the score sheet, from its robots' events. Each payout is added to the
 * events of the robot that brought it about. Payouts come after an uneven number of cycles, so the
 * score is not just the sum of the robots' contributions.
 */
export function scoreAlliance(
  season: Season,
  moves: readonly Move[],
  robots: readonly MatchEvent[][],
  random: Random,
): Counts {
  const unpaid = moves.find(({ kind, paid }) => kind === "cycle" && !paid);
  const payouts = moves.filter(({ kind }) => kind === "payout");
  const price = payouts[0]?.paid ?? 0;
  const nextPrice = (): number => price * random.between(0.7, 1.3);
  let held = price * random.between(0, 0.5);
  let needed = nextPrice();
  const cycles = robots
    .flatMap((events) => events.map((event) => ({ event, events })))
    .filter(({ event }) => event.key === unpaid?.action.key)
    .sort((a, b) => a.event.t - b.event.t);
  for (const { event, events } of cycles) {
    held += event.count * (unpaid?.worth ?? 0);
    const payout = payouts.find(({ half }) => half === halfOf(event.period));
    if (!payout || held < needed) continue;
    held -= needed;
    needed = nextPrice();
    const paid = eventAt(season, event.t, payout.action.key);
    events.splice(events.indexOf(event) + 1, 0, paid);
  }

  const columns = robots.map((events) => countsFromEvents(season, events));
  // What is left over at the end goes to a counter that no scout can tap.
  const leftOver = season.elements.find(
    (element) =>
      element.kind === "count" &&
      element.period === "endgame" &&
      !moves.some(({ fills }) => fills === element),
  );
  if (unpaid && leftOver)
    columns.push({ [leftOver.key]: Math.floor(held / unpaid.worth) });
  return joinCounts(season, columns);
}
