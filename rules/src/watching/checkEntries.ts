import { stations } from "../lineup";
import { deviations, scoutedScore } from "../rating/agreement";
import { isWatched, onField, outingsOf, type Outing } from "../rating/evidence";
import { averageOf, sumOf } from "../rating/numbers";
import { rateTeams } from "../rating/rateTeams";
import type { RatingInput, Ratings } from "../rating/types";
import { labelOf, type Alliance, type Match } from "../records";
import { allianceNames } from "../scoring";
import { seasonDetails, type Season } from "../season";
import type { Entry } from "../stats";
import {
  likeliestCause,
  type Explanation,
  type MismatchCause,
  type Transfer,
} from "./causes";

export type EntryChange = Partial<
  Pick<Entry, "teamNumber" | "alliance" | "matchNumber" | "play" | "unfinished">
>;

export type Mismatch<Report extends Entry = Entry> = {
  match: Match;
  /** Absent for an entry whose team isn't in the match. */
  alliance?: Alliance;
  entries: Report[];
  /** The posted score without foul points. */
  posted?: number;
  /** What the entries add up to. */
  scouted: number;
  /** "Red's entries add up to 31, but it scored 78." */
  problem: string;
  cause: MismatchCause;
  /** "Some attempts of 9476 were probably missed." */
  reason: string;
  /** A button's label, and the edits that it makes. Absent unless one cause stands out. */
  mend?: { label: string; edits: { entry: Report; change: EntryChange }[] };
  /** Added to the match's `confirmed`, this ends the flag for as long as both sums stay as they are. */
  confirmation: Record<string, string>;
};

const farOff = 3;
/** A smaller gap, as a share of the score, is not worth a scout's time. */
const leastGap = 0.2;

function addsUp(ratings: Ratings, outing: Outing): boolean {
  const { score } = outing;
  const robots = onField(outing.robots);
  const watched = robots.filter(isWatched);
  if (score === undefined || watched.length === 0) return true;
  // A robot that nobody watched may have stopped, or have had its best match.
  const least = scoutedScore(ratings, { ...outing, robots: watched });
  const likely = scoutedScore(ratings, outing);
  const allowed = watched.length < robots.length ? farOff + 1 : farOff;
  const isOver =
    deviations(least, score) < -farOff && least.mean > (1 + leastGap) * score;
  const isUnder =
    deviations(likely, score) > allowed && likely.mean < (1 - leastGap) * score;
  return !isOver && !isUnder;
}

function changeOf({ reading, to }: Transfer<Entry>): EntryChange {
  if (!to?.outing.match) return { unfinished: true };
  const { match, alliance } = to.outing;
  const play = match.play ?? 1;
  return {
    teamNumber: to.team,
    alliance,
    matchNumber: match.number,
    ...(play !== (reading.entry.play ?? 1) && { play }),
  };
}

function wordsFor(
  season: Season,
  { cause, transfers: [first, second] }: Explanation<Entry>,
): { reason: string; label?: string } {
  if (!first) return { reason: "Check the result, then the entries." };
  const { team } = first.from;
  if (!first.to?.outing.match) {
    const { many } = seasonDetails(season).words.attempt;
    return {
      reason: `Some ${many} of ${team} were probably missed.`,
      label: "Leave the entry out",
    };
  }
  if (second)
    return {
      reason: `The entries for ${team} and ${first.to.team} look swapped.`,
      label: "Swap them",
    };
  const home = [
    first.to.team !== team && first.to.team,
    cause === "wrong match" && labelOf(first.to.outing.match),
  ]
    .filter(Boolean)
    .join(" in ");
  return {
    reason: `The entry for ${team} fits ${home} better.`,
    label: `Move it to ${home}`,
  };
}

/** The alliances whose entries don't fit the posted result or the line-up, in playing order. */
export function checkEntries<Report extends Entry>(
  input: RatingInput<Report>,
  ratings: Ratings = rateTeams(input),
): Mismatch<Report>[] {
  const outings = outingsOf(input);
  const lineup = new Map(
    outings.flatMap(({ order, match }) => (match ? [[order, match]] : [])),
  );
  const mended = new Set<Report>();
  return outings.flatMap((outing): Mismatch<Report> | [] => {
    const { alliance, robots, score } = outing;
    const match = lineup.get(outing.order);
    if (!match || (alliance && addsUp(ratings, outing))) return [];
    // A match whose teams are not all known may well have this one.
    if (!alliance && match.red.length + match.blue.length < stations.length)
      return [];
    const entries = robots.flatMap(({ readings }) =>
      readings.map(({ entry }) => entry),
    );
    // A swap spoils both alliances' sums, and one mend puts both right.
    if (entries.some((entry) => mended.has(entry))) return [];

    const explanation = likeliestCause(ratings, outings, outing);
    const { reason, label } = wordsFor(input.season, explanation);
    const edits = explanation.transfers.map((transfer) => {
      mended.add(transfer.reading.entry);
      return { entry: transfer.reading.entry, change: changeOf(transfer) };
    });
    const posted = score && Math.round(score);
    const scouted = Math.round(
      sumOf(robots, ({ readings }) =>
        averageOf(readings, ({ points }) => points),
      ),
    );
    const [subject, sums] = [
      alliance ?? String(robots[0]?.team),
      `${scouted}/${posted ?? ""}`,
    ];
    if (match.confirmed?.[subject] === sums) return [];
    return {
      match,
      alliance,
      entries,
      posted,
      scouted,
      problem: alliance
        ? `${allianceNames[alliance]}'s entries add up to ${scouted}, but it scored ${posted}.`
        : `${robots[0]?.team} is not in ${labelOf(match)}.`,
      cause: explanation.cause,
      reason,
      mend: label && explanation.isClear ? { label, edits } : undefined,
      confirmation: { [subject]: sums },
    };
  });
}
