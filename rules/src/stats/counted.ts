import type { Match, MatchScout } from "../records";
import type { Observed, PlainEvent } from "./entryStats";

/** A scout's report of one robot in one match. It needs no envelope, and is a qualification unless it says otherwise. */
export type Entry = Pick<MatchScout, "teamNumber" | "matchNumber"> &
  Partial<Omit<MatchScout, "events">> &
  Observed<PlainEvent> & {
    play?: number;
    startedAt?: string;
  };

/** What the rule for averages reads of a match. */
export type Replayable = Pick<
  Match,
  "level" | "number" | "play" | "replayedAt"
> & { competitionId?: string; deleted?: boolean };

/** The rule for averages, as a screen states it. */
export const averagesRule: readonly string[] = [
  "Each qualification and playoff match counts once, and a playoff tiebreaker is a match of its own. Practice matches don't count.",
  "Two scouts' entries for one robot in one match are averaged first. Accuracy is then made ÷ attempts over all the matches.",
  "An entry that was ended early stands in only while its team has no whole one, unless the scout said that the robot did nothing more.",
  "A replay voids every entry of the abandoned play, and none of the new one. Void, training and unfinished entries never count.",
  "A no-show scores 0, and is left out of misses, fouls and time stopped.",
];

/** Each reason's short name, with the sentence that explains it. */
export const leftOutSentences = {
  Void: "It was marked void.",
  Training: "It was a training run.",
  Unfinished: "The scout missed part of the match.",
  Replayed: "The match was played again.",
  Practice: "Practice matches don't count.",
  "Ended early": "It was ended early, and the team has a whole entry.",
} as const;
export type LeftOutReason = keyof typeof leftOutSentences;

/** The mark on an entry that keeps it out of averages. `leftOutReasons` applies the whole rule. */
export function whyLeftOut(
  entry: Pick<Entry, "voided" | "training" | "unfinished">,
): "Void" | "Training" | "Unfinished" | undefined {
  if (entry.voided) return "Void";
  if (entry.training) return "Training";
  return entry.unfinished ? "Unfinished" : undefined;
}

/** Whether something from `time` belongs to a play that was abandoned. Without a time it doesn't. */
export function isBeforeReplay(
  { replayedAt }: Pick<Match, "replayedAt">,
  time: string | undefined,
): boolean {
  return !!replayedAt && !!time && Date.parse(time) < Date.parse(replayedAt);
}

/** Whether an entry or a score sheet is of this match. A match that names no competition is of any. */
export function isOfMatch(
  record: Partial<
    Pick<Entry, "competitionId" | "level" | "matchNumber" | "play">
  >,
  match: Replayable,
): boolean {
  return (
    record.matchNumber === match.number &&
    (record.level ?? "qualification") === match.level &&
    (record.play ?? 1) === (match.play ?? 1) &&
    (!match.competitionId || record.competitionId === match.competitionId)
  );
}

/** Whether the scout stopped watching a robot that may have scored more. */
export function endedEarly({
  endedAt,
  didNothingMore,
  noShow,
}: Entry): boolean {
  return endedAt !== undefined && !didNothingMore && !noShow;
}

/**
 * Why each entry that counts in no average is left out. Give it all of a team's entries, since one
 * that was ended early depends on the others.
 */
export function leftOutReasons<Report extends Entry>(
  entries: readonly Report[],
  matches: readonly Replayable[] = [],
): Map<Report, LeftOutReason> {
  const replays = matches.filter((match) => match.replayedAt && !match.deleted);
  const ownReason = (entry: Entry): LeftOutReason | undefined => {
    const began = entry.startedAt ?? entry.createdAt;
    if (replays.some((m) => isOfMatch(entry, m) && isBeforeReplay(m, began)))
      return "Replayed";
    return (
      whyLeftOut(entry) ?? (entry.level === "practice" ? "Practice" : undefined)
    );
  };

  const reasons = new Map<Report, LeftOutReason>();
  const teamsSeenWhole = new Set<number>();
  const early: Report[] = [];
  for (const entry of entries) {
    if (entry.deleted) continue;
    const reason = ownReason(entry);
    if (reason) reasons.set(entry, reason);
    else if (endedEarly(entry)) early.push(entry);
    else teamsSeenWhole.add(entry.teamNumber);
  }
  for (const entry of early)
    if (teamsSeenWhole.has(entry.teamNumber)) reasons.set(entry, "Ended early");
  return reasons;
}

/** The entries that count in averages and ratings, in the order given. */
export function countedEntries<Report extends Entry>(
  entries: readonly Report[],
  matches: readonly Replayable[] = [],
): Report[] {
  const reasons = leftOutReasons(entries, matches);
  return entries.filter((entry) => !entry.deleted && !reasons.has(entry));
}
