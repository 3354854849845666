import { logDensity, scoutedScore } from "../rating/agreement";
import type { Outing, Reading } from "../rating/evidence";
import { sumOf } from "../rating/numbers";
import type { Ratings } from "../rating/types";
import type { Entry } from "../stats";

export type MismatchCause =
  "wrong robot" | "wrong match" | "missed actions" | "unknown";

/** One robot's place in one match. */
export type Place<Report extends Entry> = {
  outing: Outing<Report>;
  team: number;
};

/** An entry, where it is, and where it belongs. With no `to` it belongs nowhere. */
export type Transfer<Report extends Entry> = {
  reading: Reading<Report>;
  from: Place<Report>;
  to?: Place<Report>;
};

export type Explanation<Report extends Entry> = {
  cause: MismatchCause;
  transfers: Transfer<Report>[];
  /** The logarithm of how likely it is, give or take a constant. */
  support: number;
};

/** How often each mistake is thought to happen. A wrong robot's or match's is for each one possible. */
const odds = { missed: 0.5, robot: 0.04, swap: 0.02, match: 0.15, other: 0.1 };
/** A cause is clear when it is this many times as likely as the next. */
const clearLead = 3;
/** Scouts of one match start within this many milliseconds of each other. */
const sameStart = 90_000;

function stationAt({ outing, team }: Place<Entry>): string {
  return `${outing.alliance} ${outing.robots.findIndex((one) => one.team === team)}`;
}

/** How much likelier an entry is to be of a match, by when it and that match's entries were started. */
function timingOdds(
  all: readonly Outing[],
  entry: Entry,
  order: number,
): number {
  const gaps = all
    .filter((outing) => outing.order === order)
    .flatMap(entriesOf)
    .map(
      ({ reading }) =>
        Date.parse(reading.entry.startedAt ?? "") -
        Date.parse(entry.startedAt ?? ""),
    )
    .filter(Number.isFinite);
  if (gaps.length === 0) return 1;
  return gaps.some((gap) => Math.abs(gap) < sameStart) ? 100 : 0.01;
}

function entriesOf<Report extends Entry>(
  outing: Outing<Report>,
): Transfer<Report>[] {
  return outing.robots.flatMap(({ team, readings }) =>
    readings.map((reading) => ({ reading, from: { outing, team } })),
  );
}

function fitOf(ratings: Ratings, outing: Outing): number {
  const scouted = scoutedScore(ratings, outing);
  const { score } = outing;
  return scouted.fit + (score === undefined ? 0 : logDensity(scouted, score));
}

/** How much likelier the entries and results are after some transfers, as a logarithm. */
function gainOf(ratings: Ratings, transfers: Transfer<Entry>[]): number {
  const touched = transfers.flatMap(({ from, to }) =>
    to ? [from.outing, to.outing] : from.outing,
  );
  return sumOf([...new Set(touched)], (outing) => {
    const robots = outing.robots.map(({ team, readings }) => ({
      team,
      readings: [
        ...readings.filter((held) =>
          transfers.every(({ reading }) => reading !== held),
        ),
        ...transfers
          .filter(({ to }) => to?.outing === outing && to.team === team)
          .map(({ reading }) => reading),
      ],
    }));
    return fitOf(ratings, { ...outing, robots }) - fitOf(ratings, outing);
  });
}

/** The likeliest reason why an alliance's entries don't fit its result, or an entry the line-up. */
export function likeliestCause<Report extends Entry>(
  ratings: Ratings,
  all: readonly Outing<Report>[],
  outing: Outing<Report>,
): Explanation<Report> & { isClear: boolean } {
  const { score, order } = outing;
  const scouted = scoutedScore(ratings, outing);
  // With no explanation, the result could have been any of a wide range.
  const range = 2 * Math.max(scouted.mean, score ?? 0, ratings.fitted.typical);
  let best: Explanation<Report> = {
    cause: "unknown",
    transfers: [],
    support:
      score === undefined
        ? -Infinity
        : Math.log(odds.other / range) - logDensity(scouted, score),
  };
  let runnerUp = -Infinity;
  function consider(
    cause: MismatchCause,
    chance: number,
    ...transfers: Transfer<Report>[]
  ): void {
    const support = Math.log(chance) + gainOf(ratings, transfers);
    runnerUp = Math.max(runnerUp, Math.min(support, best.support));
    if (support > best.support) best = { cause, transfers, support };
  }

  for (const held of entriesOf(outing)) {
    const { matchNumber, level = "qualification" } = held.reading.entry;
    // A scout who lost count could have recorded any share of what the robot did.
    if (score !== undefined && score > scouted.mean) {
      const made = score - scouted.mean + held.reading.repeated;
      consider("missed actions", odds.missed / made, held);
    }
    for (const other of all) {
      if (other.match?.level !== level) continue;
      const apart = Math.abs(other.match.number - matchNumber);
      for (const { team, readings } of other.robots) {
        const moved = { ...held, to: { outing: other, team } };
        const isSameTeam = team === held.from.team;
        if (other.order === order && !isSameTeam) {
          consider("wrong robot", odds.robot, moved);
          for (const reading of readings) {
            const back = { reading, from: moved.to, to: held.from };
            consider("wrong robot", odds.swap, moved, back);
          }
        } else if (other.order !== order && readings.length === 0) {
          const isSameStation =
            apart === 1 && stationAt(moved.to) === stationAt(held.from);
          // Only a result, or the line-up itself, can speak for a match.
          const isCheckable = other.score !== undefined || !outing.match;
          if (!isCheckable || !(isSameTeam || isSameStation)) continue;
          const timing = timingOdds(all, held.reading.entry, other.order);
          consider("wrong match", (odds.match * timing) / (apart || 1), moved);
        }
      }
    }
  }
  return { ...best, isClear: best.support - runnerUp > Math.log(clearLead) };
}
