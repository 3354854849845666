import { halfOf } from "../clock";
import type { MatchEvent } from "../records";
import type { Season } from "../season";
import { indexOf } from "../season/byKey";

/** Of events in time order, those that set a choice which a later one set to another option. */
export function replacedEvents(
  season: Season,
  events: readonly MatchEvent[],
): ReadonlySet<MatchEvent> {
  const replaced = new Set<MatchEvent>();
  if (!season.actions.some(({ countsAs }) => countsAs?.option)) return replaced;
  const { actions } = indexOf(season);
  const standing = new Map<string, { option: number; by: MatchEvent[] }>();
  for (const event of events) {
    const countsAs = actions.get(event.key)?.countsAs;
    const choice = countsAs?.[halfOf(event.period)]?.[0];
    if (!choice || !countsAs.option) continue;
    const held = standing.get(choice);
    if (held?.option === countsAs.option) held.by.push(event);
    else {
      held?.by.forEach((earlier) => replaced.add(earlier));
      standing.set(choice, { option: countsAs.option, by: [event] });
    }
  }
  return replaced;
}
