import { marksIn, withGameDataAsAnswers } from "../competition";
import { fieldOf, onlyFields, type Fields } from "../merge";
import { pickId, type TeamScout } from "../records";
import {
  oldStamp,
  scopeOfMarks,
  splitOff,
  type NamedRecord,
  type NamedWrite,
  type UpgradeContext,
} from "./release1";

// A team scout had one `gameData` for every season, and held the team's marks.

type OldTeamScout = Omit<TeamScout, "answers">;
const marks = ["pickStatus", "shortlistRank"];

/**
 * An answer belongs to the season that asks its question, the record's own first. One that both that
 * and the current season ask, and that was written later than the record, could be of either.
 */
function seasonsOfAnswer(
  team: OldTeamScout,
  key: string,
  context: UpgradeContext,
): string[] {
  const asking = context.seasons
    .filter(({ pitQuestions }) =>
      pitQuestions.some((asked) => asked.key === key),
    )
    .map(({ id }) => id)
    .sort();
  const likely = [...new Set([team.seasonId, context.seasonId])].filter((id) =>
    asking.includes(id),
  );
  const stamp = oldStamp(team, `gameData.${key}`, true);
  if (likely.length > 1 && stamp && stamp.at > team.createdAt) return likely;
  return [likely[0] ?? asking[0] ?? team.seasonId];
}

function pickRecord(
  team: OldTeamScout,
  context: UpgradeContext,
): NamedRecord[] {
  const { teamNumber, pickStatus = "none", shortlistRank } = team;
  const stamps = {
    status: oldStamp(team, "pickStatus", pickStatus !== "none"),
    shortlistRank: oldStamp(team, "shortlistRank", shortlistRank !== undefined),
  };
  if (!stamps.status && !stamps.shortlistRank) return [];
  const key = { ...scopeOfMarks(context), teamNumber };
  const created = { at: team.createdAt, by: team.createdBy };
  return [
    splitOff(
      "picks",
      team,
      { id: pickId(key), ...key, status: pickStatus, shortlistRank, note: "" },
      {
        deleted: created,
        teamNumber: created,
        competitionId: key.competitionId ? created : undefined,
        ...stamps,
      },
    ),
  ];
}

export function upgradeTeamScout(
  team: OldTeamScout,
  context: UpgradeContext,
): NamedRecord[] {
  const newPaths = (path: string): string[] => {
    const [field = "", key = ""] = path.split(".");
    // An old app that pulled from an upgraded server kept the times of `answers` without their values.
    if (marks.includes(field) || field === "answers") return [];
    if (field !== "gameData") return [path];
    return seasonsOfAnswer(team, key, context).map(
      (id) => `answers.${id}.${key}`,
    );
  };
  const answers: TeamScout["answers"] = {};
  for (const [key, answer] of Object.entries(team.gameData ?? {}))
    for (const id of seasonsOfAnswer(team, key, context))
      answers[id] = { ...answers[id], [key]: answer };
  const record: TeamScout = {
    ...team,
    answers,
    gameData: answers[context.seasonId] ?? {},
  };
  if (team.fieldTimes)
    record.fieldTimes = Object.fromEntries(
      Object.entries(team.fieldTimes).flatMap(([old, at]) =>
        newPaths(old).map((path) => [path, at]),
      ),
    );
  if (team.conflicts)
    record.conflicts = team.conflicts.map((version) => ({
      ...version,
      field: newPaths(version.field).pop() ?? version.field,
    }));
  return [{ name: "team-scouts", record }, ...pickRecord(team, context)];
}

export function upgradeTeamScoutWrite(
  old: NamedWrite,
  context: UpgradeContext,
): NamedWrite[] {
  const { updatedAt, teamNumber } = old.write;
  const {
    gameData,
    pickStatus,
    shortlistRank,
    base = {},
    ...fields
  } = withGameDataAsAnswers(old.write, undefined, context.seasonId);
  const named = Object.keys(base).filter(
    (path) => !marks.includes(fieldOf(path)),
  );
  const change = marksIn(old.write);
  const own = { ...old, write: { ...fields, base: onlyFields(base, named) } };
  if (Object.keys(change).length === 0) return [own];

  const key = { ...scopeOfMarks(context), teamNumber: Number(teamNumber) };
  const { seasonId, ...keyFields } = key;
  const sent: Fields = { ...keyFields, ...change, deleted: false };
  const pick: NamedWrite = {
    name: "picks",
    id: pickId(key),
    write: {
      seasonId,
      ...sent,
      updatedAt,
      base: Object.fromEntries(Object.keys(sent).map((field) => [field, null])),
    },
  };
  // Starring a team that nobody had visited made a blank pit record for it.
  return named.join() === "teamNumber" ? [pick] : [own, pick];
}
