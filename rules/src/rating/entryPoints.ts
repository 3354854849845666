import { halfOf, type Period } from "../clock";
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

type Reader = (entry: Entry) => EntryPoints;

function worthOf(season: Season, events: readonly PlainEvent[]): Worth {
  const stats = entryStats(season, { events });
  return {
    points: stats.contribution,
    auto: stats.contributionIn.auto,
    given: stats.pointsGivenAway,
  };
}

/** What each of an action is worth, or null where that depends on the entry's other events. */
function flatWorth(season: Season, key: string, period: Period): Worth | null {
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

/** A text that is the same for lists of events which differ only in their times. */
export function eventsKey(events: readonly PlainEvent[]): string {
  let text = "";
  let inOrder = true;
  events.forEach(({ t, period, key, count = 1 }, at) => {
    text += `${halfOf(period)} ${key} ${count},`;
    if (at > 0 && t < events[at - 1]!.t) inOrder = false;
  });
  // The later of two options stands, so events out of order need their times.
  return inOrder ? text : text + events.map(({ t }) => t).join();
}

/**
 * Reads entries' contributions. It agrees with `entryStats`, but asks it only once for each action
 * and each set of limited actions, since asking for every entry takes most of a rating's time limit.
 */
function newReader(season: Season): Reader {
  const flat: Record<Period, Map<string, Worth | null>> = {
    auto: new Map(),
    transition: new Map(),
    teleop: new Map(),
    endgame: new Map(),
  };
  const sets = new Map<string, Worth>();
  return ({ events = [], noShow }) => {
    let repeated = 0;
    let squares = 0;
    let auto = 0;
    let given = 0;
    const limited: PlainEvent[] = [];
    for (let at = 0; at < events.length && !noShow; at++) {
      const { key, period, count = 1 } = events[at]!;
      const known = flat[period] ?? flat.teleop;
      let each = known.get(key);
      if (each === undefined)
        known.set(key, (each = flatWorth(season, key, period)));
      if (each === null) limited.push(events[at]!);
      else if (each.points > 0 || each.given > 0) {
        const points = count * each.points;
        repeated += points;
        squares += points * each.points;
        auto += count * each.auto;
        given += count * each.given;
      }
    }
    const setKey = eventsKey(limited);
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

const readers = new WeakMap<Season, Reader>();

/** Each answer is kept per entry object, so rating again after a save reads only what is new. */
export function pointsReader(season: Season): Reader {
  let reader = readers.get(season);
  if (reader) return reader;
  const read = newReader(season);
  const answers = new WeakMap<Entry, EntryPoints>();
  reader = (entry) => {
    const points = answers.get(entry) ?? read(entry);
    answers.set(entry, points);
    return { ...points };
  };
  readers.set(season, reader);
  return reader;
}
