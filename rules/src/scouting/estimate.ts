import { halfOf, type Half } from "../clock";
import type { MatchEvent } from "../records";
import { maxOf, tally, type Counts } from "../scoring";
import type { Season } from "../season";
import { indexOf } from "../season/byKey";

/**
 * One robot's events as a calculator column. An event's key names a scouting action or, for a
 * season without actions, an element.
 */
export function countsFromEvents(
  season: Season,
  events: readonly MatchEvent[],
): Counts {
  const { actions, elements } = indexOf(season);
  // Keys come in any order. Without a prototype, the engine makes no new hidden class for each order.
  const counts: Record<string, number> = Object.create(null);
  function add({ key, count }: MatchEvent, half: Half): void {
    const action = actions.get(key);
    let left = count;
    for (const target of action ? (action.countsAs?.[half] ?? []) : [key]) {
      const element = elements.get(target);
      if (!element) continue;
      if (element.kind === "choice") {
        const option = action?.countsAs?.option ?? count;
        counts[target] = Math.min(option, maxOf(element));
        return;
      }
      const held = counts[target] ?? 0;
      const added = Math.min(left, maxOf(element) - held);
      if (added > 0) counts[target] = held + added;
      left -= added;
    }
  }
  for (const event of events)
    if (
      halfOf(event.period) === "auto" &&
      actions.get(event.key)?.countsAs?.carriesOver
    )
      add(event, "teleop");
  for (const event of events) add(event, halfOf(event.period));
  return counts;
}

/** The calculator's formula over one robot's events. Its fouls don't change its own score. */
export function estimatedScore(
  season: Season,
  entry: { events: readonly MatchEvent[]; noShow?: boolean },
): number {
  return entry.noShow
    ? 0
    : tally(season, countsFromEvents(season, entry.events)).own;
}

/** What makes a list of events impossible under a season's rules, each as "path: reason". */
export function eventProblems(
  season: Season,
  events: readonly MatchEvent[],
): string[] {
  const { actions, elements } = indexOf(season);
  return events.flatMap((event, index) => {
    const action = actions.get(event.key);
    if (action) {
      return event.count > action.maxCount
        ? [
            `events.${index}.count: "${event.key}" takes at most ${action.maxCount} at once.`,
          ]
        : [];
    }
    return elements.has(event.key)
      ? []
      : [`events.${index}.key: ${season.name} has no action "${event.key}".`];
  });
}
