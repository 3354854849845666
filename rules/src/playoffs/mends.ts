import {
  lineupEdits,
  matchEdit,
  matchesAt,
  matchRemovals,
  recordsAt,
  type RecordEdit,
} from "../competition";
import { lineupTeams, matchRefOf, type MatchRef } from "../lineup";
import { fieldOf, stampsOf } from "../merge";
import {
  compareMatches,
  labelOf,
  matchId,
  type Competition,
  type HeldRecords,
  type Match,
  type MatchRecord,
} from "../records";
import { storedPlayoffs, type PlayoffMatch } from "./bracket";
import { bracketChanges } from "./changes";
import { pairingsFor } from "./formats";
import { hasSelectionSteps } from "./recordedSelection";
import { isDrawn, redrawn, teamClashes, writtenAt } from "./redraw";

/** One change that brings the stored records in line with the bracket. */
export type BracketMend = {
  /** The same for as long as the mend and its causes are. Made once for each key, mends can't go round in circles. */
  key: string;
  /** Set to the match's label where someone typed, pasted or deleted it, and their word stands. */
  overruled?: string;
  edits: (RecordEdit & { dismiss?: string[] })[];
};

type Held = Pick<HeldRecords, "competitions" | "matches" | "score-sheets">;

const latest = (times: string[]): string =>
  times.reduce((a, b) => (a > b ? a : b), "");

function alliancesWrittenAt(competition: Competition): string {
  const fields = hasSelectionSteps(competition)
    ? ["selectionSteps", "allianceCount", "tier"]
    : ["alliances"];
  return latest(
    [...stampsOf("competitions", competition)].flatMap(([path, { at }]) =>
      fields.includes(fieldOf(path)) ? at : [],
    ),
  );
}

/** Gives a function for when the result of any of some playoff matches, or a sheet for one, last changed. */
function resultTimes(
  held: Held,
  { id: competitionId, seasonId }: Competition,
): (isWanted: (match: MatchRef) => boolean) => string {
  const scope = { seasonId, competitionId };
  const changes = [
    ...matchesAt(held, scope)
      .filter(({ level }) => level === "playoff")
      .map((match) => ({
        ...matchRefOf(match),
        at: writtenAt(match, "result"),
      })),
    ...recordsAt(held, "score-sheets", scope).flatMap(
      ({ level, matchNumber, play, updatedAt: at }) =>
        level === "playoff" && matchNumber
          ? { level, matchNumber, play, at }
          : [],
    ),
  ];
  return (isWanted) => latest(changes.filter(isWanted).map(({ at }) => at));
}

/**
 * What to save so that a competition holds these alliances and their bracket's matches. `matches` are
 * its own, with the results that count. Saving may bring a result back, so ask again until there is no
 * more. Every phone with the same records asks for the same.
 */
export function bracketMends(
  held: Held,
  competition: Competition,
  alliances: number[][],
  matches: readonly MatchRecord[],
): BracketMend[] {
  const { id: competitionId, seasonId } = competition;
  const saved = storedPlayoffs(matchesAt(held, { seasonId, competitionId }));
  const { add, replace, unreached } = bracketChanges(alliances, matches);
  const alliancesAt = alliancesWrittenAt(competition);
  const resultsAt = resultTimes(held, competition);
  const causedAt = (match: Match): string =>
    latest([
      alliancesAt,
      resultsAt((other) => compareMatches(other, matchRefOf(match)) < 0),
    ]);
  const mendOf = (
    match: Match,
    edits: BracketMend["edits"],
    isOverruled = false,
  ): BracketMend => ({
    key: JSON.stringify([
      [match.red, match.blue, causedAt(match)],
      edits.map(({ id, change, dismiss }) => [
        id,
        "drawn" in change && change.drawn,
        dismiss,
      ]),
    ]),
    edits,
    ...(isOverruled && { overruled: labelOf(match) }),
  });

  function adding(pairing: PlayoffMatch): BracketMend {
    const drawn = [...pairing.red, ...pairing.blue];
    const match: Match = { level: "playoff", ...pairing, drawn };
    const removed = held.matches.get(matchId(competitionId, match));
    if (removed?.drawn?.length === 0)
      return mendOf(match, [
        matchEdit(removed, redrawn(alliances, removed, pairing)),
      ]);
    return mendOf(
      match,
      lineupEdits(held, competitionId, [match]),
      removed && writtenAt(removed, "deleted") > causedAt(match),
    );
  }

  /** Teams that were typed or pasted give way only to a later result of a match that they come from. */
  function replacing(stored: MatchRecord, pairing: PlayoffMatch): BracketMend {
    const { red, blue } = pairingsFor(alliances.length)[stored.number - 1]!;
    const decidedAt = resultsAt(({ matchNumber }) =>
      [red, blue].some((source) => "of" in source && source.of === matchNumber),
    );
    return mendOf(
      stored,
      [matchEdit(stored, redrawn(alliances, stored, pairing))],
      !isDrawn(stored) &&
        lineupTeams([stored]).length > 0 &&
        writtenAt(stored, "red+blue") >= decidedAt,
    );
  }

  function removing(stored: MatchRecord): BracketMend {
    const change = { deleted: true, drawn: [] };
    return mendOf(
      stored,
      matchRemovals(held, [stored]).map(({ id }) => ({
        name: "matches",
        id,
        change,
      })),
    );
  }

  /** Two phones drew it from different results. The bracket has settled that, so nobody need be asked. */
  function settling(stored: MatchRecord): BracketMend | [] {
    const { id } = stored;
    const dismiss = teamClashes(held.matches.get(id)).map((clash) => clash.id);
    return isDrawn(stored) && dismiss.length > 0
      ? mendOf(stored, [{ name: "matches", id, change: {}, dismiss }])
      : [];
  }

  const mends = saved.flatMap((stored) => {
    const wrong = replace.find((one) => one.stored.id === stored.id);
    if (wrong) return replacing(stored, wrong.pairing);
    const lost = unreached.find(({ id }) => id === stored.id);
    if (!lost) return settling(stored);
    // With no alliances, nothing says that a match which was played is wrong.
    const stays = !isDrawn(stored) || (alliances.length === 0 && lost.result);
    return stays ? [] : removing(stored);
  });
  mends.push(...add.map(adding));

  const [before, after] = [competition.alliances ?? [], alliances].map((list) =>
    JSON.stringify(list),
  );
  if (before !== after)
    mends.push({
      key: [competitionId, before, after, alliancesAt].join(),
      edits: [
        { name: "competitions", id: competitionId, change: { alliances } },
      ],
    });
  return mends;
}
