import { z } from "zod";
import {
  changedUnits,
  fieldOf,
  onlyFields,
  sameValue,
  valid,
  writeForChange,
  type Fields,
  type Write,
} from "../merge";
import {
  teamScoutApiFields,
  type Answers,
  type TeamPick,
  type TeamScout,
} from "../records";
import type { Scope } from "./contents";

// Through the API a team scout keeps the spec's `gameData`, `pickStatus` and `shortlistRank`.
// They stand for the current season's answers and the current competition's pick.

type SpecFields = Pick<TeamScout, keyof typeof teamScoutApiFields>;

export function specFieldsOf(
  team: Pick<TeamScout, "answers">,
  seasonId: string,
  pick: TeamPick | undefined,
): SpecFields {
  return {
    gameData: team.answers[seasonId] ?? {},
    pickStatus: pick?.status ?? "none",
    shortlistRank: pick?.shortlistRank,
  };
}

/** Throws `Refused` under the name that the client used. Null clears a field or an answer. */
export function checkSpecFields(write: Write): void {
  const sent = onlyFields(write, Object.keys(teamScoutApiFields));
  const filled: unknown = JSON.parse(
    JSON.stringify(sent, (_key, value: unknown) => value ?? undefined),
  );
  valid(z.object(teamScoutApiFields).safeParse(filled));
}

type Stored = Pick<TeamScout, "answers" | "syncedAt"> | undefined;

/** A record that is sent back holds both `answers` and `gameData`. Whether the client left `gameData` as it read it. */
function isEcho(write: Write, stored: Stored, seasonId: string): boolean {
  const { gameData, answers, base, syncedAt } = write;
  if (answers == null) return false;
  if (base) return !Object.keys(base).map(fieldOf).includes("gameData");
  // Once the stored record has moved on, perhaps through this client's last save, it no longer shows what was read.
  const read =
    syncedAt === stored?.syncedAt
      ? [stored?.answers[seasonId] ?? {}]
      : Object.values(answers);
  return read.some((shown) => sameValue(gameData, shown));
}

/** The write with its `gameData` as the answers of a season. */
export function withGameDataAsAnswers(
  write: Write,
  stored: Stored,
  seasonId: string,
): Write {
  const { gameData, answers, base } = write;
  const renamed = (path: string): string =>
    fieldOf(path) === "gameData"
      ? path.replace("gameData", `answers.${seasonId}`)
      : path;
  const others = (answers ?? stored?.answers) as Record<string, Answers>;
  return {
    ...write,
    ...(gameData !== undefined &&
      !isEcho(write, stored, seasonId) && {
        answers: { ...others, [seasonId]: gameData },
      }),
    ...(base && {
      base: Object.fromEntries(
        Object.entries(base).map(([path, seen]) => [renamed(path), seen]),
      ),
    }),
  };
}

/** The marks that a team scout's write sets, as a pick's fields. Leaving the rank out of a whole record clears it. */
export function marksIn(write: Write): Fields {
  const { base, deleted } = write;
  const sets = (field: string): boolean =>
    base ? field in base : write[field] !== undefined;
  return {
    ...(sets("pickStatus") && { status: write.pickStatus ?? "none" }),
    ...((sets("shortlistRank") || (!base && !deleted)) && {
      shortlistRank: write.shortlistRank ?? null,
    }),
  };
}

/** The write to a team's pick that a write to its team scout stands for, if it changes a mark that the client could see. */
export function pickWriteOf(
  write: Write,
  stored: TeamScout | undefined,
  key: Scope & { teamNumber: number },
  pick: TeamPick | undefined,
): Write | undefined {
  const shown = {
    status: stored?.pickStatus,
    shortlistRank: stored?.shortlistRank,
  };
  const changed = changedUnits("picks", shown, { ...shown, ...marksIn(write) });
  if (changed.size === 0) return undefined;
  const change = { ...key, ...Object.fromEntries(changed), deleted: false };
  return writeForChange("picks", pick, change, write.updatedAt);
}
