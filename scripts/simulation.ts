import { periodAt, periodStarts } from "@toolbox/rules/clock";
import type { Match, MatchEvent } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";

// An invented competition for the demo. It is the same on every run.

let seed = 2026;
function random(): number {
  seed = (seed * 48271) % 2147483647;
  return seed / 2147483647;
}

export const teams = Array.from({ length: 16 }, (_, index) => ({
  number: 90001 + index,
  skill: 0.2 + 0.75 * random(),
}));

/** Five rounds, in each of which every team plays once. */
export const lineup: Match[] = [0, 1, 2, 3, 4].flatMap((round) => {
  const drawn = teams
    .map(({ number }) => ({ number, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ number }) => number);
  return [0, 1, 2, 3].map((match) => ({
    level: "qualification",
    number: round * 4 + match + 1,
    red: drawn.slice(match * 4, match * 4 + 2),
    blue: drawn.slice(match * 4 + 2, match * 4 + 4),
  }));
});

export function simulateRobot(season: Season, usual: number): MatchEvent[] {
  const skill = Math.min(1, usual * (0.7 + 0.6 * random()));
  const starts = periodStarts(season);
  const events: MatchEvent[] = [];
  function add(time: number, key: string, count = 1): void {
    const t = Math.round(time * 10) / 10;
    if (count > 0) events.push({ t, key, count, period: periodAt(season, t) });
  }
  if (random() < skill + 0.3) add(1 + random() * 2, "leave");
  let sinceTip = 0;
  for (
    let t = 5;
    t < starts.end - 8;
    t += 9 + 18 * (1 - skill) + 6 * random()
  ) {
    if (periodAt(season, t) === "transition") continue;
    const made = [1, 2, 3, 4].filter(() => random() < skill).length;
    add(t, "hit", made);
    add(t + 0.8, "miss", 4 - made);
    sinceTip += made;
    if (sinceTip >= 8) {
      add(t + 2, "tip");
      sinceTip = 0;
    }
  }
  if (random() < 0.15) add(60 + 60 * random(), "minorFoul");
  if (random() < skill + 0.2) add(starts.end - 3, "park");
  return events.sort((a, b) => a.t - b.t);
}
