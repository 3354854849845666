import { halfOf } from "../clock";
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
  const counts: Record<string, number> = {};
  const carried = events
    .filter(
      ({ key, period }) =>
        halfOf(period) === "auto" && actions.get(key)?.countsAs?.carriesOver,
    )
    .map((event) => ({ ...event, period: "teleop" as const }));
  for (const event of [...carried, ...events]) {
    const action = actions.get(event.key);
    const targets = action
      ? (action.countsAs?.[halfOf(event.period)] ?? [])
      : [event.key];
    let left = event.count;
    for (const target of targets) {
      const element = elements.get(target);
      if (!element) continue;
      const held = counts[target] ?? 0;
      if (element.kind === "choice") {
        counts[target] = Math.min(
          action?.countsAs?.option ?? event.count,
          maxOf(element),
        );
        break;
      }
      const added = Math.min(left, maxOf(element) - held);
      if (added > 0) counts[target] = held + added;
      left -= added;
    }
  }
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
