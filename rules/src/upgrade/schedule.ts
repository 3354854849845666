import { findLineupMatch } from "../lineup/lookups";
import {
  longAgo,
  onlyFields,
  sameValue,
  type Fields,
  type Stamp,
} from "../merge";
import { matchId, type Match, type ScheduledMatch } from "../records";
import {
  copiedFrom,
  oldStamp,
  splitOff,
  type NamedRecord,
  type NamedWrite,
  type OldCompetition,
  type UpgradeContext,
} from "./release1";

// "Add our matches" copied matches from a line-up into the schedule. Each copy folds back into its
// match with its times, and its delay goes to the competition.

const teamFields = ["alliance", "partners", "opponents"];

type Fold = {
  competition: OldCompetition;
  id: string;
  key: Pick<Match, "level" | "number"> & { competitionId: string };
  /** As the line-up has them if they are the same teams, since a copy doesn't know our station. */
  teams: Pick<Match, "red" | "blue">;
  differsFromLineup: boolean;
};

function foldOf(
  copy: ScheduledMatch,
  context: UpgradeContext,
): Fold | undefined {
  const competition = copiedFrom(copy, context.competitions.values());
  const { teamNumber } = context;
  if (!teamNumber || !competition || competition.deleted || copy.deleted)
    return undefined;
  const { level, matchNumber: number, partners = [], opponents = [] } = copy;
  const ours = [teamNumber, ...partners];
  const [red, blue] =
    copy.alliance === "red" ? [ours, opponents] : [opponents, ours];
  const listed = findLineupMatch(competition.lineup ?? [], copy);
  const sorted = (teams: number[]): number[] => [...teams].sort();
  const same =
    listed &&
    sameValue([listed.red, listed.blue].map(sorted), [red, blue].map(sorted));
  return {
    competition,
    id: matchId(competition.id, { level, number }),
    key: { competitionId: competition.id, level, number },
    teams: same ? { red: listed.red, blue: listed.blue } : { red, blue },
    differsFromLineup: !same,
  };
}

/** The id of the match that a scheduled match folds into, if it is such a copy. */
export function foldedMatchId(
  copy: ScheduledMatch,
  context: UpgradeContext,
): string | undefined {
  return foldOf(copy, context)?.id;
}

export function upgradeScheduledMatch(
  copy: ScheduledMatch,
  context: UpgradeContext,
): NamedRecord[] {
  const fold = foldOf(copy, context);
  if (!fold) return [{ name: "scheduled-matches", record: copy }];
  const { competition, id, key, teams } = fold;
  const { startTime, queueTime, lateMinutes } = copy;
  const unknown: Stamp = { at: longAgo };
  // The line-up's teams stand, unless someone changed them in the schedule.
  const [edited] = teamFields
    .flatMap((field) => oldStamp(copy, field, true) ?? [])
    .filter(({ at }) => fold.differsFromLineup && at > copy.createdAt)
    .sort((a, b) => (a.at < b.at ? 1 : -1));
  const match = splitOff(
    "matches",
    competition,
    { id, ...key, ...teams, startTime, queueTime, scouts: {} },
    {
      ...Object.fromEntries(Object.keys(key).map((field) => [field, unknown])),
      red: edited ?? unknown,
      blue: edited ?? unknown,
      startTime: oldStamp(copy, "startTime", true),
      queueTime: oldStamp(copy, "queueTime", queueTime !== undefined),
    },
  );
  const delay = oldStamp(copy, "lateMinutes", lateMinutes !== 0);
  if (!delay) return [match];
  const delayed = {
    id: competition.id,
    name: competition.name,
    tier: "regular",
    roster: {},
    delay: { minutes: lateMinutes, setAt: delay.at },
  };
  return [
    match,
    splitOff("competitions", competition, delayed, { name: unknown, delay }),
  ];
}

export function upgradeScheduledWrite(
  old: NamedWrite,
  context: UpgradeContext,
): NamedWrite[] {
  const { base = {}, updatedAt } = old.write;
  const copy = { ...old.write, id: old.id } as unknown as ScheduledMatch;
  const fold = foldOf(copy, context);
  if (!fold) return [old];
  const { competition, id, key, teams } = fold;
  const envelope = { seasonId: competition.seasonId, updatedAt };
  const movesTeams =
    fold.differsFromLineup && teamFields.some((field) => base[field] != null);
  const times = ["startTime", "queueTime"];
  const named: Fields = {
    ...onlyFields(base, times),
    ...(movesTeams && { red: null, blue: null }),
  };
  const match: NamedWrite = {
    name: "matches",
    id,
    write: {
      ...envelope,
      ...key,
      ...teams,
      queueTime: null,
      ...onlyFields(copy, times),
      base: named,
    },
  };
  if (!("lateMinutes" in base)) return [match];
  const delay = { minutes: copy.lateMinutes ?? 0, setAt: updatedAt };
  const write = {
    ...envelope,
    name: competition.name,
    delay,
    base: { delay: null },
  };
  return [match, { name: "competitions", id: competition.id, write }];
}
