import { halfOf, type Half } from "../clock";
import { countsFromEvents } from "../scouting";
import type { Season } from "../season";
import { entryStats, type Entry, type PlainEvent } from "../stats";

type Worth = { points: number; auto: number; given: number };

export type EntryPoints = Worth & {
  /** The part of `points` from actions that are repeated all match, which a scout can lose count of. */
  repeated: number;
  /** The sum of those actions' squared worth. It says how much one missed tap matters. */
  squares: number;
};

function worthOf(season: Season, events: readonly PlainEvent[]): Worth {
  const stats = entryStats(season, { events });
  return {
    points: stats.contribution,
    auto: stats.contributionIn.auto,
    given: stats.pointsGivenAway,
  };
}

/** What each of an action is worth, or null where that depends on the entry's other events. */
function flatWorth(season: Season, key: string, period: Half): Worth | null {
  const event = { t: 0, period, key, count: 1 };
  const one = worthOf(season, [event]);
  const many = worthOf(season, [{ ...event, count: 512 }]);
  const counts = countsFromEvents(season, [event]);
  const isFlat =
    many.points === 512 * one.points &&
    many.given === 512 * one.given &&
    season.elements.every(
      ({ key, kind }) => kind === "count" || !counts[key],
    ) &&
    !season.combos.some(({ when }) => when.some(({ key }) => counts[key]));
  return isFlat ? one : null;
}

/**
 * Reads entries' contributions. It agrees with `entryStats`, but asks it only once for each action
 * and each set of limited actions, since asking for every entry takes most of a rating's time limit.
 */
export function pointsReader(season: Season): (entry: Entry) => EntryPoints {
  const flat: Record<Half, Map<string, Worth | null>> = {
    auto: new Map(),
    teleop: new Map(),
  };
  const sets = new Map<string, Worth>();
  return (entry) => {
    let [repeated, squares, auto, given] = [0, 0, 0, 0];
    const limited: PlainEvent[] = [];
    let setKey = "";
    for (const event of entry.noShow ? [] : (entry.events ?? [])) {
      const { key, count = 1 } = event;
      const half = halfOf(event.period);
      let each = flat[half].get(key);
      if (each === undefined)
        flat[half].set(key, (each = flatWorth(season, key, half)));
      if (each === null) {
        limited.push(event);
        setKey += `${half} ${key} ${count},`;
      } else if (each.points > 0 || each.given > 0) {
        repeated += count * each.points;
        squares += count * each.points * each.points;
        auto += count * each.auto;
        given += count * each.given;
      }
    }
    // The later of two options stands, so events out of time order are a set of their own.
    if (limited.some((event, at) => event.t < (limited[at - 1]?.t ?? 0)))
      setKey += limited.map(({ t }) => t).join();
    let rest = sets.get(setKey);
    if (!rest) sets.set(setKey, (rest = worthOf(season, limited)));
    return {
      points: repeated + rest.points,
      auto: auto + rest.auto,
      given: given + rest.given,
      repeated,
      squares,
    };
  };
}
