import {
  finalAlliances,
  recordedSelection,
  type RecordedSelection,
} from "@toolbox/rules/playoffs";
import type { Competition, PickStatus } from "@toolbox/rules/records";
import type { Standing } from "@toolbox/rules/standings";
import { weakMapMemoize } from "reselect";
import type { Figures } from "../figures";

export type Selection = RecordedSelection & {
  /** The playoffs' alliances. Empty until selection is over. */
  final: number[][];
  /** False for a team that only its number would make a lead. */
  isKnownLead(team: number): boolean;
};

const rankedTeams = weakMapMemoize(
  (standings: Standing[], posted: readonly number[] = []) =>
    new Set([
      ...posted,
      ...standings.flatMap(({ team, rankingPoints }) =>
        rankingPoints === undefined ? [] : team,
      ),
    ]),
);

const sharedSelection = weakMapMemoize(
  (
    competition: Competition | undefined,
    standings: Standing[],
    ranked: Set<number>,
  ): Selection => {
    // With no line-up, the posted order can name teams that the standings don't know.
    const selection = recordedSelection(competition ?? {}, [
      ...ranked,
      ...standings.map(({ team }) => team),
    ]);
    const { turn, steps } = selection;
    const isKnownLead = (team: number): boolean =>
      ranked.has(team) ||
      steps.some((step) => step.type === "lead" && step.team === team);
    // The top team is a team like any other until selection has begun.
    const marks = new Map(selection.marks);
    const isGuess = turn && (steps.length === 0 || !isKnownLead(turn.lead));
    if (isGuess && marks.get(turn.lead) === "unavailable")
      marks.delete(turn.lead);
    return {
      ...selection,
      marks,
      isKnownLead,
      final: finalAlliances(selection),
    };
  },
);

const rankedOf = (figures: Figures): Set<number> =>
  rankedTeams(figures.standings, figures.standingsOptions.postedOrder);

export function selectionOf(figures: Figures): Selection {
  const { contents, standings } = figures;
  return sharedSelection(contents.competition, standings, rankedOf(figures));
}

/** Whether a result or the posted order says where the team ranks. Otherwise its place only follows its number. */
export function isRanked(figures: Figures, team: number): boolean {
  return rankedOf(figures).has(team);
}

/** A team's mark: the board's, or else the one that was set by hand. */
export function markOf(figures: Figures, team: number): PickStatus {
  const onBoard = selectionOf(figures).marks.get(team) ?? "none";
  if (onBoard !== "none") return onBoard;
  const pick = figures.contents.picks.find((one) => one.teamNumber === team);
  return pick?.status ?? "none";
}
